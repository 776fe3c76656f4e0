import { grassWithId } from '../src/utils/lawn/grasses';
import { rulesAt } from '../src/utils/lawn/localRules/regions';
import { rowsOf } from './questions';

/** A town in every place that has rules, and some from Alaska to Hawaii that have none. */
// prettier-ignore
export const TOWNS = {
  hartford: ['06103', 41.77, -72.67], miami: ['33133', 25.73, -80.24], tallahassee: ['32301', 30.43, -84.26],
  boston: ['02115', 42.34, -71.09], baltimore: ['21201', 39.29, -76.62], lansing: ['48912', 42.74, -84.52],
  duluth: ['55802', 46.77, -92.09], newBrunswick: ['08901', 40.49, -74.45], albany: ['12203', 42.68, -73.84],
  levittown: ['11756', 40.73, -73.52], patchogue: ['11772', 40.77, -72.99], pittsburgh: ['15213', 40.44, -79.96],
  burlington: ['05401', 44.48, -73.22], seattle: ['98103', 47.67, -122.34], madison: ['53703', 43.08, -89.38],
  houston: ['77005', 29.72, -95.43], columbus: ['43210', 40, -83.02], atlanta: ['30309', 33.8, -84.39],
  wichita: ['67202', 37.69, -97.34], anchorage: ['99501', 61.21, -149.88], honolulu: ['96813', 21.32, -157.85],
};

/** A year asked for on January 9, 2027, for a lawn that has had nothing. */
export function yearQuestion(town, grassId, materials, goal = {}, rest = {}) {
  const [zip, lat, lon] = TOWNS[town];
  const today = rest.today ?? '2027-01-09';
  return {
    rows: rowsOf(...materials.map(material => (Array.isArray(material) ? material : [material]))),
    goal: { n: null, p: null, k: null, lime: null, ...goal },
    grass: grassWithId(grassId),
    location: { lat, lon },
    rules: rulesAt(zip),
    carrierGalPer1k: 1,
    history: [],
    today,
    from: today,
    limeGoalYear: 2027,
    ...rest,
  };
}
