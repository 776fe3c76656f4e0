import type { ReactNode } from 'react';
import { splitAtFigures } from '../units/figures';

const NO_BREAK_SPACE = '\u00a0';
const WORD_JOINER = '\u2060';

// Unicode's line-breaking rules already hold a hyphen to the digit after it.
const glue = (figure: string): string =>
  figure.replaceAll(' ', NO_BREAK_SPACE).replaceAll('–', `–${WORD_JOINER}`);

/** Text to draw with no line break inside a figure. A phone has no style for that, only characters. */
export function unbroken(text: string): ReactNode {
  return splitAtFigures(text)
    .map(run => (run.figure ? glue(run.text) : run.text))
    .join('');
}
