import { isCurrent, type CarPark } from '@tla/core';

export const isRecent = ({ updatedAt }: Pick<CarPark, 'updatedAt'>, now: number) =>
  updatedAt !== null && isCurrent(Date.parse(updatedAt), now);
