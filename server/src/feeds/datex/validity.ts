import { tzOffset } from '@date-fns/tz';
import { TIME_ZONE } from '@tla/city';
import { millisecondsInDay as DAY_MS, millisecondsInMinute } from 'date-fns/constants';
import { z } from 'zod';
import { toInstant } from '../../input/reading.ts';
import type { Elements } from './publication.ts';

/** In epoch milliseconds, without its end. */
export interface Span {
  start: number;
  end: number;
}

const ALWAYS: Span = { start: -Infinity, end: Infinity };
/** Recurring hours are worked out this far either way: enough to meet any weekly break. */
const HORIZON_DAYS = 8;
const WEEKDAYS = 'sunday monday tuesday wednesday thursday friday saturday'.split(' ');
const MONTHS =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const OFFSET = /(Z|[+-]\d\d:?\d\d)$/;
const CLOCK = String.raw`\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:?\d\d)?`;

/** A time with no offset is the city's. */
function toEpochMs(dateTime: string) {
  if (OFFSET.test(dateTime)) return Date.parse(dateTime);
  const wallClock = Date.parse(`${dateTime}Z`);
  const withOffsetAt = (epochMs: number) =>
    wallClock - tzOffset(TIME_ZONE, new Date(epochMs)) * millisecondsInMinute;
  return withOffsetAt(withOffsetAt(wallClock));
}

const onDay = (day: number, clock: string) => toEpochMs(`${toInstant(day).slice(0, 10)}T${clock}`);

const one = <Value>(schema: z.ZodType<Value>) => z.tuple([schema]).transform(([value]) => value);

const dateTimeSchema = z
  .string()
  .regex(new RegExp(String.raw`^\d{4}-\d\d-\d\dT${CLOCK}$`))
  .transform(toEpochMs)
  .pipe(z.number());

const clockSchema = z
  .string()
  .regex(new RegExp(`^${CLOCK}$`))
  .refine((clock) => Number.isFinite(onDay(0, clock)));

const hoursSchema = z.strictObject({
  startTimeOfPeriod: one(clockSchema),
  // Publishers write midnight as the day's last minute, and mean no break there.
  endTimeOfPeriod: one(clockSchema.overwrite((end) => end.replace(/^23:59[\d:.]*/, '24:00'))),
});

const daysSchema = z.strictObject({
  applicableDay: z.array(z.enum(WEEKDAYS)).default(WEEKDAYS),
  applicableMonth: z.array(z.enum(MONTHS)).default(MONTHS),
});

/** Strict, as a rule that is not known here, such as holidays, changes what the others mean. */
const periodSchema = z
  .strictObject({
    periodName: z.unknown().optional(),
    startOfPeriod: one(dateTimeSchema).default(ALWAYS.start),
    endOfPeriod: one(dateTimeSchema).default(ALWAYS.end),
    recurringTimePeriodOfDay: z.array(hoursSchema).optional(),
    recurringDayWeekMonthPeriod: z.array(daysSchema).optional(),
  })
  .transform((period) => ({
    bounds: { start: period.startOfPeriod, end: period.endOfPeriod },
    hours: period.recurringTimePeriodOfDay,
    days: period.recurringDayWeekMonthPeriod,
  }))
  .refine(({ bounds }) => bounds.start < bounds.end)
  // One with only a name does not say when it is.
  .refine(({ bounds, hours, days }) => hours ?? days ?? Object.values(bounds).some(isFinite));

type Period = z.infer<typeof periodSchema>;

const WHOLE_DAY = [{ startTimeOfPeriod: '00:00', endTimeOfPeriod: '24:00' }];

const overlap = (a: Span, b: Span): Span => ({
  start: Math.max(a.start, b.start),
  end: Math.min(a.end, b.end),
});

const covers = ({ start, end }: Span, time: number) => start <= time && time < end;

/** Hours that cross midnight belong to the day on which they begin. */
function spansOn(day: number, { hours = WHOLE_DAY, days }: Period): Span[] {
  const date = new Date(day);
  const applies = days?.some(
    ({ applicableDay, applicableMonth }) =>
      applicableDay.includes(WEEKDAYS[date.getUTCDay()]!) &&
      applicableMonth.includes(MONTHS[date.getUTCMonth()]!),
  );
  if (applies === false) return [];
  return hours.map(({ startTimeOfPeriod, endTimeOfPeriod }) => {
    const start = onDay(day, startTimeOfPeriod);
    const end = onDay(day, endTimeOfPeriod);
    return { start, end: end > start ? end : onDay(day + DAY_MS, endTimeOfPeriod) };
  });
}

/** `whereUnknown` is whether the period counts where it cannot be read, and past the horizon. */
function spansOf(given: Elements | string, now: number, whereUnknown: boolean): Span[] {
  const period = periodSchema.safeParse(given).data;
  if (!period) return whereUnknown ? [ALWAYS] : [];
  if (!period.hours && !period.days) return [period.bounds];

  const today = now - (now % DAY_MS);
  const [first, last] = [today - HORIZON_DAYS * DAY_MS, today + HORIZON_DAYS * DAY_MS];
  const spans: Span[] = whereUnknown
    ? [
        { ...ALWAYS, end: first },
        { ...ALWAYS, start: last },
      ]
    : [];
  for (let day = first - DAY_MS; day <= last; day += DAY_MS) spans.push(...spansOn(day, period));
  return spans.map((span) => overlap(span, period.bounds)).filter(({ start, end }) => start < end);
}

function joinTouching(spans: Span[]) {
  const joined: Span[] = [];
  for (const span of spans.toSorted((a, b) => a.start - b.start)) {
    const last = joined.at(-1);
    if (last && span.start <= last.end) last.end = Math.max(last.end, span.end);
    else joined.push({ ...span });
  }
  return joined;
}

/** The unbroken time in force that `now` lies in, if any. What cannot be read counts as in force. */
export function presentSpan(overall: Span, periods: Elements, now: number): Span | undefined {
  if (!covers(overall, now)) return undefined;
  const { validPeriod, exceptionPeriod = [] } = periods;
  const valid = validPeriod?.flatMap((period) => spansOf(period, now, true)) ?? [ALWAYS];
  const present = joinTouching(valid).find((span) => covers(span, now));
  if (!present) return undefined;
  const exceptions = exceptionPeriod.flatMap((period) => spansOf(period, now, false));
  if (exceptions.some((span) => covers(span, now))) return undefined;
  return exceptions
    .map(({ start, end }) => (start > now ? { ...ALWAYS, end: start } : { ...ALWAYS, start: end }))
    .reduce(overlap, overlap(overall, present));
}
