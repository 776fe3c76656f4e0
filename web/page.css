html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  overflow: hidden;
  background: #14502c;
  color-scheme: light dark;
}
#root {
  display: flex;
}
/* Fields draw their own focus ring, and a dialog's frame needs none. */
input,
textarea,
[aria-modal] [tabindex='-1'] {
  outline: none;
}
/* A grade, a range, or a number and its unit. */
.figure {
  white-space: nowrap;
}
/* A browser control laid invisibly over our own drawing of it, which follows it. */
.cover {
  position: absolute;
  inset: 0;
  z-index: 1;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
  font-size: 16px;
}
.cover:focus-visible + * {
  outline: 2px solid Highlight;
  outline-offset: -2px;
}

/* A keystroke lays out its own field and the answer, and not the thirty boxes around them. */
#root main,
#root input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  contain: strict;
}
/* As a flex box, the scrolling page would be measured again whenever the answer above it changes. */
#root main > [tabindex] {
  display: block;
  flex: 1 1 0;
}
#root main > [tabindex] > * {
  margin-inline: auto;
}

/* Shown while the app's code arrives. Drawing it loads the fonts, too. */
.opening {
  margin: auto;
  color: #c9e3d0;
  font:
    16px/22px -apple-system,
    BlinkMacSystemFont,
    'Segoe UI',
    Roboto,
    Helvetica,
    Arial,
    sans-serif;
  text-align: center;
}
.opening b {
  display: block;
  color: #ffd23f;
  font: 36px/48px BarlowSemiCondensed-Bold;
}
