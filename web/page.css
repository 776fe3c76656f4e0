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
/* Fields draw their own focus ring. */
input,
textarea {
  outline: none;
}
:has(> .cover:focus-visible) {
  outline: 2px solid Highlight;
  outline-offset: -2px;
}
/* A browser control laid invisibly over our own drawing of it. */
.cover {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
  font-size: 16px;
}
