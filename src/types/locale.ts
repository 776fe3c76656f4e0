export type DecimalMark = '.' | ',';

/** How a device writes numbers. */
export interface Locale {
  decimalMark: DecimalMark;
  groupMark: string;
}
