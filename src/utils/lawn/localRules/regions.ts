import { LAWS, type Law, type Region, type Rule } from './table';

/** Long Island's two counties share the ZIP codes that start with 117. These endings are Nassau's. */
const NASSAU_IN_117 = '09|10|14|32|35|36|37|53|56|58|62|65|71|73|74|83|91|93|97';

/**
 * The ZIP codes of each place that has rules, so that they work offline. A county stands before its
 * state. server/places/regions.test.ts holds these patterns to the server's whole ZIP table.
 */
const ZIP_CODES: Record<Region, RegExp> = {
  'NY/Nassau': new RegExp(`^(110(?!04|05)|115|118|117(${NASSAU_IN_117}))`),
  'NY/Suffolk': new RegExp(`^(005|06390|119|117(?!${NASSAU_IN_117}))`),
  CT: /^06(?!390)/,
  FL: /^3[2-4]/,
  MA: /^0(1|2[0-7]|55)/,
  MD: /^2(0588|0[6-9]|1)/,
  MI: /^4[89]/,
  MN: /^5(5|6[0-7])/,
  NJ: /^0[78]/,
  NY: /^(005|06390|1[0-4])/,
  PA: /^1([5-8]|9[0-6])/,
  VT: /^05(?!5)/,
  WA: /^9(8|9[0-4])/,
  WI: /^5[34]/,
};

export function regionsAt(zip: string): Region[] {
  return (Object.keys(ZIP_CODES) as Region[]).filter(region => ZIP_CODES[region].test(zip));
}

/** A rule, with the law that it comes from. */
export type LocalRule = Rule & Omit<Law, 'rules'>;

/** A county's rules come before its state's. */
export function rulesAt(zip: string): LocalRule[] {
  return regionsAt(zip).flatMap(region => {
    const { rules, ...law }: Law = LAWS[region];
    return rules.map(rule => ({ ...law, ...rule }));
  });
}
