/** Corrections to the stretches of road in the council's traffic feed. */

/** The council spells some places in more than one way. */
export const SPELLINGS: [odd: RegExp, usual: string][] = [
  [/^(Calle|Av\.) (?=Coruña|Gran Vía|Buenos)/, ''],
  [/^Av\. de Madrid/, 'Av. Madrid'],
  [/^Pl\.? /, 'Praza '],
  [/Buenos aires/, 'Buenos Aires'],
  [/Estación Autobuses/, 'Estación de Autobuses'],
  [/^Via /, 'Vía '],
  [/Urzaiz/, 'Urzáiz'],
];

/** Stretches seen drawn against their name's direction, with the bearing that traffic takes. */
export const TRUE_BEARINGS = new Map([
  ['Túnel de Orillamar desde Berbés hasta Areal', 75],
  ['Camilo Veiga a Beiramar hasta Calle Coruña', 70],
  ['Gregorio Espino desde Merlo hasta Av. Madrid - Estación', 195],
  ['Av. Clara Campoamor desde Hospital A. Cunqueiro hacia centro', 0],
]);

export const MOTORWAYS = /\b(AP-9|VG-20)\b/;
