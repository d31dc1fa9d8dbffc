import { crossingSchema, movePlace, planeAt } from '@tla/core';
import { describe, expect, test } from 'vitest';
import { MAX_CROSSINGS } from '../../src/limits.ts';
import { PipelineSource } from '../../src/signals/source.ts';
import { DIALECTS } from '../support/dialects.ts';
import { feedWith, T0 } from '../support/feed.ts';
import {
  CENTRE,
  CROSSROADS,
  EXITS,
  group,
  lane,
  leadsTo,
  mapMessage,
  northbound,
  spatMessage,
} from '../support/messages.ts';

const approachesOf = (lanes: object[], more = {}) =>
  feedWith(mapMessage(1, [...lanes, ...EXITS], more)).approaches();
const ids = (approaches: any[]) => approaches.map(({ id }) => id);
const inMetres = (approach: any) =>
  approach.path.map(([lat, lon]: any) =>
    Object.values(planeAt(CENTRE).toPoint({ lat, lon })).map((m) => Math.round(m) + 0),
  );
const ofType = (laneType: object) => ({ laneAttributes: { laneType } });
const limit = (speed: number, type = 'vehicleMaxSpeed') => ({ speedLimits: [{ type, speed }] });

describe.each(Object.entries(DIALECTS))('in the %s dialect', (_name, speak) => {
  test('a MAP becomes a crossing, with lanes driven from their last node to their first', () => {
    const { source, approaches } = feedWith(
      speak(mapMessage(648, CROSSROADS, { name: 'Praza de América', ...limit(694) })),
    );
    const [crossing] = source.crossings.read().items;
    expect(crossingSchema.parse(crossing)).toMatchObject({
      id: 'c648',
      name: 'Praza de América',
      ...CENTRE,
      centralized: true,
    });
    expect(approaches()).toMatchObject([
      {
        id: 'c648-a1001',
        crossingId: 'c648',
        bearingDeg: 0,
        speedLimitKmh: 50,
        movements: ['straight'],
      },
      { id: 'c648-a2002', bearingDeg: 90 },
    ]);
    const [first] = approaches();
    expect(inMetres(first)).toEqual([
      [2, -100],
      [2, -10],
    ]);
    expect(first!.path!.at(-1)).toEqual([first!.stopLineLat, first!.stopLineLon]);
  });

  test('an absolute node is where it says, and the next counts from it', () => {
    const { lat, lon } = movePlace(CENTRE, 180, 20);
    const nodes = [
      { delta: { 'node-LatLon': { lat: Math.round(lat * 1e7), lon: Math.round(lon * 1e7) } } },
      { delta: { 'node-XY4': { x: 0, y: -3000 } } },
    ];
    const lanes = [northbound(1, 0, { nodeList: { nodes }, ...leadsTo([21, 1]) })];
    expect(inMetres(feedWith(speak(mapMessage(1, lanes))).approaches()[0])).toEqual([
      [0, -50],
      [0, -20],
    ]);
  });

  test('manoeuvre bits win over geometry', () => {
    const lanes = [northbound(1, 2, leadsTo([21, 1, '5000'], [21, 2, '2400'])), ...EXITS];
    const approaches = feedWith(speak(mapMessage(1, lanes))).approaches();
    expect(approaches.map(({ movements }) => movements)).toEqual([['left', 'uTurn'], ['right']]);
  });
});

test('the region is part of the id', () => {
  expect(ids(approachesOf([CROSSROADS[0]!], { id: { region: 49, id: 648 } }))).toEqual([
    'c49-648-a1001',
  ]);
});

test('turns are worked out from the two lanes', () => {
  const approaches = approachesOf([northbound(1, 2, leadsTo([21, 1], [22, 2], [23, 3], [24, 4]))]);
  expect(approaches.flatMap(({ movements }) => movements)).toEqual([
    'straight',
    'right',
    'uTurn',
    'left',
  ]);
});

test("a lane of another crossing says nothing about the turn; the lane's own bits do", () => {
  const connectsTo = [
    { connectingLane: { lane: 24 }, remoteIntersection: { id: 2 }, signalGroup: 1 },
  ];
  expect(approachesOf([northbound(1, 2, { connectsTo })])[0]!.movements).toBeUndefined();
  expect(approachesOf([northbound(1, 2, { connectsTo, maneuvers: '8000' })])[0]!.movements).toEqual(
    ['straight'],
  );
});

test('there is one approach for each road and group', () => {
  const southbound = lane(
    4,
    [
      [-2, 10],
      [-2, 100],
    ],
    leadsTo([23, 1]),
  );
  const approaches = approachesOf([
    northbound(1, 2, leadsTo([24, 2])),
    northbound(2, 5, leadsTo([21, 1])),
    northbound(3, 8, leadsTo([21, 1], [22, 1])),
    southbound,
  ]);
  expect(approaches.map(({ id, bearingDeg, movements }) => [id, bearingDeg, movements])).toEqual([
    ['c1-a2001', 0, ['straight', 'right']],
    ['c1-a4001', 180, ['straight']],
    ['c1-a1002', 0, ['left']],
  ]);
});

test("a short turning bay's path goes on along its road", () => {
  const bay = lane(
    1,
    [
      [2, -10],
      [2, -30],
      [5, -33],
    ],
    leadsTo([24, 2]),
  );
  const approaches = approachesOf([bay, northbound(2, 5, leadsTo([21, 1]))]);
  expect(inMetres(approaches[1])).toEqual([
    [5, -100],
    [5, -33],
    [2, -30],
    [2, -10],
  ]);
});

test('connections decide what is an approach, whatever the flags say', () => {
  const swapped = { laneAttributes: { directionalUse: '40', laneType: { vehicle: '00' } } };
  const approaches = approachesOf([
    northbound(1, 2, { ...leadsTo([21, 1]), ...swapped }),
    northbound(2, 5, leadsTo([22])),
    northbound(3, 8, { ...leadsTo([21, 3]), ...ofType({ bikeLane: '0000' }) }),
    northbound(4, 11, { ...leadsTo([21, 4]), ...ofType({ crosswalk: '0000' }) }),
  ]);
  expect(ids(approaches)).toEqual(['c1-a1001']);
});

test('a crossing whose lanes have no length is listed as having no data', () => {
  const { source } = feedWith(
    mapMessage(1, [
      lane(
        1,
        [
          [2, -10],
          [2, -10],
        ],
        leadsTo([21, 1]),
      ),
    ]),
  );
  expect(source.crossings.read().items).toMatchObject([
    { id: 'c1', name: '', centralized: false, approaches: [] },
  ]);
});

test('a node marked as the stop line ends the path', () => {
  const marked: any = lane(
    1,
    [
      [2, -4],
      [2, -15],
      [2, -100],
    ],
    leadsTo([21, 1]),
  );
  marked.nodeList.nodes[1].attributes = { localNode: ['stopLine'] };
  expect(inMetres(approachesOf([marked])[0])).toEqual([
    [2, -100],
    [2, -15],
  ]);
});

test.each([
  ['none given', {}, 30],
  ['unknown', limit(8191), 30],
  ['only for lorries', limit(972, 'truckMaxSpeed'), 30],
  ['in the wrong unit', limit(50), 30],
  ['given', limit(556), 40],
])('a speed limit that is %s', (_how, given, kmh) => {
  expect(approachesOf([CROSSROADS[0]!], given)[0]!.speedLimitKmh).toBe(kmh);
});

test("a lane's own limit wins over the crossing's", () => {
  const slow: any = northbound(1, 2, leadsTo([21, 1]));
  slow.nodeList.nodes[0].attributes = { data: [{ laneAngle: 3 }, limit(278)] };
  expect(approachesOf([slow], limit(694))[0]!.speedLimitKmh).toBe(20);
});

describe('a computed lane', () => {
  const computed = (id: number, referenceLaneId: number, more = {}) =>
    lane(id, [], {
      nodeList: {
        computed: {
          referenceLaneId,
          offsetXaxis: { small: 300 },
          offsetYaxis: { large: -100 },
          ...more,
        },
      },
      ...leadsTo([21, id]),
    });
  const reference = northbound(1, 2, {});

  test('is its reference moved, even if that comes later or is computed too', () => {
    const approaches = approachesOf([computed(3, 2), computed(2, 1), reference]);
    expect(approaches.map(inMetres)).toEqual([
      [
        [5, -101],
        [5, -11],
      ],
      [
        [8, -102],
        [8, -12],
      ],
    ]);
  });

  test('is stretched and turned clockwise about its first node', () => {
    const [approach] = approachesOf([
      reference,
      computed(2, 1, { rotateXY: 7200, scaleYaxis: -1000 }),
    ]);
    expect(inMetres(approach)).toEqual([
      [-40, -11],
      [5, -11],
    ]);
  });

  test('is left out when its reference is missing or goes in a circle', () => {
    expect(approachesOf([computed(2, 99), computed(3, 4), computed(4, 3)])).toEqual([]);
  });
});

describe('layers and revisions', () => {
  const [north, east] = CROSSROADS as [object, object];

  test('layers add up in any order, and a turn may lead into another layer', () => {
    const { approaches } = feedWith(
      mapMessage(1, [east, ...EXITS], {}, 22),
      mapMessage(1, [north], {}, 21),
    );
    expect(approaches()).toMatchObject([
      { id: 'c1-a1001', movements: ['straight'] },
      { id: 'c1-a2002' },
    ]);
  });

  test('a new revision drops the layers of the old one, even when its number wraps', () => {
    const { send, approaches } = feedWith(
      mapMessage(1, [north], { revision: 127 }, 21),
      mapMessage(1, [east], { revision: 127 }, 22),
    );
    send(mapMessage(1, [north], { revision: 0 }, 21));
    expect(ids(approaches())).toEqual(['c1-a1001']);
  });

  test('a lane that changes group changes id', () => {
    const { send, approaches } = feedWith(mapMessage(1, [north]));
    send(mapMessage(1, [northbound(1, 2, leadsTo([21, 2]))], { revision: 2 }));
    expect(ids(approaches())).toEqual(['c1-a1002']);
  });

  test('a repeated or broken MAP changes nothing', () => {
    const { send, source } = feedWith();
    const before = source.crossings.read();
    expect(send(mapMessage(1), T0 + 1000)).toEqual([]);
    expect(send(mapMessage(1, CROSSROADS, { refPoint: { lat: 900000001, long: 0 } }))).toEqual([
      'malformed',
    ]);
    expect(
      send(
        mapMessage(1, [
          lane(1, [
            [0, 0],
            [9e5, 0],
          ]),
        ]),
      ),
    ).toEqual(['malformed']);
    expect(source.crossings.read()).toEqual(before);
    expect(source.crossings.read().items).toBe(before.items);
  });

  test('a SPaT that came before its MAP counts', () => {
    const { send, state } = feedWith(mapMessage(2));
    send(spatMessage(1, T0, [group(1, 'red')]));
    expect(state(T0)).toBeUndefined();
    send(mapMessage(1));
    expect(state(T0)!.phase).toBe('red');
  });
});

test('crossings past the limit are refused, and stray ids do not crowd out a mapped one', () => {
  const { send, state } = feedWith();
  for (let id = 2; id <= MAX_CROSSINGS; id += 1) send(mapMessage(id, []));
  expect(send(mapMessage(60_000))).toEqual(['pastLimit']);
  for (let id = 0; id < MAX_CROSSINGS; id += 1) send(spatMessage(10_000 + id, T0, []));
  expect(send(spatMessage(60_000, T0, []))).toEqual(['pastLimit']);
  send(spatMessage(1, T0, [group(1, 'red')]));
  expect(state(T0)!.phase).toBe('red');
});

test.each([
  ['in the middle of a covered crossing', 0, 0, false],
  ['on its far side', 0, 20, false],
  ['10 m before its stop line', 180, 20, false],
  ['20 m before its stop line', 180, 30, true],
  ['35 m before its stop line', 180, 45, true],
  ['50 m past its stop line', 0, 40, true],
])('an uncovered light %s', (_where, bearing, metres, listed) => {
  const light = {
    id: 'u',
    name: '',
    ...movePlace(CENTRE, bearing, metres),
    centralized: false,
    approaches: [],
  };
  const source = new PipelineSource('live', [light]);
  expect(ids(source.crossings.read().items)).toEqual(['u']);
  source.take(mapMessage(1), { receivedAt: T0 });
  expect(ids(source.crossings.read().items)).toEqual(listed ? ['c1', 'u'] : ['c1']);
});
