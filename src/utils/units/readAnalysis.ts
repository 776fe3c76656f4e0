const NUMBER = String.raw`(\d*[.,]?\d+|\d+[.,])%?`;
const GAP = String.raw`(?:\s*[-‐-―−－:/]\s*|\s+)`;
const WHOLE = new RegExp(`^[^\\d.,]*${NUMBER}${GAP}${NUMBER}${GAP}${NUMBER}`);
const BEGUN = new RegExp(`^\\s*${NUMBER}${GAP}(?:${NUMBER}${GAP}?)?$`);

/**
 * The three numbers of an analysis written whole, such as `24-0-6` or `NPK 24 – 0 – 6 + 2% Fe`.
 * With `begun`, also one that is still being typed, such as `24-0`.
 */
export function readAnalysis(
  text: string,
  begun = false,
): [n: string, p: string, k: string] | null {
  const match = WHOLE.exec(text) ?? (begun ? BEGUN.exec(text) : null);
  return match && [match[1]!, match[2] ?? '', match[3] ?? ''];
}
