import { mountSchema, type Mount } from '@tla/core';
import { putRecord, readRecord } from '@/lib/storage/records';

let saved: Mount | null = null;

/** How the phone sat in its holder on the last drive. */
export const savedMount = () => saved;

export function saveMount(mount: Mount) {
  if (mount === saved) return;
  saved = mount;
  putRecord('device', 'mount', mount);
}

export async function loadMount() {
  const stored = await readRecord('device', 'mount', mountSchema);
  saved ??= stored ?? null;
}
