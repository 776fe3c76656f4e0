import { RECORDS } from '../src/types/records';

const of =
  (type, defaults) =>
  (id, data = {}) => ({ type, data: RECORDS[type].schema.parse({ id, ...defaults, ...data }) });

export const zone = of('zone', { name: 'Front', areaSqFt: 5000 });
export const product = of('product', {
  name: 'Turf Food',
  category: 'fertilizer',
  form: 'granular',
  n: 24,
  p: 0,
  k: 6,
  bagSize: 40,
  bagUnit: 'lb',
  rateUnit: 'lb',
  reapplyDays: 42,
});
export const log = of('application', {
  productId: 'food',
  zoneId: 'front',
  seasonId: 'season-2026',
  date: '2026-04-01',
  amount: 12.5,
  amountUnit: 'lb',
  areaSqFt: 5000,
  nDelivered: 0.6,
  pDelivered: 0,
  kDelivered: 0.15,
});
export const tree = of('tree', {
  species: 'Acer rubrum',
  commonName: 'Red maple',
  idSource: 'library',
  careDays: { water: 14, feed: 365 },
});
export const care = of('treeCareLog', { treeId: 'maple', type: 'water', date: '2026-06-01' });
export const season = year =>
  of('season', { year, state: 'archived', closedAt: `${year}-12-01T12:00:00Z` })(`season-${year}`);

/** One of every record but the profile and the entitlement. */
export const ONE_OF_EACH = [
  zone('front', {
    grassType: 'Tall fescue',
    soil: 'loam',
    timer: { weekdays: [1, 4], minutes: 30 },
  }),
  product('food', { notes: 'Café, “quoted”\nand a second line 🌱', slowNPct: 6 }),
  log('first'),
  of('reminder', {
    targetType: 'application',
    targetId: 'first',
    dueDate: '2026-05-13',
    state: 'dismissed',
  })('food.front.2026-05-13'),
  of('phReading', { zoneId: 'front', date: '2026-03-10', ph: 6.4 })('ph'),
  tree('maple'),
  care('watered', { value: 10 }),
  of('treePhoto', { treeId: 'maple', takenOn: '2026-06-01', storagePath: 'photos/leaf.jpg' })(
    'leaf',
  ),
  season(2025),
  of('calibration', {
    zoneId: 'front',
    date: '2026-05-01',
    canDepthsIn: [0.2, 0.25, 0.3],
    minutes: 15,
    rateInPerHr: 1,
    uniformityPct: 80,
  })('cans'),
  of('watering', { kind: 'watered', zoneId: 'front', date: '2026-06-02', inches: 0.5 })('soak'),
  of('savedMix', { name: 'Spring feed', query: 'rows=24-0-6:2.5,46-0-0:1.3' })('spring'),
  of('spreaderSetting', {
    productId: 'food',
    genericId: null,
    name: 'Turf Food',
    grade: '24-0-6',
    setting: '5½',
    lbPer1k: 2.5,
    calibrated: true,
    date: '2026-04-01',
  })('dial'),
];
