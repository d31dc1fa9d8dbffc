import type { SimulatedCity } from './city.ts';
import snapshot from './snapshot.json' with { type: 'json' };

export type * from './city.ts';

/** Written by the `snapshot` command. A test holds it to the schemas, so start-up need not. */
export const vigo = snapshot as unknown as SimulatedCity;
