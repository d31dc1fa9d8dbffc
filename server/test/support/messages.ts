/** MAP and SPaT messages in the ETSI dialect, and plain ones, for tests and benchmarks. */

export const CENTRE = { lat: 42.23, lon: -8.72 };

export const STATES = {
  green: 'protected-Movement-Allowed',
  amber: 'protected-clearance',
  red: 'stop-And-Remain',
  unknown: 'unavailable',
};

export type Metres = readonly [east: number, north: number];

/** `points` run from the stop line outwards, in metres from the centre. */
export function lane(laneID: number, points: readonly Metres[], more: object = {}) {
  const nodes = points.map(([x, y], index) => {
    const [fromX, fromY] = points[index - 1] ?? [0, 0];
    return { delta: { 'node-XY6': { x: (x - fromX) * 100, y: (y - fromY) * 100 } } };
  });
  const laneType = { vehicle: { value: '00', length: 8 } };
  const laneAttributes = { directionalUse: '80', sharedWith: '0000', laneType };
  return { laneID, laneAttributes, nodeList: { nodes }, ...more };
}

/** A lane's connections, each as the lane it leads to, its signal group and its manoeuvre bits. */
export const leadsTo = (
  ...connections: [to: number, signalGroup?: number, maneuver?: string][]
) => ({
  connectsTo: connections.map(([to, signalGroup, maneuver]) => ({
    connectingLane: { lane: to, maneuver },
    signalGroup,
  })),
});

/** A lane driven north to a stop line 10 m south of the centre, `east` metres to the side. */
export const northbound = (id: number, east: number, more: object) =>
  lane(
    id,
    [
      [east, -10],
      [east, -100],
    ],
    more,
  );

/** Lanes 21 to 24 leave to the north, east, south and west. */
export const EXITS = [
  lane(21, [
    [2, 10],
    [2, 100],
  ]),
  lane(22, [
    [10, -2],
    [100, -2],
  ]),
  lane(23, [
    [-2, -10],
    [-2, -100],
  ]),
  lane(24, [
    [-10, 2],
    [-100, 2],
  ]),
];

/** Northbound traffic goes straight under group 1, and eastbound under group 2. */
export const CROSSROADS = [
  northbound(1, 2, leadsTo([21, 1])),
  lane(
    2,
    [
      [-10, -2],
      [-100, -2],
    ],
    leadsTo([22, 2]),
  ),
  ...EXITS,
];

export function mapMessage(
  id: number,
  laneSet: object[] = CROSSROADS,
  more: object = {},
  layerID?: number,
) {
  const refPoint = { lat: Math.round(CENTRE.lat * 1e7), long: Math.round(CENTRE.lon * 1e7) };
  const intersection = { id: { id }, revision: 1, refPoint, laneSet, ...more };
  return { map: { layerID, intersections: [intersection] } };
}

export const mark = (time?: number) =>
  time === undefined ? undefined : Math.floor((time % 3_600_000) / 100);

/** Ends are epoch milliseconds. With one end given, the window has no width. */
export const group = (signalGroup: number, state: string, minEnd?: number, maxEnd = minEnd) => ({
  signalGroup,
  'state-time-speed': [
    {
      eventState: STATES[state as keyof typeof STATES] ?? state,
      timing:
        minEnd === undefined ? undefined : { minEndTime: mark(minEnd), maxEndTime: mark(maxEnd) },
    },
  ],
});

/** `at` is the controller's time; null leaves the message with none. */
export function spatMessage(id: number, at: number | null, states: object[], more: object = {}) {
  const time = at !== null && {
    moy: Math.floor((at - Date.UTC(new Date(at).getUTCFullYear(), 0)) / 60_000),
    timeStamp: at % 60_000,
  };
  return {
    spat: {
      intersections: [{ id: { id }, revision: 1, status: '0000', ...time, states, ...more }],
    },
  };
}

export const plainMessage = (
  crossing: number | string,
  at: number,
  groups: Record<string, string>,
) => ({
  crossing,
  at: new Date(at).toISOString(),
  groups,
});
