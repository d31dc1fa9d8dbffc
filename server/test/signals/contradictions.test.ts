import { describe, expect, test } from 'vitest';
import { feedWith, second, T0 } from '../support/feed.ts';
import {
  CROSSROADS,
  EXITS,
  group,
  lane,
  leadsTo,
  mapMessage,
  northbound,
  spatMessage,
} from '../support/messages.ts';

const colours = (at: number, shown: string[], more = {}) =>
  spatMessage(
    1,
    at,
    shown.map((colour, index) => group(index + 1, colour)),
    more,
  );
const eastbound = (more: object) =>
  lane(
    2,
    [
      [-10, -2],
      [-100, -2],
    ],
    more,
  );
const UNKNOWN = ['unknown', 'unknown'];
const NORTH_GOES = ['green', 'red'];

describe('F1', () => {
  test('protected greens that cross are unknown and named, until one of them ends', () => {
    const { send, phases, faults, source } = feedWith(
      mapMessage(1, [...CROSSROADS, northbound(3, 5, leadsTo([22, 3]))]),
    );
    send(colours(T0, ['green', 'green', 'red']));
    expect(phases()).toEqual([...UNKNOWN, 'red']);
    expect(source.report(T0).faults).toMatchObject([
      { crossingId: 'c1', kind: 'conflictingGreens', groups: ['1', '2'] },
    ]);
    send(colours(second(1), [...NORTH_GOES, 'red']), second(1));
    expect(phases(second(1))).toEqual([...NORTH_GOES, 'red']);
    expect(faults(second(4))).toEqual([]);
  });

  test('also when they come in two messages', () => {
    const { send, phases } = feedWith();
    send(spatMessage(1, T0, [group(1, 'green', second(30))]));
    send(spatMessage(1, second(1), [group(2, 'green')]), second(1));
    expect(phases(second(1))).toEqual(UNKNOWN);
  });

  test.each([
    ['a turn', eastbound(leadsTo([23, 2])), 'green'],
    ['a permissive green', eastbound(leadsTo([22, 2])), 'permissive-Movement-Allowed'],
    [
      'oncoming traffic',
      lane(
        2,
        [
          [-2, 10],
          [-2, 100],
        ],
        leadsTo([23, 2]),
      ),
      'green',
    ],
    [
      'a road that joins at 30°',
      lane(
        2,
        [
          [-25, -10],
          [-75, -97],
        ],
        leadsTo([21, 2]),
      ),
      'green',
    ],
  ])('%s is no conflict', (_what, other, colour) => {
    const { send, phases } = feedWith(mapMessage(1, [CROSSROADS[0]!, other, ...EXITS]));
    send(colours(T0, ['green', colour]));
    expect(phases()).toEqual(['green', 'green']);
  });

  test.each([
    [['red', 'green'], 'unknown', ['groupSentTwice']],
    [['green', 'red', 'green'], 'unknown', ['groupSentTwice']],
    [['green', 'green'], 'green', []],
  ])('a group sent as %s is %s', (sent, phase, named) => {
    const { send, phases, faults } = feedWith();
    send(spatMessage(1, T0, [...sent.map((colour) => group(1, colour)), group(2, 'red')]));
    expect([phases(), faults()]).toEqual([[phase, 'red'], named]);
  });

  test('a crossing that one message lists twice keeps only the colours that agree', () => {
    const { send, phases } = feedWith();
    const intersections = [['red', 'red'], NORTH_GOES].flatMap(
      (shown) => colours(T0, shown).spat.intersections,
    );
    send({ spat: { intersections } });
    expect(phases()).toEqual(['unknown', 'red']);
  });
});

describe('F2', () => {
  const swapped = (revision: number) =>
    mapMessage(1, [northbound(1, 2, leadsTo([21, 2])), eastbound(leadsTo([22, 1])), ...EXITS], {
      revision,
    });

  /** Group 1's phase after each message, a second apart. */
  const through = ({ send, state }: ReturnType<typeof feedWith>, revisions: number[], from = 0) =>
    revisions.map((revision, index) => {
      const at = second(from + index);
      send(colours(at, NORTH_GOES, { revision }), at);
      return state(at)!.phase;
    });

  test("a SPaT that leaves its MAP's revision is unknown until it comes back", () => {
    const feed = feedWith();
    expect(through(feed, [1, 2, 2, 1, 2, 3])).toEqual(['green', ...UNKNOWN, 'green', ...UNKNOWN]);
    expect(feed.faults(second(5))).toEqual(['revisionMismatch']);
  });

  test('or until the MAP follows, however often that happens', () => {
    const feed = feedWith();
    for (let revision = 2; revision < 8; revision += 1) {
      expect(through(feed, [revision], revision)).toEqual(['unknown']);
      feed.send(
        revision % 2 === 0 ? swapped(revision) : mapMessage(1, CROSSROADS, { revision }),
        second(revision),
      );
      expect(feed.phases(second(revision))).toEqual(NORTH_GOES);
    }
  });

  test.each([1, 2])(
    'states are not read through a later MAP that moves groups, of revision %i',
    (revision) => {
      const feed = feedWith();
      through(feed, [1]);
      feed.send(swapped(revision));
      expect([feed.phases(), feed.faults()]).toEqual([UNKNOWN, ['revisionMismatch']]);
      feed.send(spatMessage(1, second(1), [group(2, 'red')], { revision }), second(1));
      expect(feed.phases(second(1))).toEqual(['unknown', 'red']);
    },
  );

  test('a MAP that only changes a name costs no colour', () => {
    const feed = feedWith();
    through(feed, [1]);
    feed.send(mapMessage(1, CROSSROADS, { name: 'Urzáiz' }));
    expect(feed.phases()).toEqual(NORTH_GOES);
  });

  test('a revision that counts messages is a remark from its third value on', () => {
    const feed = feedWith();
    const counter = Array.from({ length: 300 }, (_, count) => (count + 50) % 128);
    expect(through(feed, counter)).toEqual([...UNKNOWN, ...Array(298).fill('green')]);
    const [{ findings }] = feed.source.pipeline.findings(T0, second(299)) as [any];
    expect(findings).toMatchObject([{ kind: 'revisionCounts', severity: 'remark' }]);
  });

  test('and is compared again as soon as it skips a message', () => {
    expect(through(feedWith(), [5, 6, 7, 8, 8, 8]).slice(3)).toEqual(['green', ...UNKNOWN]);
  });

  describe('a revision that counts changes of states', () => {
    /** Each message is a revision and the second at which its green ends. */
    function phasesFor(messages: number[][]) {
      const { send, state } = feedWith();
      return messages.map(([revision, end], count) => {
        const at = second(count);
        send(spatMessage(1, at, [group(1, 'green', second(end!))], { revision }), at);
        return state(at)!.phase;
      });
    }
    const counting = [5, 6, 7].map((revision) => [revision, 200 + revision]);

    test('may rest with them for 3 minutes', () => {
      const phases = phasesFor([...counting, ...Array(180).fill([7, 207])]);
      expect(phases.slice(2)).toEqual([...Array(180).fill('green'), 'unknown']);
    });

    test('is no counter once they change without it', () => {
      expect(phasesFor([...counting, [7, 208], [7, 208]]).slice(3)).toEqual(UNKNOWN);
    });
  });

  describe('one id at two places', () => {
    const elsewhere = (revision = 1) =>
      mapMessage(1, CROSSROADS, { revision, refPoint: { lat: 422_500_000, long: -87_200_000 } });

    test('stays unknown however rarely one of the MAPs comes', () => {
      const feed = feedWith(mapMessage(1), elsewhere());
      for (let count = 0; count <= 900; count += 10) {
        feed.send(mapMessage(1), second(count));
        expect(through(feed, [1], count)).toEqual(['unknown']);
        expect(feed.faults(second(count))).toContain('sharedId');
      }
    });

    test("clears with a new revision, a minute after the other place's last MAP", () => {
      const feed = feedWith();
      for (let count = 0; count <= 300; count += 10) {
        if (count <= 200) feed.send(elsewhere(), second(count));
        const revision = count < 100 ? 1 : 2;
        feed.send(mapMessage(1, CROSSROADS, { revision }), second(count));
        expect(through(feed, [revision], count)).toEqual([count < 260 ? 'unknown' : 'green']);
      }
    });

    test('stays unknown where each MAP is sent only once', () => {
      expect(through(feedWith(mapMessage(1), elsewhere()), [1], 3600)).toEqual(['unknown']);
    });

    test('is told from a position that the next revision corrects', () => {
      expect(through(feedWith(mapMessage(1), elsewhere(2)), [2])).toEqual(['green']);
    });
  });
});

describe('F3', () => {
  const stuck = (at: number, state: object) => spatMessage(1, at, [state, group(2, 'red')]);

  test('a green is unknown from 10 s after its latest end, also when the hour comes round', () => {
    const { send, state, faults } = feedWith();
    for (let count = 0; count <= 4_000; count += 1) {
      send(stuck(second(count), group(1, 'green', second(5))), second(count));
      expect(state(second(count))!.phase).toBe(count < 15 ? 'green' : 'unknown');
    }
    expect(faults(second(4_000))).toEqual(['frozenGreen']);
    send(stuck(second(4_001), group(1, 'green', second(4_020))), second(4_001));
    expect(state(second(4_001))!.phase).toBe('green');
  });

  test.each([
    ['a red past its end', group(1, 'red', second(-60)), 'red'],
    ['a green just past its latest end', group(1, 'green', second(5), second(-9)), 'green'],
    ['a green whose earliest end rolls on', group(1, 'green', second(5), second(-10)), 'unknown'],
  ])('%s', (_what, sent, phase) => {
    const { send, state } = feedWith();
    send(stuck(T0, sent));
    expect(state(T0)!.phase).toBe(phase);
  });
});

test.each([
  [7, 'unknown'],
  [3.1, 'unknown'],
  [2.9, 'green'],
])('F5: a green that comes %f s late is %s at its latest end', (late, phase) => {
  const { send, phases, faults } = feedWith();
  send(
    spatMessage(1, T0, [group(1, 'green', second(8)), group(2, 'red', second(8))]),
    second(late),
  );
  expect(phases(second(7.9))).toEqual(NORTH_GOES);
  expect(phases(second(8))).toEqual([phase, 'red']);
  expect(faults(second(8)).includes('lateGreen')).toBe(phase === 'unknown');
});
