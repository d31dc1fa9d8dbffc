import { BOUNDS } from '@tla/city';
import { Readable } from 'node:stream';
import { describe, expect, test } from 'vitest';
import { readIncidents } from '../../src/feeds/datex/incidents.ts';
import { publication, record, situation, tag } from './fixtures.ts';

const valid = (...rules: string[]) => tag('c:validPeriod', rules.join(''));
const except = (...rules: string[]) => tag('c:exceptionPeriod', rules.join(''));
const dates = (start: string | null, end: string | null) =>
  tag('c:startOfPeriod', start) + tag('c:endOfPeriod', end);
const hours = (start: string, end: string | null) =>
  tag(
    'c:recurringTimePeriodOfDay',
    tag('c:startTimeOfPeriod', start) + tag('c:endTimeOfPeriod', end),
  );
const recurring = (name: string, values: string[], more = '') =>
  tag('c:recurringDayWeekMonthPeriod', values.map((value) => tag(name, value)).join('') + more);
const days = (...names: string[]) => recurring('c:applicableDay', names);

const NIGHTS = hours('22:00:00', '06:00:00');

/** The alert's start and end at a moment, all in UTC. 6 January 2027 is a Wednesday. */
async function spanAt(moment: string, periods: string, end?: string) {
  const xml = publication(
    situation('s', record('r', { start: '2027-01-01T00:00:00Z', end, periods })),
  );
  const now = Date.parse(`2027-${moment}Z`);
  const { content, skipped } = await readIncidents(Readable.from([xml]), BOUNDS, now);
  expect(skipped).toEqual([]);
  const [alert] = content.alerts;
  return alert ? `${alert.startsAt.slice(5, 16)} to ${alert.endsAt?.slice(5, 16) ?? 'open'}` : null;
}

describe.each<[string, string, Record<string, string | null>]>([
  [
    'nights, in city time',
    valid(NIGHTS),
    {
      '01-06T11:00': null,
      '01-06T21:00': '01-06T21:00 to 01-07T05:00',
      '01-07T04:59': '01-06T21:00 to 01-07T05:00',
      '01-07T05:00': null,
      '03-27T23:00': '03-27T21:00 to 03-28T04:00',
      '07-06T20:30': '07-06T20:00 to 07-07T04:00',
      '10-30T23:00': '10-30T20:00 to 10-31T05:00',
    },
  ],
  [
    'hours with an offset',
    valid(hours('22:00:00Z', '06:00:00.000+02:00')),
    {
      '01-06T21:30': null,
      '01-06T22:30': '01-06T22:00 to 01-07T04:00',
    },
  ],
  [
    'Friday nights',
    valid(NIGHTS, days('friday')),
    {
      '01-08T02:00': null,
      '01-09T02:00': '01-08T21:00 to 01-09T05:00',
      '01-09T22:00': null,
    },
  ],
  [
    'whole weekends',
    valid(days('saturday', 'sunday')),
    {
      '01-08T22:59': null,
      '01-08T23:30': '01-08T23:00 to 01-10T23:00',
    },
  ],
  [
    'nights split at midnight',
    valid(hours('00:00:00', '06:00:00'), hours('22:00:00', '23:59:59')),
    {
      '01-06T22:00': '01-06T21:00 to 01-07T05:00',
    },
  ],
  [
    'nights in February',
    valid(NIGHTS, recurring('c:applicableMonth', ['february'])),
    {
      '01-06T22:00': null,
      '02-06T22:00': '02-06T21:00 to 02-07T05:00',
    },
  ],
  [
    'two dated periods',
    valid(dates('2027-01-04T08:00:00', '2027-01-05T08:00:00Z')) +
      valid(dates('2027-01-07T08:00:00Z', null)),
    {
      '01-04T12:00': '01-04T07:00 to 01-05T08:00',
      '01-06T12:00': null,
      '01-08T12:00': '01-07T08:00 to open',
    },
  ],
  [
    'nights until a date',
    valid(dates(null, '2027-01-07T02:00:00Z'), NIGHTS),
    {
      '01-06T22:00': '01-06T21:00 to 01-07T02:00',
      '01-07T22:00': null,
    },
  ],
  [
    'every hour until a far date',
    valid(dates(null, '2027-06-01T00:00:00Z'), hours('00:00:00', '24:00:00')),
    {
      '03-06T12:00': '01-01T00:00 to 06-01T00:00',
    },
  ],
  [
    'all but the rush hour',
    except(hours('07:00:00', '09:00:00')),
    {
      '01-06T07:00': null,
      '01-06T11:00': '01-06T08:00 to 01-07T06:00',
    },
  ],
  [
    'nights, with a break',
    valid(NIGHTS) + except(dates('2027-01-07T00:00:00Z', '2027-01-08T00:00:00Z')),
    {
      '01-06T22:00': '01-06T21:00 to 01-07T00:00',
      '01-07T22:00': null,
      '01-08T01:00': '01-08T00:00 to 01-08T05:00',
    },
  ],
])('%s', (_, periods, expected) => {
  test.each(Object.entries(expected))('at %s: %s', async (moment, span) => {
    expect(await spanAt(moment, periods)).toBe(span);
  });
});

test('the overall end cuts a period short', async () => {
  expect(await spanAt('01-06T22:00', valid(NIGHTS), '2027-01-07T01:00:00Z')).toBe(
    '01-06T21:00 to 01-07T01:00',
  );
});

test.each([
  ['nothing', ''],
  ['only a name', tag('c:periodName', tag('c:values', tag('c:value', 'Noches')))],
  ['words for hours', hours('noche', '06:00:00')],
  ['an hour that does not exist', hours('25:00:00', '26:00:00')],
  ['hours with no end', hours('08:00:00', null)],
  ['an unknown day', days('miércoles')],
  ['a bad date', dates('2027-13-01T00:00:00', null)],
  ['an end before its start', dates('2027-01-09T00:00:00Z', '2027-01-02T00:00:00Z')],
  [
    'a week of the month',
    recurring(
      'c:applicableDay',
      ['wednesday'],
      tag('c:applicableCalenderWeekWithinMonth', 'thirdWeek'),
    ),
  ],
  [
    'holidays',
    days('sunday') + tag('c:recurringSpecialDay', tag('c:specialDayType', 'publicHoliday')),
  ],
  ['a name that objects have', tag('constructor', 'x') + tag('__proto__', 'x')],
])('a period with %s leaves the record in force', async (_, rules) => {
  for (const period of [valid(rules), except(rules)]) {
    expect(await spanAt('01-06T11:00', period)).toBe('01-01T00:00 to open');
  }
});
