export const SQ_FT_PER_ACRE = 43_560;
const SQ_FT_PER_M2 = 10.7639;
const OZ_PER_LB = 16;
const GRAMS_PER_LB = 453.59237;
export const FL_OZ_PER_GAL = 128;
const ML_PER_GAL = 3785.411784;
export const KM_PER_MILE = 1.609344;

const ACRE = SQ_FT_PER_ACRE / 1000;
const M2 = SQ_FT_PER_M2 / 1000;
const HECTARE = 10_000 * M2;
const OZ = 1 / OZ_PER_LB;
const G = 1 / GRAMS_PER_LB;
const KG = 1000 * G;
const FL_OZ = 1 / FL_OZ_PER_GAL;
const TBSP = FL_OZ / 2;
const TSP = TBSP / 3;
const ML = 1 / ML_PER_GAL;
const L = 1000 * ML;

interface Unit {
  label: string;
  /** Its size in the stored unit of its kind. */
  size: number;
  metric: boolean;
  /** What it becomes when the user switches system. */
  twin: string;
}

const us = (label: string, size: number, twin: string): Unit => ({
  label,
  size,
  twin,
  metric: false,
});
const si = (label: string, size: number, twin: string): Unit => ({
  label,
  size,
  twin,
  metric: true,
});

/** Each group opens with its stored unit. Ids stand in links and on devices, so they never change. */
export const UNITS = {
  sqft: us('sq ft', 1, 'm2'),
  acre: us('acres', SQ_FT_PER_ACRE, 'm2'),
  m2: si('m²', SQ_FT_PER_M2, 'sqft'),

  ft: us('ft', 1, 'm'),
  inch: us('in', 1 / 12, 'm'),
  m: si('m', Math.sqrt(SQ_FT_PER_M2), 'ft'),

  in: us('in', 1, 'mm'),
  mm: si('mm', 1 / 25.4, 'in'),

  lb: us('lb', 1, 'kg'),
  oz: us('oz', OZ, 'g'),
  kg: si('kg', KG, 'lb'),
  g: si('g', G, 'oz'),

  gal: us('gal', 1, 'L'),
  qt: us('qt', 1 / 4, 'L'),
  pt: us('pt', 1 / 8, 'mL'),
  floz: us('fl oz', FL_OZ, 'mL'),
  tbsp: us('tbsp', TBSP, 'mL'),
  tsp: us('tsp', TSP, 'mL'),
  L: si('L', L, 'gal'),
  mL: si('mL', ML, 'floz'),

  // Weight per area: product or nutrient.
  lb_1k: us('lb/1,000 sq ft', 1, 'g_m2'),
  oz_1k: us('oz/1,000 sq ft', OZ, 'g_100m2'),
  g_1k: us('g/1,000 sq ft', G, 'g_100m2'),
  lb_acre: us('lb/acre', 1 / ACRE, 'kg_ha'),
  oz_acre: us('oz/acre', OZ / ACRE, 'g_100m2'),
  g_m2: si('g/m²', G / M2, 'lb_1k'),
  g_100m2: si('g/100 m²', G / (100 * M2), 'oz_1k'),
  kg_100m2: si('kg/100 m²', KG / (100 * M2), 'lb_1k'),
  kg_ha: si('kg/ha', KG / HECTARE, 'lb_acre'),

  // Volume per area: product or carrier.
  gal_1k: us('gal/1,000 sq ft', 1, 'L_100m2'),
  floz_1k: us('fl oz/1,000 sq ft', FL_OZ, 'mL_100m2'),
  tbsp_1k: us('tbsp/1,000 sq ft', TBSP, 'mL_100m2'),
  tsp_1k: us('tsp/1,000 sq ft', TSP, 'mL_100m2'),
  mL_1k: us('mL/1,000 sq ft', ML, 'mL_100m2'),
  floz_acre: us('fl oz/acre', FL_OZ / ACRE, 'mL_100m2'),
  pt_acre: us('pt/acre', 1 / 8 / ACRE, 'L_ha'),
  qt_acre: us('qt/acre', 1 / 4 / ACRE, 'L_ha'),
  gal_acre: us('gal/acre', 1 / ACRE, 'L_ha'),
  mL_100m2: si('mL/100 m²', ML / (100 * M2), 'floz_1k'),
  mL_m2: si('mL/m²', ML / M2, 'floz_1k'),
  L_100m2: si('L/100 m²', L / (100 * M2), 'gal_1k'),
  L_ha: si('L/ha', L / HECTARE, 'gal_acre'),

  // Weight per volume: a density, or a powder's share of the spray.
  lb_gal: us('lb/gal', 1, 'kg_L'),
  oz_gal: us('oz/gal', OZ, 'g_L'),
  g_gal: us('g/gal', G, 'g_L'),
  kg_L: si('kg/L', KG / L, 'lb_gal'),
  g_L: si('g/L', G / L, 'oz_gal'),

  // Volume per volume: a liquid's share of the spray, stored as gal per gal.
  floz_gal: us('fl oz/gal', FL_OZ, 'mL_L'),
  tbsp_gal: us('tbsp/gal', TBSP, 'mL_L'),
  tsp_gal: us('tsp/gal', TSP, 'mL_L'),
  mL_gal: us('mL/gal', ML, 'mL_L'),
  mL_L: si('mL/L', ML / L, 'floz_gal'),
  pct: us('% of tank', 1 / 100, 'pct'),
} satisfies Record<string, Unit>;

export type UnitId = keyof typeof UNITS;

export const AREA_UNITS: readonly UnitId[] = ['sqft', 'acre', 'm2'];
export const LENGTH_UNITS: readonly UnitId[] = ['ft', 'inch', 'm'];
export const DEPTH_UNITS: readonly UnitId[] = ['in', 'mm'];
export const WEIGHT_UNITS: readonly UnitId[] = ['lb', 'oz', 'kg', 'g'];
export const VOLUME_UNITS: readonly UnitId[] = [
  'gal',
  'qt',
  'pt',
  'floz',
  'tbsp',
  'tsp',
  'L',
  'mL',
];
export const DENSITY_UNITS: readonly UnitId[] = ['lb_gal', 'kg_L'];

export function toStored(value: number, unit: UnitId): number {
  return value * UNITS[unit].size;
}

export function fromStored(stored: number, unit: UnitId): number {
  return stored / UNITS[unit].size;
}
