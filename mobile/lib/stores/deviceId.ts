import { v4 as uuid } from 'uuid';
import { z } from 'zod';
import { putRecord, readRecord } from '@/lib/storage/records';

let current: string | undefined;

export const deviceId = () => (current ??= uuid());

export function renewDeviceId() {
  current = uuid();
  putRecord('device', 'id', current);
}

export async function loadDeviceId() {
  current = await readRecord('device', 'id', z.uuid());
  if (current === undefined) renewDeviceId();
}
