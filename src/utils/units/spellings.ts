const SQ_FT = 'sq/?f(ee|oo)?t|squaref(ee|oo)?t|sf|ft2';
const M2 = 'm2|sq/?m|sq(uare)?met(er|re)s?';
const OUNCES = 'ozs?|ounces?';

/** How people write each label, once `squeeze` has been over it. */
const SPELLINGS: Partial<Record<string, string>> = {
  'sq ft': SQ_FT,
  '1,000 sq ft': `(1000|1?k|thousand)(${SQ_FT})?|msf`,
  'm²': M2,
  '100 m²': `100(${M2})`,
  acre: 'acres?|ac?',
  acres: 'acres?|ac',
  ha: 'ha|hectares?',
  ft: "ft|feet|foot|['’′]",
  in: 'in(ch(es)?)?|["”″]',
  m: 'm|met(er|re)s?',
  mm: 'mm|millimet(er|re)s?',
  lb: 'lbs?|pounds?|#',
  oz: OUNCES,
  kg: 'kgs?|kilo(gram)?s?',
  g: 'g|grams?',
  gal: '1?gal(lon)?s?',
  qt: 'qts?|quarts?',
  pt: 'pts?|pints?',
  // A liquid's label often says only "oz".
  'fl oz': `(fl(uid)?)?(${OUNCES})`,
  tbsp: 'tbsps?|tbs|tablespoons?',
  tsp: 'tsps?|teaspoons?',
  L: 'l|lit(er|re)s?',
  mL: 'ml|millilit(er|re)s?|cc',
  '%': '%|percent',
  '% of tank': '(%|percent)(oftank)?',
  $: String.raw`\$|usd|dollars?`,
  min: 'min(ute)?s?',
  days: 'd(ays?)?',
};

function squeeze(words: string): string {
  return words
    .toLowerCase()
    .replace(/\bper\b/g, '/')
    .replace(/²|\^2/g, '2')
    .replace(/[\s.,]/g, '');
}

/** Whether the words are a way to write that label, as "lbs. per 1000" is for "lb/1,000 sq ft". */
export function spells(words: string, label: string): boolean {
  const parts = label.split('/').map(part => SPELLINGS[part]);
  return parts.includes(undefined)
    ? squeeze(words) === squeeze(label)
    : new RegExp(`^(${parts.join(')/(')})$`).test(squeeze(words));
}
