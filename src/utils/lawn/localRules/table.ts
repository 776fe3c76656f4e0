// The fertilizer rules that bind a homeowner, where a statute, an agency or two independent sources
// state them. A place or a rule that is missing is unknown, not permitted. docs/local-rules.md lists
// the sources.

export type Regulated = 'n' | 'p' | 'k';

/** Days of any year as `MM-DD`, both included. It runs over New Year when `to` is the earlier. */
export interface Span {
  from: string;
  to: string;
}

export type Rule = { /** More that the reader should know. */ note?: string } & (
  | ({ kind: 'closed'; bars: readonly Regulated[] } & Span)
  /** Closed in many of a state's towns, which a ZIP code can't tell from the others. */
  | ({ kind: 'oftenClosed'; bars: readonly Regulated[] } & Span)
  | { kind: 'nitrogenCap'; lbPer1k: number; during?: Span }
  | { kind: 'quickNitrogenCap'; lbPer1k: number }
  | { kind: 'slowShare'; leastShare: number }
  /** Barred in a product with more P₂O₅ than this, but for a soil test or a new lawn. */
  | { kind: 'phosphorus'; abovePct: number; testWithinMonths?: number }
);

export interface Law {
  place: string;
  citation: string;
  /** The years of our oldest and newest dated sources. Null where none has a date. */
  sourceYears: readonly [oldest: number, newest: number] | null;
  rules: readonly Rule[];
}

const ANY_FERTILIZER = ['n', 'p', 'k'] as const;
const N_AND_P = ['n', 'p'] as const;
export const END_OF_FEBRUARY = '02-29';

export const LAWS = {
  CT: {
    place: 'Connecticut',
    citation: 'Conn. Gen. Stat. 22-111yy',
    sourceYears: [2012, 2013],
    rules: [
      {
        kind: 'phosphorus',
        abovePct: 0.67,
        note: 'There is also a closed season for phosphate. We don’t have its dates.',
      },
    ],
  },
  FL: {
    place: 'Florida',
    citation: 'County and city ordinances under Fla. Stat. 403.9337',
    sourceYears: [2008, 2025],
    rules: [{ kind: 'oftenClosed', from: '06-01', to: '09-30', bars: N_AND_P }],
  },
  MA: {
    place: 'Massachusetts',
    citation: '330 CMR 31.05',
    sourceYears: [2015, 2024],
    rules: [
      {
        kind: 'closed',
        from: '12-01',
        to: '03-01',
        bars: ANY_FERTILIZER,
        note: 'Our sources differ on whether this covers all fertilizer or only phosphorus.',
      },
      { kind: 'phosphorus', abovePct: 0.67, testWithinMonths: 36 },
    ],
  },
  MD: {
    place: 'Maryland',
    citation: 'Md. Code, Agriculture 8-803.5',
    sourceYears: [2013, 2022],
    rules: [
      { kind: 'closed', from: '11-16', to: END_OF_FEBRUARY, bars: N_AND_P },
      { kind: 'nitrogenCap', lbPer1k: 0.9 },
      { kind: 'quickNitrogenCap', lbPer1k: 0.7 },
      { kind: 'phosphorus', abovePct: 0 },
    ],
  },
  MI: {
    place: 'Michigan',
    citation: 'MCL 324.8512b and 324.8512f',
    sourceYears: [2010, 2013],
    rules: [
      {
        kind: 'phosphorus',
        abovePct: 0,
        testWithinMonths: 36,
        note: 'There is an exception for light feeds of biosolids, manure and natural products.',
      },
    ],
  },
  MN: {
    place: 'Minnesota',
    citation: 'Minn. Stat. 18C.60',
    sourceYears: [2023, 2023],
    rules: [{ kind: 'phosphorus', abovePct: 0, testWithinMonths: 36 }],
  },
  NJ: {
    place: 'New Jersey',
    citation: 'N.J.S.A. 58:10A-61 and following',
    sourceYears: [2013, 2024],
    rules: [
      { kind: 'closed', from: '11-16', to: END_OF_FEBRUARY, bars: N_AND_P },
      {
        kind: 'nitrogenCap',
        lbPer1k: 0.9,
        note: 'There is a yearly cap too. We don’t have its figure.',
      },
      { kind: 'slowShare', leastShare: 0.2 },
      { kind: 'phosphorus', abovePct: 0, testWithinMonths: 36 },
    ],
  },
  NY: {
    place: 'New York',
    citation: 'N.Y. Environmental Conservation Law 17-2101 and 17-2103',
    sourceYears: [2012, 2012],
    rules: [
      { kind: 'closed', from: '12-01', to: '04-01', bars: ANY_FERTILIZER },
      { kind: 'phosphorus', abovePct: 0.67, note: 'There is an exception for compost.' },
    ],
  },
  'NY/Nassau': {
    place: 'Nassau County',
    citation: 'Nassau County Fertilizer Law of 2009',
    sourceYears: [2009, 2025],
    rules: [{ kind: 'closed', from: '11-15', to: '04-01', bars: ANY_FERTILIZER }],
  },
  'NY/Suffolk': {
    place: 'Suffolk County',
    citation: 'Suffolk County Local Law 41-2007 (County Code chapter 459)',
    sourceYears: [2007, 2007],
    rules: [{ kind: 'closed', from: '11-01', to: '04-01', bars: ANY_FERTILIZER }],
  },
  PA: {
    place: 'Pennsylvania',
    citation: '3 Pa.C.S. 6813',
    sourceYears: [2022, 2024],
    rules: [
      { kind: 'nitrogenCap', lbPer1k: 0.5, during: { from: '12-16', to: END_OF_FEBRUARY } },
      {
        kind: 'nitrogenCap',
        lbPer1k: 0.9,
        note: 'There is an exception for some enhanced-efficiency products.',
      },
      { kind: 'quickNitrogenCap', lbPer1k: 0.7 },
      {
        kind: 'phosphorus',
        abovePct: 0,
        note: 'There is an exception for light feeds of organic and enhanced-efficiency products. Only one of our sources names the exception for a soil test.',
      },
    ],
  },
  VT: {
    place: 'Vermont',
    citation: '10 V.S.A. 1266b',
    sourceYears: [2012, 2024],
    rules: [
      { kind: 'closed', from: '10-16', to: '03-31', bars: ANY_FERTILIZER },
      {
        kind: 'slowShare',
        leastShare: 0.15,
        note: 'The rule speaks of products labeled for turf.',
      },
      {
        kind: 'phosphorus',
        abovePct: 0.67,
        testWithinMonths: 18,
        note: 'There is an exception for compost and processed manure.',
      },
    ],
  },
  WA: {
    place: 'Washington',
    citation: 'RCW 15.54.500',
    sourceYears: [2025, 2025],
    rules: [{ kind: 'phosphorus', abovePct: 0, testWithinMonths: 36 }],
  },
  WI: {
    place: 'Wisconsin',
    citation: 'Wis. Stat. 94.643(2)',
    sourceYears: null,
    rules: [{ kind: 'phosphorus', abovePct: 0, testWithinMonths: 36 }],
  },
} as const satisfies Record<string, Law>;

/** A state's postal code, or that and a county. */
export type Region = keyof typeof LAWS;
