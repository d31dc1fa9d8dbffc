import type { Crossing } from '@tla/core';
import { z } from 'zod';
import { readFeatureFile } from '../../input/featureFile.ts';
import type { Log } from '../../log.ts';
import { positionSchema } from '../../input/geoJson.ts';
import { firstOfEach, readRows } from '../../input/reading.ts';

const lightSchema = z
  .object({
    properties: z.object({ name: z.string().trim().catch('') }).catch({ name: '' }),
    geometry: z.object({ type: z.literal('Point'), coordinates: positionSchema }),
  })
  .transform(({ properties: { name }, geometry }): Crossing => {
    const [lat, lon] = geometry.coordinates;
    // Named by its place, so that it keeps its id when the file is exported again.
    const id = `u${lat.toFixed(6)}_${lon.toFixed(6)}`;
    return { id, name, lat, lon, centralized: false, approaches: [] };
  });

/** Reads GeoJSON points as lights with no data. A file that cannot be read at all throws. */
export const readUncoveredLights = (file: string, log: Log) =>
  readFeatureFile('UNCOVERED_LIGHTS_FILE', file, (features) => {
    const { rows, skipped } = readRows(features, lightSchema, 'feature');
    if (skipped.length > 0) {
      log.warn(`${file}: skipped ${skipped.length} features, such as ${skipped[0]}`);
    }
    return firstOfEach(rows, ({ id }) => id);
  });
