import { signalAt } from '@tla/sim';
import { expect, test } from 'vitest';
import { RecordingCheck } from '../../src/signals/recordingCheck.ts';
import { drawnEastbound, drawnLine, drawnNorthbound } from '../support/drawing.ts';
import { feedDrawn, feedWith, second, T0 } from '../support/feed.ts';
import {
  CROSSROADS,
  group,
  lane,
  leadsTo,
  mapMessage,
  northbound,
  spatMessage,
} from '../support/messages.ts';

const BOTH = [group(1, 'green'), group(2, 'red')];
const sound = (at: number) => spatMessage(1, at, BOTH);

/** A minute of the feed, with a message each second unless `sent` gives none. */
function checked(sent: (at: number) => object | false, { source } = feedWith()) {
  const check = new RecordingCheck(source);
  for (let receivedAt = T0; receivedAt <= second(60); receivedAt += 1000) {
    check.take({ receivedAt, message: sent(receivedAt) });
  }
  return check.reports();
}

test.each<[string, (at: number) => object | false, object[]]>([
  ['nothing', sound, []],
  ['no SPaT', () => false, [{ kind: 'noSpat' }]],
  [
    'a gap',
    (at) => (at <= second(20) || at >= second(45)) && sound(at),
    [{ kind: 'gaps', detail: 'up to 25 s', severity: 'fault' }],
  ],
  [
    'a slow rate',
    (at) => at % 5000 === 0 && sound(at),
    [{ kind: 'pauses', severity: 'remark', seen: { messages: 12 } }],
  ],
  ['silence', (at) => at <= second(30) && sound(at), [{ kind: 'silent', detail: 'for 30 s' }]],
  ['delay', (at) => sound(at - 4_500), [{ kind: 'delay', detail: 'up to 4.5 s' }]],
  [
    'a clock in local time',
    (at) => sound(at + 3_600_000),
    [{ kind: 'clockError', detail: expect.stringContaining('1 hour ahead') }],
  ],
  [
    'a clock a little ahead',
    (at) => sound(at + 1_500),
    [{ kind: 'clockAhead', severity: 'remark' }],
  ],
  [
    'a group never sent',
    (at) => spatMessage(1, at, BOTH.slice(1)),
    [{ kind: 'groupsNeverSent', groups: ['1'], severity: 'fault' }],
  ],
  [
    'a group with no lane',
    (at) => spatMessage(1, at, [...BOTH, group(9, 'red')]),
    [{ kind: 'groupsWithoutLane', groups: ['9'], severity: 'remark' }],
  ],
  [
    'a broken field',
    (at) => spatMessage(1, at, BOTH, at === second(5) ? { moy: 'x' } : {}),
    [{ kind: 'unreadableMessage', detail: expect.stringContaining('moy') }],
  ],
  [
    'standby',
    (at) => spatMessage(1, at, BOTH, { status: '0100' }),
    [{ kind: 'controllerDown', severity: 'remark' }],
  ],
])('a check finds %s', (_what, sent, findings) => {
  expect(checked(sent)).toMatchObject([{ crossingId: 'c1', findings }]);
});

test('crossings come worst first', () => {
  const reports = checked(
    (at) => spatMessage(1 + ((at / 1000) % 2), at, BOTH),
    feedWith(mapMessage(1), mapMessage(3, [])),
  );
  expect(
    reports.map(({ crossingId, findings }) => [crossingId, ...findings.map(({ kind }) => kind)]),
  ).toEqual([['c2', 'noLayout'], ['c3', 'noApproaches', 'noSpat'], ['c1']]);
});

test("a crosswalk's group has a lane", () => {
  const crosswalk = northbound(3, 8, {
    ...leadsTo([21, 9]),
    laneAttributes: { laneType: { crosswalk: '0000' } },
  });
  const feed = feedWith(mapMessage(1, [...CROSSROADS, crosswalk]));
  expect(
    checked((at) => spatMessage(1, at, [...BOTH, group(9, 'red')]), feed)[0]!.findings,
  ).toEqual([]);
});

const westwards = [
  [-10, -2],
  [-100, -2],
] as const;

test.each([
  [
    'a MAP',
    () =>
      feedWith(mapMessage(1, [CROSSROADS[0]!, lane(2, westwards.toReversed(), leadsTo([22, 2]))])),
    ['2'],
  ],
  [
    'a drawing',
    () => feedDrawn(drawnNorthbound(), drawnLine({ crossing: 1, group: 2 }, westwards)),
    ['2'],
  ],
  [
    'a sound MAP whose reference point is up one road',
    () =>
      feedWith(
        mapMessage(1, [
          northbound(1, 100, leadsTo([21, 1])),
          lane(
            2,
            [
              [90, 0],
              [0, 0],
            ],
            leadsTo([22, 2]),
          ),
        ]),
      ),
    undefined,
  ],
  ['a sound drawing', () => feedDrawn(drawnNorthbound(), drawnEastbound()), undefined],
  [
    'one road with a short bay',
    () =>
      feedDrawn(
        drawnNorthbound(),
        drawnLine({ crossing: 1, group: 2 }, [
          [5, -40],
          [5, -14],
        ]),
      ),
    undefined,
  ],
])('lanes drawn backwards in %s', (_where, feed, groups) => {
  expect(checked(sound, feed())[0]!.findings).toMatchObject(
    groups ? [{ kind: 'drawnBackwards', groups }] : [],
  );
  const { send, phases } = feed();
  send(spatMessage(1, T0, [group(1, 'red'), group(2, 'green')]));
  expect(phases()).toEqual(['red', groups ? 'unknown' : 'green']);
});

test('each group is marked once, against what its light did', () => {
  const plan = { cycleSeconds: 30, offsetSeconds: 0, greenSeconds: 12 };
  const southbound = lane(
    3,
    [
      [-2, 10],
      [-2, 100],
    ],
    leadsTo([23, 1]),
  );
  const [{ scores }] = checked(
    (at) => {
      const { phase, secondsToChange } = signalAt(plan, at);
      return spatMessage(1, at, [group(1, phase, at + secondsToChange * 1000), group(2, 'red')]);
    },
    feedWith(mapMessage(1, [...CROSSROADS, southbound])),
  ) as [any];
  // Two cycles, less their ambers.
  expect(scores).toMatchObject([
    { group: '1', score: { readings: 54, shown: 54, right: 54 } },
    { group: '2', score: { shown: 0, arrivals: 244 } },
  ]);
});
