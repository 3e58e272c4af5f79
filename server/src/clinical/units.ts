/** Applied in order. Each changes how a unit is spelt, and never which unit it is. */
const RESPELLINGS: [RegExp, string][] = [
  [/\bper\b/g, '/'],
  [/[\s[\]{}()_^*]/g, ''],
  [/μ|micro|mc(?=g|mol|iu|kat)/g, 'u'],
  [/milli/g, 'm'],
  [/nano/g, 'n'],
  [/pico/g, 'p'],
  [/deci/g, 'd'],
  [/lit(re|er)s?/g, 'l'],
  [/moles?/g, 'mol'],
  [/grams?/g, 'g'],
  [/^units?\//g, 'u/'],
  [/^percent$/g, '%'],
  // ISO style, as in mmol.L-1
  [/\.([dm]?l|mol)-1$/g, '/$1'],
  // Some lab systems drop the slash, as in UMOLL
  [/^([munp]mol)l$/g, '$1/l'],
  [/^(mmol\/mol|%)hb(a1c)?$/g, '$1'],
  [/(1\.73|173\/100)\.?(m2|sq\.?m\.?)$/g, '1.73m2'],
  [/^(1|1\/1|1ratio|)$/g, 'ratio'],
];

function plainSpelling(unit: string): string {
  // NFKC turns ² into 2, and the micro sign into the Greek letter.
  const folded = unit.normalize('NFKC').toLowerCase();
  return RESPELLINGS.reduce((text, [pattern, plain]) => text.replace(pattern, plain), folded);
}

export function isSameUnit(one: string, other: string): boolean {
  return plainSpelling(one) === plainSpelling(other);
}
