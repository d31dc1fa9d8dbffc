import type { CarPark, TravelTime } from '@tla/core';
import { formatMinutes } from '@/lib/format';
import { i18n } from '@/lib/i18n';

export function spacesWords({ freeSpaces }: CarPark) {
  if (freeSpaces === null) return i18n.t('pages.parking.noData');
  return freeSpaces === 0
    ? i18n.t('pages.parking.full')
    : i18n.t('pages.parking.free', { count: freeSpaces });
}

export function travelTimeWords({ minutes, originName }: TravelTime) {
  const time = formatMinutes(minutes);
  return originName ? i18n.t('pages.saved.timeFrom', { time, name: originName }) : time;
}
