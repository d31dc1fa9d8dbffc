import type { CarPark } from '@tla/core';

const OLD_AFTER_MS = 15 * 60_000;

export const isRecent = ({ updatedAt }: Pick<CarPark, 'updatedAt'>, now: number) =>
  updatedAt !== null && now - Date.parse(updatedAt) <= OLD_AFTER_MS;
