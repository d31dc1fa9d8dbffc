import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';
import { i18n } from '@/lib/i18n';

const inLanguage = (instant: string, pattern: string) =>
  format(instant, pattern, { locale: i18n.language === 'es' ? es : enGB });

export const formatDateTime = (instant: string) => inLanguage(instant, 'd MMM yyyy, HH:mm');

/** As short as it can be without being mistaken for another day. */
export function formatMoment(instant: string) {
  if (isToday(instant)) return inLanguage(instant, 'HH:mm');
  return isThisYear(instant) ? inLanguage(instant, 'd MMM, HH:mm') : formatDateTime(instant);
}

export function formatMinutes(exactMinutes: number) {
  const minutes = Math.max(1, Math.round(exactMinutes));
  return minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}
