/** Rewrites an ETSI message in the other dialects, from the standard's own tables. */

const STATUS = [
  'manualControlIsEnabled',
  'stopTimeIsActivated',
  'failureFlash',
  'preemptIsActive',
  'signalPriorityIsActive',
  'fixedTimeOperation',
  'trafficDependentOperation',
  'standbyOperation',
  'failureMode',
  'off',
  'recentMAPmessageUpdate',
  'recentChangeInMAPassignedLanesIDsUsed',
  'noValidMAPisAvailableAtThisTime',
  'noValidSPATisAvailableAtThisTime',
];
const MANEUVERS = ['Straight', 'Left', 'Right', 'UTurn'].map((turn) => `maneuver${turn}Allowed`);
const VEHICLE = [
  'isVehicleRevocableLane',
  'isVehicleFlyOverLane',
  'hovLaneUseOnly',
  'restrictedToBusUse',
  'restrictedToTaxiUse',
  'restrictedFromPublicUse',
];

export const EVENT_STATES = [
  'unavailable',
  'dark',
  'stop-Then-Proceed',
  'stop-And-Remain',
  'pre-Movement',
  'permissive-Movement-Allowed',
  'protected-Movement-Allowed',
  'permissive-clearance',
  'protected-clearance',
  'caution-Conflicting-Traffic',
];

function flags(names: string[], hex: string) {
  const bits = parseInt(hex.padEnd(4, '0'), 16).toString(2).padStart(16, '0');
  return Object.fromEntries(names.map((name, index) => [name, bits[index] === '1']));
}

function vanetzaValue(key: string, value: any) {
  if (value === undefined) return value;
  if (key === 'eventState') return EVENT_STATES.indexOf(value);
  if (key === 'type') return value === 'vehicleMaxSpeed' ? 5 : 0;
  if (key === 'status') return flags(STATUS, value);
  if (key === 'maneuver' || key === 'maneuvers') return flags(MANEUVERS, value);
  if (key === 'vehicle') return flags(VEHICLE, value.value);
  return ['lat', 'long', 'lon'].includes(key) ? value / 1e7 : value;
}

const namedValue = ({ spat, map }: any) => ({
  messageId: spat ? 19 : 18,
  value: spat ? { SPAT: spat } : { MapData: map },
});

export const DIALECTS = {
  etsi: (message: any) => message,
  j2735: ({ spat, map }: any) => ({ messageId: spat ? 19 : 18, value: spat ?? map }),
  namedValue,
  ode: (message: any) => ({
    metadata: { schemaVersion: 9 },
    payload: { data: namedValue(message) },
  }),
  vanetza: (message: any) => ({
    rssi: 40,
    fields: JSON.parse(JSON.stringify(message, vanetzaValue)),
  }),
};
