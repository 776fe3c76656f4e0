import { dry } from '../../../../test/questions';
import { nutrientsIn } from '../calculator/material';
import { closureOn } from './closures';
import { conflictsOf } from './conflicts';
import { NO_ANSWERS, rulesFor } from './exceptions';

const ZIP = {
  patchogue: '11772',
  levittown: '11756',
  albany: '12203',
  newBrunswick: '08901',
  baltimore: '21201',
  pittsburgh: '15213',
  burlington: '05401',
  boston: '02115',
  tampa: '33602',
  houston: '77005',
  richmond: '23220',
  minneapolis: '55401',
};

const feed = (material, nLbPer1k) => ({
  material,
  nutrients: nutrientsIn(material, nLbPer1k / (material.analysis.n / 100)),
});

function conflicts(town, day, applied, lawn = {}) {
  const rules = rulesFor({ zip: ZIP[town], answers: NO_ANSWERS, zones: [], ...lawn }, day);
  return conflictsOf(applied, rules, day).map(({ place, kind }) => `${place}: ${kind}`);
}

describe('closed dates', () => {
  test.each([
    ['patchogue', '2027-10-31', '2027-11-01', '2028-04-01', '2028-04-02', 'Suffolk County'],
    ['levittown', '2027-11-14', '2027-11-15', '2028-04-01', '2028-04-02', 'Nassau County'],
    ['albany', '2027-11-30', '2027-12-01', '2028-04-01', '2028-04-02', 'New York'],
    ['newBrunswick', '2027-11-15', '2027-11-16', '2028-02-29', '2028-03-01', 'New Jersey'],
    ['baltimore', '2026-11-15', '2026-11-16', '2027-02-28', '2027-03-01', 'Maryland'],
    ['burlington', '2027-10-15', '2027-10-16', '2028-03-31', '2028-04-01', 'Vermont'],
    ['boston', '2027-11-30', '2027-12-01', '2028-03-01', '2028-03-02', 'Massachusetts'],
  ])('%s is open on %s, closed from %s to %s and open on %s', (town, ...days) => {
    const place = days.pop();
    const closedBy = days.map(day => closureOn(ZIP[town], day)?.place);
    expect(closedBy).toEqual([undefined, place, place, undefined]);
  });

  test('New York’s winter takes in potash, and New Jersey’s does not', () => {
    const potash = { n: 0, p: 0, k: 1 };
    expect(closureOn(ZIP.albany, '2027-01-09', potash)?.place).toBe('New York');
    expect(closureOn(ZIP.newBrunswick, '2027-01-09', potash)).toBeNull();
  });

  test('a product with no nutrients meets no closed date', () => {
    expect(closureOn(ZIP.patchogue, '2027-01-09', { n: 0, p: 0, k: 0 })).toBeNull();
  });

  test('a county speaks for its state', () => {
    expect(conflicts('patchogue', '2027-01-09', [feed(dry(24, 0, 6), 0.7)])).toEqual([
      'Suffolk County: closed',
    ]);
  });

  test('Florida’s summer is a question for the town, which the user can answer for one ZIP code', () => {
    const applied = [feed(dry(15, 0, 15), 0.7)];
    const answered = zip => ({ answers: { ...NO_ANSWERS, noSummerBanAt: zip } });
    expect(closureOn(ZIP.tampa, '2027-07-01')).toBeNull();
    expect(conflicts('tampa', '2027-07-01', applied, answered('32301'))).toEqual([
      'Florida: oftenClosed',
    ]);
    expect(conflicts('tampa', '2027-07-01', applied, answered(ZIP.tampa))).toEqual([]);
  });
});

describe('nitrogen', () => {
  const halfSlow = dry(30, 0, 0, { slowNPct: 15 });
  const urea = dry(46, 0, 0, { solubilityLbPerGal: 6.5 });

  test.each([
    ['newBrunswick', '05-01', [feed(halfSlow, 0.9)], []],
    ['newBrunswick', '05-01', [feed(halfSlow, 0.91)], ['New Jersey: nitrogenCap']],
    [
      'newBrunswick',
      '05-01',
      [feed(halfSlow, 0.5), feed(halfSlow, 0.5)],
      ['New Jersey: nitrogenCap'],
    ],
    ['newBrunswick', '05-01', [feed(urea, 0.7)], ['New Jersey: slowShare']],
    ['newBrunswick', '05-01', [feed(urea, 0.3), feed(halfSlow, 0.2)], []],
    ['newBrunswick', '05-01', [feed(dry(24, 0, 6), 0.7)], []],
    [
      'newBrunswick',
      '05-01',
      [feed(dry(24, 0, 6, { slowNPct: 4 }), 0.7)],
      ['New Jersey: slowShare'],
    ],
    ['burlington', '05-01', [feed(dry(24, 0, 6, { slowNPct: 4 }), 0.7)], []],
    ['baltimore', '05-01', [feed(dry(24, 0, 6), 0.7)], []],
    ['baltimore', '05-01', [feed(dry(24, 0, 6), 0.8)], ['Maryland: quickNitrogenCap']],
    ['baltimore', '05-01', [feed(halfSlow, 0.9)], []],
    ['pittsburgh', '12-15', [feed(halfSlow, 0.6)], []],
    ['pittsburgh', '12-16', [feed(halfSlow, 0.6)], ['Pennsylvania: nitrogenCap']],
    ['houston', '01-09', [feed(urea, 2)], []],
  ])('%s on %s, case %#', (town, monthAndDay, applied, expected) => {
    expect(conflicts(town, `2027-${monthAndDay}`, applied)).toEqual(expected);
  });
});

describe('phosphorus', () => {
  const starter = [feed(dry(18, 24, 12), 0.5)];
  const inMay = (town, lawn, applied = starter) => conflicts(town, '2027-05-01', applied, lawn);
  const planted = (...dates) => ({ zones: dates.map(date => ({ planting: date && { date } })) });
  const BARRED = ['Minnesota: phosphorus'];

  test('a soil test answers the rule for a year', () => {
    const tested = soilTestOn => ({ answers: { ...NO_ANSWERS, soilTestOn } });
    expect(inMay('minneapolis')).toEqual(BARRED);
    expect(inMay('minneapolis', tested('2026-05-01'))).toEqual([]);
    expect(inMay('minneapolis', tested('2026-04-30'))).toEqual(BARRED);
  });

  test('a new lawn answers it only where every zone in hand is in its first season', () => {
    expect(inMay('minneapolis', planted('2027-04-20'))).toEqual([]);
    expect(inMay('minneapolis', planted('2027-04-20', undefined))).toEqual(BARRED);
    expect(inMay('minneapolis', planted('2026-04-20'))).toEqual(BARRED);
  });

  test('a trace is under New York’s threshold, and Virginia’s rule binds only sellers', () => {
    expect(inMay('albany', {}, [feed(dry(10, 0.5, 2), 0.7)])).toEqual([]);
    expect(inMay('albany', {}, [feed(dry(10, 1, 2), 0.7)])).toEqual(['New York: phosphorus']);
    expect(inMay('richmond')).toEqual([]);
  });
});
