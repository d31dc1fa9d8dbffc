import type { Credit } from '@tla/core';

export const COUNCIL: Credit = { name: 'Concello de Vigo', licence: 'ODC-BY' };

export const OPEN_STREET_MAP: Credit = { name: '© OpenStreetMap contributors', licence: 'ODbL' };

/** Those whose terms are known, by the identifier that their DATEX II publications carry. */
export const INCIDENT_PUBLISHERS = new Map<string, Credit>([
  ['DGT', { name: 'Dirección General de Tráfico', licence: 'CC BY' }],
]);
