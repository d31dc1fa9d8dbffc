import type { Calendar } from '@tla/core';

export const TIME_ZONE = 'Europe/Madrid';

export const CALENDAR: Calendar = {
  timeZone: TIME_ZONE,
  holidays: { country: 'es', region: 'Galicia' },
};

/** A drive log that names the city's time zone, and no holidays, gets the city's. */
export const withCityHolidays = <Given extends Calendar>(given: Given): Given =>
  given.timeZone === TIME_ZONE ? { ...CALENDAR, ...given } : given;
