import version1 from '../../../../test/fixtures/v1/calculations.json';
import { log, product, season, zone } from '../../../../test/records';
import { logDraftSchema } from '../../../types/logDraft';
import { closedSeasonsOf } from '../../lawn/seasons';
import { logSchema, logToCheck } from './checkLog';
import { logChanges } from './logChanges';
import { logQuestions } from './logQuestions';
import { blankLogValues, NEW_PRODUCT, valuesOfDraft, valuesOfLog } from './logValues';
import { limitsPassedBy, productWarnings } from './logWarnings';
import { readLog } from './readLog';
import { nitrogenOfYear, zoneYears } from './zoneYears';

const TODAY = '2027-04-11';
const NOW = '2027-04-11T12:00:00.000Z';
const ZONES = [zone('front'), zone('back', { name: 'Back', areaSqFt: 2000 })];
const LIQUID = { form: 'liquid', bagUnit: 'gal', rateUnit: 'fl oz' };
const WEED_KILLER = {
  ...LIQUID,
  name: 'Weed Out',
  category: 'herbicide',
  n: 0,
  k: 0,
  defaultRatePer1k: 1.5,
};

const near = value => expect.closeTo(value, 9);
const entry = (typed, unit) => ({ typed, unit, system: 'imperial' });
const dataOf = (records, wanted) =>
  records.filter(({ type }) => type === wanted).map(({ data }) => data);

function contextOf(...records) {
  const byId = type => new Map(dataOf([...ZONES, ...records], type).map(data => [data.id, data]));
  return {
    products: byId('product'),
    zones: byId('zone'),
    logs: dataOf(records, 'application'),
    closed: closedSeasonsOf(dataOf(records, 'season')),
    today: TODAY,
  };
}

/** A calculator's row, with a product that was typed unless it is given a `productId`. */
function calculated(fields, rest) {
  const { id, ...typed } = { ...product('typed', { reapplyDays: null }).data, ...fields };
  return { key: id, productId: null, product: typed, amount: 10, amountUnit: 'lb', ...rest };
}
const draftOf = (...rows) => ({ zoneIds: ['front'], areaSqFt: 5000, rows });

/** Types over the form's starting values, and gives all that comes of saving it. */
function filledIn(start, context, { rows = [], ...fields } = {}, draft = undefined) {
  const values = {
    ...start,
    ...fields,
    rows: start.rows.map((row, at) => ({ ...row, ...rows[at] })),
  };
  const { error } = logSchema.safeParse(logToCheck(values, context));
  if (error) {
    return { errors: error.issues.map(({ path }) => path.join('.')) };
  }
  const reading = readLog(values, context);
  const { changes, identified } = logChanges(reading, context, NOW);
  return {
    changes,
    identified,
    logs: dataOf(changes, 'application'),
    products: dataOf(changes, 'product'),
    warnings: productWarnings(reading, context),
    limits: limitsPassedBy(reading.rows),
    questions: logQuestions(reading, context, draft),
  };
}
const fromDraft = (draft, context, typed) =>
  filledIn(valuesOfDraft(draft, context), context, typed, draft);
const edited = (context, typed) => filledIn(valuesOfLog(context.logs[0], context), context, typed);
const byHand = (context, amount, typed) =>
  filledIn(blankLogValues({ productId: 'food', zoneId: 'front' }, context), context, {
    rows: [{ amount }],
    ...typed,
  });

describe('a new log', () => {
  test('splits one amount over its zones by area', () =>
    expect(
      byHand(contextOf(product('food')), entry('14', 'lb'), { zoneIds: ['front', 'back'] }),
    ).toMatchObject({
      logs: [
        {
          zoneId: 'front',
          amount: near(10),
          areaSqFt: near(5000),
          nDelivered: 0.48,
          kDelivered: 0.12,
          loggedAt: NOW,
        },
        { zoneId: 'back', amount: near(4), areaSqFt: near(2000), nDelivered: 0.48, mixId: null },
      ],
      warnings: [],
      limits: [],
      questions: [],
    }));

  test('can be finished from a draft that version 1 saved', () => {
    const [, text] = Object.entries(version1).find(([key]) => key.endsWith('/log.draft'));
    const draft = logDraftSchema.parse(JSON.parse(text));
    expect(fromDraft(draft, contextOf(), { zoneIds: ['front'] })).toMatchObject({
      products: [{ name: '24-0-6', price: 32, slowNPct: 12 }],
      logs: [{ amount: near(125 / 6), nDelivered: near(1), kDelivered: near(0.25) }],
    });
  });

  test('has iron and sulfur only where the label gives them', () => {
    const [saved] = byHand(contextOf(product('food', { fe: 2.5 })), entry('10', 'lb')).logs;
    expect([saved.feDelivered, saved.sDelivered]).toEqual([0.05, undefined]);
  });

  test('of a liquid with no density has its nutrients unknown, and not zero', () =>
    expect(byHand(contextOf(product('food', LIQUID)), entry('1', 'gal'))).toMatchObject({
      logs: [
        { amount: 128, amountUnit: 'fl oz', nDelivered: null, pDelivered: 0, kDelivered: null },
      ],
      warnings: [{ kind: 'nutrientsUnknown' }],
    }));

  test('of a powder that was measured by the spoon keeps its volume', () =>
    expect(
      fromDraft(
        draftOf(calculated({ form: 'liquid', dry: true }, { amount: 2.5, amountUnit: 'fl oz' })),
        contextOf(),
      ).logs,
    ).toMatchObject([{ amount: 2.5, amountUnit: 'fl oz', nDelivered: null }]));

  test('never takes pounds of a liquid for gallons', () =>
    expect(byHand(contextOf(product('food', LIQUID)), entry('1', 'lb')).errors).toEqual([
      'rows.0.amount',
    ]));

  test.each([
    [[], 'season-2026'],
    [[season(2026)], 'season-2027'],
    [[season(2026), season(2027)], 'season-2028'],
  ])('goes in its date’s year, or the next open one (%#)', (closed, seasonId) =>
    expect(
      byHand(contextOf(product('food'), ...closed), entry('10', 'lb'), { date: '2026-10-01' }).logs,
    ).toMatchObject([{ seasonId }]),
  );
});

describe('which product is logged', () => {
  const GRADE = { name: '0-0-7', n: 0, k: 7 };
  const library = contextOf(
    product('pre', { ...GRADE, name: 'Crabgrass Stop', category: 'preEmergent' }),
  );
  const logging = (fields, typed, context = library) =>
    fromDraft(
      draftOf(calculated({ ...GRADE, category: 'preEmergent', ...fields })),
      context,
      typed,
    );

  test.each([{ category: 'insecticide' }, { category: 'herbicide' }, { name: 'Another brand' }])(
    'the same grade with %j is a new product',
    fields => {
      const { logs, products, identified } = logging(fields);
      expect(products).toMatchObject([fields]);
      expect([logs[0].productId, identified]).toEqual([
        products[0].id,
        [{ key: 'typed', productId: products[0].id }],
      ]);
    },
  );

  test('the library’s name is the library’s product', () =>
    expect(logging({ name: 'crabgrass stop' })).toMatchObject({
      logs: [{ productId: 'pre' }],
      products: [],
    }));

  test('one with no name has to be told from its lookalike, even one saved under its grade', () => {
    const unnamed = contextOf(product('pre', { ...GRADE, category: 'preEmergent' }));
    expect([logging({}).errors, logging({}, {}, unnamed).errors]).toEqual([
      ['rows.0.productId'],
      ['rows.0.productId'],
    ]);
    expect(logging({}, { rows: [{ productId: 'pre' }] })).toMatchObject({
      logs: [{ productId: 'pre' }],
      products: [],
    });
  });

  test('no name is saved twice', () => {
    expect(
      logging({}, { rows: [{ productId: NEW_PRODUCT, name: ' Crabgrass stop' }] }).errors,
    ).toEqual(['rows.0.name']);
    expect(fromDraft(draftOf(calculated({}), calculated({})), library).products).toHaveLength(1);
    expect(fromDraft(draftOf(calculated({}), calculated({ n: 10 })), library).errors).toEqual([
      'rows.0.name',
      'rows.1.name',
    ]);
  });

  test('two rows of one grade have to be named before they are taken for one product or two', () =>
    expect(fromDraft(draftOf(calculated(GRADE), calculated(GRADE)), contextOf()).errors).toEqual([
      'rows.0.name',
      'rows.1.name',
    ]));

  test('a picked product that has been corrected since is logged as corrected', () =>
    expect(
      fromDraft(
        draftOf(calculated({}, { productId: 'food' })),
        contextOf(product('food', { n: 30 })),
      ),
    ).toMatchObject({
      logs: [{ productId: 'food', nDelivered: 0.6 }],
      products: [],
    }));
});

describe('the label caps a pesticide', () => {
  const library = contextOf(product('food', WEED_KILLER));
  const row = (flOz, fields) =>
    calculated(
      { ...WEED_KILLER, ...fields },
      { productId: 'food', amount: flOz, amountUnit: 'fl oz' },
    );
  const above = flOz => [
    { kind: 'aboveLabelRate', per1k: near(flOz / 128), labelPer1k: near(1.5 / 128) },
  ];

  test('above its rate, and not at it', () =>
    expect(['7.5', '7.6'].map(flOz => byHand(library, entry(flOz, 'floz')).warnings)).toMatchObject(
      [[], above(1.52)],
    ));
  test('by volume, for a powder whose label is in spoons', () =>
    expect(
      byHand(contextOf(product('food', { ...WEED_KILLER, dry: true })), entry('20', 'tbsp'))
        .warnings,
    ).toMatchObject(above(2)));
  test('summed over rows', () =>
    expect(fromDraft(draftOf(row(7.5), row(7.5)), library).warnings).toMatchObject(above(3)));
  test('whatever rate was typed in the calculator', () =>
    expect(fromDraft(draftOf(row(75, { defaultRatePer1k: 15 })), library).warnings).toMatchObject(
      above(15),
    ));
  test('by the calculator’s rate where the library has none', () => {
    const unrated = contextOf(
      product('food', { ...WEED_KILLER, defaultRatePer1k: null, rateUnit: 'gal' }),
    );
    expect(fromDraft(draftOf(row(10)), unrated).warnings).toMatchObject(above(2));
    expect(byHand(unrated, entry('10', 'floz')).warnings).toMatchObject([
      { kind: 'labelRateUnknown' },
    ]);
  });
});

describe('a label’s yearly maximum of 0.83 oz', () => {
  const spring = { amount: 2.75, amountUnit: 'oz', date: '2027-01-20' };
  const prodiamine = product('food', {
    ...WEED_KILLER,
    dry: true,
    rateUnit: 'oz',
    yearlyMaxPer1k: 0.83,
  });
  const second = (first, typed) =>
    byHand(contextOf(prodiamine, log('first', first)), entry('2.75', 'oz'), typed);

  test('is passed by a second 0.55 oz', () => {
    const over = [
      {
        kind: 'overYearlyMax',
        zones: [{ id: 'front' }],
        allowance: { left: near(0.28 / 16), total: near(1.1 / 16) },
      },
    ];
    expect(second(spring)).toMatchObject({ warnings: over, questions: over });
  });
  test('counts neither last year, another zone nor the log being edited', () =>
    expect([
      second({ ...spring, date: '2026-12-31' }).warnings,
      second({ ...spring, zoneId: 'back' }).warnings,
      edited(contextOf(prodiamine, log('first', spring))).warnings,
    ]).toEqual([[], [], []]));
});

test.each([
  ['n', {}, 25, 1.2],
  ['p', { n: 0, p: 46, k: 0 }, 20, 1.84],
  ['k', { n: 0, k: 60 }, 15, 1.8],
  ['lime', { n: 0, k: 0, ccePct: 90 }, 625, 125],
  ['elementalSulfur', { n: 0, k: 0, s: 90 }, 50, 9],
  ['sprayedIron', { n: 0, k: 0, fe: 20, form: 'liquid', dry: true }, 7.5, 0.3],
])('the log warns past the limit for %s', (limit, label, lb, lbPer1k) =>
  expect(byHand(contextOf(product('food', label)), entry(lb, 'lb'))).toMatchObject({
    limits: [{ limit, lbPer1k: near(lbPer1k) }],
    warnings: [],
  }),
);

test('more than 50 lb per 1,000 of anything else is doubted', () =>
  expect(
    byHand(contextOf(product('food', { n: 0, k: 0 })), entry('300', 'lb')).warnings,
  ).toMatchObject([{ kind: 'unlikelyRate', per1k: 60 }]));

describe('the log asks', () => {
  const mix = draftOf(calculated({}), calculated({ name: 'Potash', n: 0, k: 50 }));
  const asked = (fields, typed) => fromDraft({ ...mix, ...fields }, contextOf(), typed).questions;
  const BOTH = { zoneIds: ['front', 'back'], areaSqFt: 7000 };

  test('nothing of a mix that is logged as it was worked out', () =>
    expect(asked(BOTH)).toEqual([]));
  test('about 9,000 sq ft of mix on a zone of 2,000', () =>
    expect(asked({ zoneIds: [], areaSqFt: 9000 }, { zoneIds: ['back'] })).toMatchObject([
      { kind: 'largerThanZones', areaSqFt: 9000, zonesSqFt: 2000 },
    ]));
  test('about a zone that is unchecked, until the amounts are changed to suit', () => {
    const less = { amount: entry('7', 'lb') };
    expect(asked(BOTH, { zoneIds: ['front'] })).toMatchObject([
      { kind: 'zonesChanged', plannedSqFt: 7000, areaSqFt: 5000 },
    ]);
    expect(asked(BOTH, { zoneIds: ['front'], rows: [less, less] })).toEqual([]);
  });
  test('about rows that the mix or the form left out', () =>
    expect(asked({ leftOut: ['Iron'] }, { rows: [{}, { leftOut: true }] })).toEqual([
      { kind: 'leftOut', names: ['Iron', 'Potash'] },
    ]));
  test('about a date in the future', () =>
    expect(asked({}, { date: '2027-04-12' })).toEqual([{ kind: 'inFuture', date: '2027-04-12' }]));
  test('about a second application, but not about a correction of it', () => {
    const context = contextOf(
      product('food'),
      log('a', { date: '2027-04-02' }),
      log('b', { date: '2027-04-01' }),
    );
    expect(byHand(context, entry('10', 'lb')).questions).toMatchObject([
      { kind: 'appliedTwice', date: '2027-04-02' },
    ]);
    expect(edited(context, { rows: [{ amount: entry('11', 'lb') }] }).questions).toEqual([]);
    expect(edited(context, { date: '2027-04-03' }).questions).toMatchObject([
      { date: '2027-04-01' },
    ]);
  });
});

describe('an edit', () => {
  const NOW_LIQUID = product('food', { ...LIQUID, n: 10, k: 0, densityLbPerGal: 10 });
  const amountTo = (context, typed, unit) =>
    edited(context, { rows: [{ amount: entry(typed, unit) }] }).logs;

  test('of a note changes nothing else, and names what it started from', () => {
    const { data } = log('a', { amount: 3.3, amountUnit: 'oz', areaSqFt: undefined });
    expect(
      edited(contextOf(product('food', { n: 40 }), { type: 'application', data }), {
        notes: 'Windy',
      }).changes,
    ).toEqual([{ type: 'application', data: { ...data, notes: 'Windy' }, from: data }]);
  });

  test('scales what was frozen, in pounds still, after the product has become a liquid', () =>
    expect(amountTo(contextOf(NOW_LIQUID, log('a')), '25', 'lb')).toMatchObject([
      { id: 'a', amount: 25, amountUnit: 'lb', nDelivered: 1.2, kDelivered: 0.3 },
    ]));

  test('to a volume is worked out afresh from that liquid', () =>
    expect(amountTo(contextOf(NOW_LIQUID, log('a')), '2.5', 'gal')).toMatchObject([
      { amount: 320, amountUnit: 'fl oz', nDelivered: 0.5, kDelivered: 0 },
    ]));

  test('fills in unknown nutrients once the product has its density', () => {
    const unknown = log('a', { amount: 320, amountUnit: 'fl oz', nDelivered: null, kDelivered: 0 });
    expect(edited(contextOf(NOW_LIQUID, unknown)).logs).toEqual([
      { ...unknown.data, nDelivered: 0.5 },
    ]);
  });

  describe('of a mix', () => {
    const context = contextOf(
      product('food'),
      product('iron'),
      ...['front', 'back'].flatMap(zoneId =>
        ['food', 'iron'].map(productId =>
          log(`${productId}-${zoneId}`, { productId, zoneId, mixId: 'tank', notes: productId }),
        ),
      ),
      log('alone'),
    );

    test('moves every product on every zone to its new date and season', () =>
      expect(
        edited(context, { date: '2027-01-05' }).logs.map(one => [
          one.id,
          one.date,
          one.seasonId,
          one.notes,
        ]),
      ).toEqual([
        ['food-front', '2027-01-05', 'season-2027', 'food'],
        ['iron-front', '2027-01-05', 'season-2027', 'iron'],
        ['food-back', '2027-01-05', 'season-2027', 'food'],
        ['iron-back', '2027-01-05', 'season-2027', 'iron'],
      ]));
    test('holds its products against the limits together', () =>
      expect(edited(context).limits).toEqual([{ limit: 'n', lbPer1k: 1.2 }]));
    test('deletes a product that is left out, from that zone only', () =>
      expect(
        edited(context, { rows: [{}, { leftOut: true }] }).changes.filter(({ deleted }) => deleted),
      ).toMatchObject([{ data: { id: 'iron-front' } }]));
  });
});

test('a mix just logged counts once this year, and as the next feed on a later day or at another rate', () => {
  const products = [product('food'), product('urea', { name: 'Urea', n: 46, k: 0 })];
  const mixWith = ureaLb =>
    draftOf(
      calculated({}, { productId: 'food' }),
      calculated({ name: 'Urea', n: 46, k: 0 }, { amount: ureaLb }),
    );
  const context = contextOf(...products, ...fromDraft(mixWith(5), contextOf(...products)).changes);
  const total = (draft, today) => {
    const reading = readLog(valuesOfDraft(draft, context), context);
    return nitrogenOfYear(reading.rows, zoneYears(reading, context.logs, today)[0]).total;
  };
  expect([
    total(mixWith(5), TODAY),
    total(mixWith(5), '2027-05-23'),
    total(mixWith(2.5), TODAY),
  ]).toEqual([near(0.94), near(1.88), near(1.65)]);
});
