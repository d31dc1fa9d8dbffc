import { readFile, stat } from 'node:fs/promises';
import { MAX_FEATURE_FILE_BYTES } from '../limits.ts';
import { readFeatures } from './geoJson.ts';

/** Reads the GeoJSON file that a setting names. Any error names the setting and the file. */
export async function readFeatureFile<Content>(
  setting: string,
  file: string,
  read: (features: unknown[], modifiedAt: number) => Content,
) {
  try {
    const { size, mtimeMs } = await stat(file);
    if (size > MAX_FEATURE_FILE_BYTES) {
      throw new Error(`it is over the limit of ${MAX_FEATURE_FILE_BYTES / 2 ** 20} MB`);
    }
    return read(readFeatures(new TextDecoder().decode(await readFile(file))), mtimeMs);
  } catch (error) {
    throw new Error(`${setting} ${file}: ${(error as Error).message}`);
  }
}
