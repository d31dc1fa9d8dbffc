import type { Alert } from '@tla/core';
import { KEY_POINTS } from '@tla/city';

/** What the demo assumes about Vigo. The council publishes none of it. */

export const CYCLES_SECONDS = [75, 90, 110, 120];
export const COVERED_CROSSINGS = 170;
export const CENTRE_JUNCTION = 'Praza de España';

export const AVENUE_LIMIT_KMH = 50;
export const STREET_LIMIT_KMH = 30;
export const AVENUES =
  /Gran Vía|Castelao|Beiramar|Madrid|Palacios|Travesía|Castrelos|Florida|Camposancos|Campoamor|Garrido|Espino|Jenaro|Portanet|Buenos Aires|Aeropuerto/;

/** Stretches named "paso inferior" pass under these, and meet no light there. */
export const OVER_UNDERPASSES = [
  'Praza de España',
  'Praza de América',
  'Martínez Garrido - Ramón Nieto',
];

/** Junctions with a signal of its own for a left turn, by the stretch that leads to it. */
export const LEFT_TURNS = [
  'Gran Vía desde Provincial hasta Tarragona',
  'Gran Vía desde Provincial hasta Venezuela por paso inferior Pl. España',
  'Jenaro de la Fuente desde Aragón hasta Travesía de Vigo',
  'Castrelos desde Portanet hasta Av. Balaídos',
  'Travesía de Vigo desde Buenos Aires hasta Bailén',
];

/** The demo drives against the first, so that it also meets reds. */
export const GREEN_WAVES = [
  {
    cycleSeconds: 90,
    speedKmh: 40,
    chain: [
      'Av. Gran Vía desde Pl América hasta Carmen',
      'Gran Vía desde Carmen hasta Tarragona',
      'Gran Vía desde Tarragona hasta Provincial',
    ],
  },
  { cycleSeconds: 75, speedKmh: 45, chain: ['Beiramar desde Coruña hasta Berbés'] },
];

/** Down Gran Vía from Urzáiz, ending just across Praza de América. */
export const DEMO_CHAIN = [
  ...KEY_POINTS.find(({ id }) => id === 'praza-america')!.chain,
  'Castelao desde Pl América hasta Martín Echegaray',
];
export const DEMO_LENGTH_M = 2250;
export const DEMO_UNCOVERED_ON = 'Gran Vía desde Tarragona hasta Carmen';
export const DEMO_30_ZONE_ON = 'Av. Gran Vía desde Carmen hasta Pl América';

export const SCHOOL_HOURS = 'Mo-Fr 08:00-09:30,13:30-15:00,16:30-17:30';
export const SCHOOL_NAME =
  /^(cole[gx]io|escola|escuela infantil|instituto|centro|c\.?f\.?p|cep|cpr|cee)\b/i;

/** Each lies half-way along its stretch. */
export const INCIDENTS: (Pick<Alert, 'kind' | 'severity'> & { on: string })[] = [
  { kind: 'works', severity: 'high', on: 'Gran Vía desde Provincial hasta Tarragona' },
  { kind: 'jam', severity: 'med', on: 'Travesía de Vigo desde Bailén hasta Numancia' },
  { kind: 'accident', severity: 'high', on: 'Beiramar desde Berbés hasta Coruña' },
  { kind: 'closure', severity: 'med', on: 'Areal desde Isaac Peral hasta República Argentina' },
];
