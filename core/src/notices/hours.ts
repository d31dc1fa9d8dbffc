import OpeningHours from 'opening_hours';
import type { Calendar, Zone } from '../model/city.ts';

type Whereabouts = ConstructorParameters<typeof OpeningHours>[1];

const DIGITS = {
  day: '2-digit',
  month: '2-digit',
  year: 'numeric',
  hour: '2-digit',
  minute: '2-digit',
} as const;
const MAX_REMEMBERED = 1_000;

/** Parsing and asking are both too slow for every tick, and many zones share their hours. */
const remembered = new Map<string, { rule: OpeningHours | null; asked: number; active: boolean }>();

const wordsOf = (text: string): string[] => text.toLowerCase().match(/[a-zà-ÿ]+/g) ?? [];

const DAY = '(?:Mo|Tu|We|Th|Fr|Sa|Su|PH|SH)';
const A_YEAR_LONG_PAST = '1999';

/** Makes a kind of holiday that has no calendar match no day. The library would throw on it. */
const without = (holiday: 'PH' | 'SH', hours: string) =>
  hours
    .replace(new RegExp(`\\b${holiday}\\s*,\\s*(?=${DAY})`, 'gi'), '')
    .replace(new RegExp(`(${DAY})\\s*,\\s*${holiday}\\b`, 'gi'), '$1')
    .replace(new RegExp(`\\b${holiday}\\b`, 'gi'), A_YEAR_LONG_PAST);

function parse(written: string, { holidays }: Calendar) {
  const hours = without('SH', holidays ? written : without('PH', written));
  const whereabouts = holidays && {
    address: { country_code: holidays.country.toLowerCase(), state: holidays.region ?? '' },
  };
  try {
    const rule = new OpeningHours(hours, whereabouts as Whereabouts);
    // The library guesses at words that it does not know: "L-V", Monday to Friday, becomes "Sa-Su".
    const understood = wordsOf(rule.prettifyValue());
    const guessed = wordsOf(hours).some((word) => !understood.includes(word));
    return guessed || !/\w/.test(hours) ? null : rule;
  } catch {
    return null;
  }
}

const clocks = new Map<string, Intl.DateTimeFormat>();

/** Plain digits, because the phone's engine has no reliable way to give a zone's offset. */
function cityClock(epochMs: number, timeZone: string) {
  const clock =
    clocks.get(timeZone) ??
    new Intl.DateTimeFormat('en-GB', { timeZone, hourCycle: 'h23', ...DIGITS });
  clocks.set(timeZone, clock);
  const digits = clock.format(epochMs).match(/\d+/g)?.map(Number);
  return digits as [day: number, month: number, year: number, hour: number, minute: number];
}

/** The library reads the device's own zone, so it is given a date with the city's clock face. */
function withCityClock(epochMs: number, timeZone: string) {
  const [day, month, year, hour, minute] = cityClock(epochMs, timeZone);
  const on = (daysEarlier: number) => new Date(year, month - 1, day - daysEarlier, hour, minute);
  // When the device's clocks skip this very hour, the same weekday a week earlier has it.
  return on(0).getHours() === hour ? on(0) : on(7);
}

function isOpen(rule: OpeningHours, epochMs: number, timeZone: string) {
  try {
    const date = withCityClock(epochMs, timeZone);
    return rule.getState(date) || rule.getUnknown(date);
  } catch {
    return true;
  }
}

/** Hours that cannot be read count as active, and so do all hours while the time is unknown. */
export function zoneIsActive({ activeHours }: Zone, epochMs: number | null, calendar: Calendar) {
  if (!activeHours || epochMs === null) return true;
  const { timeZone, holidays } = calendar;
  const key = `${timeZone} ${holidays?.country} ${holidays?.region} ${activeHours}`;
  const minute = Math.floor(epochMs / 60_000);
  const known = remembered.get(key);
  if (known?.asked === minute) return known.active;

  const rule = known ? known.rule : parse(activeHours, calendar);
  const active = rule === null || isOpen(rule, epochMs, timeZone);
  if (remembered.size >= MAX_REMEMBERED) remembered.clear();
  remembered.set(key, { rule, asked: minute, active });
  return active;
}
