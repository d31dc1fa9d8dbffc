/** Each is far above real use. docs/connecting.md and docs/api.md state them. */

export const MAX_MESSAGE_BYTES = 1024 * 1024;
export const MAX_INTERSECTIONS_PER_MESSAGE = 256;
export const MAX_CROSSINGS = 5_000;
export const MAX_GROUPS = 256;
export const MAX_MAP_LAYERS = 9;
export const MAX_DRAWN_APPROACHES = 256;
export const MAX_IDS_PER_REQUEST = 200;
export const MAX_EVENTS_BYTES = 64 * 1024;
export const MAX_FEATURE_FILE_BYTES = 32 * 1024 * 1024;
