import { calculate } from '../lawn/calculator/calculate';
import { totalsOf } from '../lawn/mix/totals';
import { paramsOf, queryOf } from '../product/linkValues';
import { entryOf } from '../units/entries';
import { pickedArea, readArea, typedArea } from './area';
import { isMixLink, mixFromLink, mixToLink } from './mix/mixLink';
import { readMix } from './mix/readMix';
import { questionOf } from './single/readSingle';
import { isSingleLink, singleFromLink, singleToLink } from './single/singleLink';
import { FIRST_SPRAYER } from './sprayer';

const OWN = { area: pickedArea([]), sprayer: FIRST_SPRAYER };
/** Someone whose lawn and sprayers are all unlike the sender's. */
const READER = {
  area: typedArea(entryOf(1200, 'sqft')),
  sprayer: {
    hoseEnd: true,
    carrier: entryOf(3, 'gal_1k'),
    hoseCarrier: entryOf(7, 'gal_1k'),
    tank: entryOf(0.5, 'gal'),
    spotTank: entryOf(0.25, 'gal'),
  },
};

function open(query, own = OWN) {
  const { draft, area, sprayer } = singleFromLink(paramsOf(query), own);
  const { sqFt } = readArea(area, []);
  return {
    outcome: calculate(questionOf(draft, sqFt, sprayer)),
    shared: queryOf(singleToLink(draft, sqFt, sprayer)),
  };
}

test.each([
  ['mode=granular&area=5000&n=24&p=0&k=6&by=n&value=1&bag=40&price=32', 20.833333],
  ['mode=liquid&area=1000&n=20&density=10&by=n&value=0.5&carrier=2&tank=4', 0.25],
  [
    'mode=liquid&dry=1&area=3200&n=0&pesticide=preEmergent&by=rate&value=0.0115625&carrier=1',
    0.037,
  ],
  ['mode=liquid&area=2000&n=18&wv=1&by=rate&value=4&perGal=1&carrier=2&hose=1', 0.125],
  ['mode=liquid&pesticide=1&by=spot&value=2&tank=1.5', 3 / 128],
  ['mode=liquid&pesticide=1&by=rate&perGal=1&value=2&tank=1.5&name=Clover%20killer', 3 / 128],
  ['area=2000&cce=80&by=lime&value=30', 75],
  ['mode=liquid&dry=1&area=2000&fe=20&s=11.5&by=rate&value=0.125', 0.25],
  ['mode=liquid&dry=1&area=4000&n=20&by=rate&value=0.5&perGal=1&spoons=1', 2 / 128],
  ['mode=readyToSpray&area=2500&n=20&density=10&by=covers&bag=0.25&covers=5000', 0.125],
  ['area=3200&n=28&k=3&pesticide=1&by=amount&value=14&label=2.9&name=Weed%20%26%20feed', 14],
])('%s opens, and its shared link gives any reader the same answer', (query, amount) => {
  const { outcome, shared } = open(query);
  expect(outcome.amount).toBeCloseTo(amount, 6);
  expect(open(shared, READER).outcome).toEqual(outcome);
  expect(paramsOf(shared).name).toBe(paramsOf(query).name);
});

test('a link can’t dose a weed-and-feed, or a product with no N, from an N target', () => {
  expect(open('area=5000&n=28&pesticide=1&by=n&value=1').outcome.blocker).toEqual({
    kind: 'missing',
    field: 'rate',
  });
  expect(open('area=5000&n=0&k=60&by=n&value=1').outcome.blocker).toEqual({
    kind: 'missing',
    field: 'rate',
  });
  expect(open('area=5000&n=24&by=p&value=2').outcome.blocker).toEqual({
    kind: 'missing',
    field: 'rate',
  });
});

test.each([
  ['area=-5', 'area'],
  ['n=1e3', 'n'],
  ['by=magic', 'by'],
  ['mode=foam', 'mode'],
])('%s is refused by name', (query, name) => expect(() => open(query)).toThrow(`“${name}”`));

test('a query of other keys is no calculation', () =>
  expect(
    [{ utm_source: 'x' }, { area: '1', utm_source: 'x' }].flatMap(params => [
      isSingleLink(params),
      isMixLink(params),
    ]),
  ).toEqual([false, false, true, true]));

describe('a mix', () => {
  const ground = { areaSqFt: 5000, carrierGalPer1k: 2 };
  test('rows are lb per 1,000', () => {
    const { draft } = mixFromLink(paramsOf('area=5000&rows=24-0-6:2.5,46-0-0:1.3'), OWN);
    expect(totalsOf(readMix(draft, 2).rows, ground).nutrients.n).toBeCloseTo(1.198, 9);
  });
  test('keeps tank rows, pesticides, locks, goals and awkward names', () => {
    const rows =
      '21-22-4:2:locked=1,--:1.5:mode=liquid:pesticide=herbicide:name=2~2c4-D~3a 50%25 %26 more:is=solubleLiquid:has=amine:perGal=1,46-0-0::mode=liquid:dry=1:generic=urea';
    const { draft } = mixFromLink(
      paramsOf(`rows=${rows}&goal=1--0.5&lime=40&year=1&grass=cool`),
      OWN,
    );
    expect(draft.rows[1].name).toBe('2,4-D: 50% & more');
    const sprayer = { ...FIRST_SPRAYER, carrier: entryOf(2, 'gal_1k'), tank: entryOf(4, 'gal') };
    expect(mixFromLink(paramsOf(queryOf(mixToLink(draft, 5000, sprayer))), OWN)).toEqual({
      draft,
      area: typedArea(entryOf(5000, 'sqft')),
      sprayer,
    });
  });
  test.each([
    [`rows=${'1-1-1:1,'.repeat(7)}`, 'at most 6'],
    ['rows=24-0:1', 'row 1'],
    ['rows=24-0-6:x', '“rate”'],
    ['rows=24-0-6&goal=1', '“goal”'],
  ])('%s is refused', (query, reason) =>
    expect(() => mixFromLink(paramsOf(query), OWN)).toThrow(reason),
  );
});
