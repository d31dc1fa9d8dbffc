import {
  bitString,
  boolean,
  enumerated,
  EXTENSIBLE,
  integer,
  sequence,
  sequenceOf,
} from './asn1.ts';
import {
  DescriptiveName,
  LaneConnectionID,
  LaneID,
  MinuteOfTheYear,
  MsgCount,
  ReferenceID,
  regionalSequence,
  RestrictionClassID,
  SignalGroupID,
} from './commonTypes.ts';

const TimeMark = integer(0, 36_001);
const ZoneLength = integer(0, 10_000);

const MovementPhaseState = enumerated(
  `unavailable dark stop-Then-Proceed stop-And-Remain pre-Movement permissive-Movement-Allowed
  protected-Movement-Allowed permissive-clearance protected-clearance caution-Conflicting-Traffic`,
);

const TimeChangeDetails = sequence({
  'startTime?': TimeMark,
  minEndTime: TimeMark,
  'maxEndTime?': TimeMark,
  'likelyTime?': TimeMark,
  'confidence?': integer(0, 15),
  'nextTime?': TimeMark,
});

const AdvisorySpeed = regionalSequence({
  type: enumerated('none greenwave ecoDrive transit', EXTENSIBLE),
  'speed?': integer(0, 500),
  'confidence?': enumerated(
    'unavailable prec100ms prec10ms prec5ms prec1ms prec0-1ms prec0-05ms prec0-01ms',
  ),
  'distance?': ZoneLength,
  'class?': RestrictionClassID,
});

const MovementEvent = regionalSequence({
  eventState: MovementPhaseState,
  'timing?': TimeChangeDetails,
  'speeds?': sequenceOf(1, 16, AdvisorySpeed),
});

const ConnectionManeuverAssist = regionalSequence({
  connectionID: LaneConnectionID,
  'queueLength?': ZoneLength,
  'availableStorageLength?': ZoneLength,
  'waitOnStop?': boolean,
  'pedBicycleDetect?': boolean,
});

const ManeuverAssistList = sequenceOf(1, 16, ConnectionManeuverAssist);

const MovementState = regionalSequence({
  'movementName?': DescriptiveName,
  signalGroup: SignalGroupID,
  'state-time-speed': sequenceOf(1, 16, MovementEvent),
  'maneuverAssistList?': ManeuverAssistList,
});

const IntersectionState = regionalSequence({
  'name?': DescriptiveName,
  id: ReferenceID,
  revision: MsgCount,
  status: bitString(16),
  'moy?': MinuteOfTheYear,
  'timeStamp?': integer(0, 65_535),
  'enabledLanes?': sequenceOf(1, 16, LaneID),
  states: sequenceOf(1, 255, MovementState),
  'maneuverAssistList?': ManeuverAssistList,
});

export const SPAT = regionalSequence({
  'timeStamp?': MinuteOfTheYear,
  'name?': DescriptiveName,
  intersections: sequenceOf(1, 32, IntersectionState),
});
