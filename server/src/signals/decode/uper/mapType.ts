import {
  bitString,
  choice,
  enumerated,
  EXTENSIBLE,
  ia5String,
  integer,
  sequence,
  sequenceOf,
  type Type,
} from './asn1.ts';
import {
  DescriptiveName,
  LaneConnectionID,
  LaneID,
  MinuteOfTheYear,
  MsgCount,
  ReferenceID,
  RegionalExtension,
  RegionalExtensions,
  regionalSequence,
  RestrictionClassID,
  SignalGroupID,
} from './commonTypes.ts';

const signed = (width: number) => integer(-(2 ** (width - 1)), 2 ** (width - 1) - 1);
const offsetXY = (width: number) => sequence({ x: signed(width), y: signed(width) });

const ApproachID = integer(0, 15);
const AllowedManeuvers = bitString(12);
const Latitude = integer(-900_000_000, 900_000_001);

const LayerType = enumerated(
  `none mixedContent generalMapData intersectionData curveData roadwaySectionData parkingAreaData
  sharedLaneData`,
  EXTENSIBLE,
);

const SpeedLimitType = enumerated(
  `unknown maxSpeedInSchoolZone maxSpeedInSchoolZoneWhenChildrenArePresent
  maxSpeedInConstructionZone vehicleMinSpeed vehicleMaxSpeed vehicleNightMaxSpeed truckMinSpeed
  truckMaxSpeed truckNightMaxSpeed vehiclesWithTrailersMinSpeed vehiclesWithTrailersMaxSpeed
  vehiclesWithTrailersNightMaxSpeed`,
  EXTENSIBLE,
);

const NodeAttributeXY = enumerated(
  `reserved stopLine roundedCapStyleA roundedCapStyleB mergePoint divergePoint downstreamStopLine
  downstreamStartNode closedToTraffic safeIsland curbPresentAtStepOff hydrantPresent`,
  EXTENSIBLE,
);

const SegmentAttributeXY = enumerated(
  `reserved doNotBlock whiteLine mergingLaneLeft mergingLaneRight curbOnLeft curbOnRight
  loadingzoneOnLeft loadingzoneOnRight turnOutPointOnLeft turnOutPointOnRight adjacentParkingOnLeft
  adjacentParkingOnRight adjacentBikeLaneOnLeft adjacentBikeLaneOnRight sharedBikeLane
  bikeBoxInFront transitStopOnLeft transitStopOnRight transitStopInLane sharedWithTrackedVehicle
  safeIsland lowCurbsPresent rumbleStripPresent audibleSignalingPresent adaptiveTimingPresent
  rfSignalRequestPresent partialCurbIntrusion taperToLeft taperToRight taperToCenterLine
  parallelParking headInParking freeParking timeRestrictionsOnParking costToPark
  midBlockCurbPresent unEvenPavementPresent`,
  EXTENSIBLE,
);

const RestrictionAppliesTo = enumerated(
  `none equippedTransit equippedTaxis equippedOther emissionCompliant equippedBicycle
  weightCompliant heightCompliant pedestrians slowMovingPersons wheelchairUsers visualDisabilities
  audioDisabilities otherUnknownDisabilities`,
  EXTENSIBLE,
);

const SpeedLimitList = sequenceOf(
  1,
  9,
  sequence({ type: SpeedLimitType, speed: integer(0, 8191) }),
);

const LaneDataAttribute = choice(
  {
    pathEndPointAngle: integer(-150, 150),
    laneCrownPointCenter: signed(8),
    laneCrownPointLeft: signed(8),
    laneCrownPointRight: signed(8),
    laneAngle: integer(-180, 180),
    speedLimits: SpeedLimitList,
    regional: RegionalExtensions,
  },
  EXTENSIBLE,
);

const NodeAttributeSetXY = regionalSequence({
  'localNode?': sequenceOf(1, 8, NodeAttributeXY),
  'disabled?': sequenceOf(1, 8, SegmentAttributeXY),
  'enabled?': sequenceOf(1, 8, SegmentAttributeXY),
  'data?': sequenceOf(1, 8, LaneDataAttribute),
  'dWidth?': signed(10),
  'dElevation?': signed(10),
});

const DrivenLineOffset = choice({ small: integer(-2047, 2047), large: integer(-32_767, 32_767) });

const ComputedLane = regionalSequence({
  referenceLaneId: LaneID,
  offsetXaxis: DrivenLineOffset,
  offsetYaxis: DrivenLineOffset,
  'rotateXY?': integer(0, 28_800),
  'scaleXaxis?': signed(12),
  'scaleYaxis?': signed(12),
});

const LaneTypeAttributes = choice(
  {
    vehicle: bitString(8, EXTENSIBLE),
    crosswalk: bitString(16),
    bikeLane: bitString(16),
    sidewalk: bitString(16),
    median: bitString(16),
    striping: bitString(16),
    trackedVehicle: bitString(16),
    parking: bitString(16),
  },
  EXTENSIBLE,
);

const LaneAttributes = sequence({
  directionalUse: bitString(2),
  sharedWith: bitString(10),
  laneType: LaneTypeAttributes,
  'regional?': RegionalExtension,
});

const Connection = sequence({
  connectingLane: sequence({ lane: LaneID, 'maneuver?': AllowedManeuvers }),
  'remoteIntersection?': ReferenceID,
  'signalGroup?': SignalGroupID,
  'userClass?': RestrictionClassID,
  'connectionID?': LaneConnectionID,
});

const SignalControlZone = sequence({ zone: RegionalExtension }, EXTENSIBLE);

const DataParameters = sequence(
  {
    'processMethod?': ia5String(1, 255),
    'processAgency?': ia5String(1, 255),
    'lastCheckedDate?': ia5String(1, 255),
    'geoidUsed?': ia5String(1, 255),
  },
  EXTENSIBLE,
);

const RestrictionUserType = choice(
  { basicType: RestrictionAppliesTo, regional: RegionalExtensions },
  EXTENSIBLE,
);

const RestrictionClassAssignment = sequence({
  id: RestrictionClassID,
  users: sequenceOf(1, 16, RestrictionUserType),
});

function mapData(Longitude: Type) {
  const NodeOffsetPointXY = choice({
    'node-XY1': offsetXY(10),
    'node-XY2': offsetXY(11),
    'node-XY3': offsetXY(12),
    'node-XY4': offsetXY(13),
    'node-XY5': offsetXY(14),
    'node-XY6': offsetXY(16),
    'node-LatLon': sequence({ lon: Longitude, lat: Latitude }),
    regional: RegionalExtension,
  });

  const NodeXY = sequence(
    { delta: NodeOffsetPointXY, 'attributes?': NodeAttributeSetXY },
    EXTENSIBLE,
  );

  const GenericLane = regionalSequence({
    laneID: LaneID,
    'name?': DescriptiveName,
    'ingressApproach?': ApproachID,
    'egressApproach?': ApproachID,
    laneAttributes: LaneAttributes,
    'maneuvers?': AllowedManeuvers,
    nodeList: choice({ nodes: sequenceOf(2, 63, NodeXY), computed: ComputedLane }, EXTENSIBLE),
    'connectsTo?': sequenceOf(1, 16, Connection),
    'overlays?': sequenceOf(1, 5, LaneID),
  });

  const Position3D = regionalSequence({
    lat: Latitude,
    long: Longitude,
    'elevation?': integer(-4096, 61_439),
  });

  const siteFields = {
    'name?': DescriptiveName,
    id: ReferenceID,
    revision: MsgCount,
    refPoint: Position3D,
    'laneWidth?': integer(0, 32_767),
    'speedLimits?': SpeedLimitList,
  };

  const IntersectionGeometry = regionalSequence({
    ...siteFields,
    laneSet: sequenceOf(1, 255, GenericLane),
    'preemptPriorityData?': sequenceOf(1, 32, SignalControlZone),
  });

  const RoadSegment = regionalSequence({
    ...siteFields,
    roadLaneSet: sequenceOf(1, 255, GenericLane),
  });

  return regionalSequence({
    'timeStamp?': MinuteOfTheYear,
    msgIssueRevision: MsgCount,
    'layerType?': LayerType,
    'layerID?': integer(0, 100),
    'intersections?': sequenceOf(1, 32, IntersectionGeometry),
    'roadSegments?': sequenceOf(1, 32, RoadSegment),
    'dataParameters?': DataParameters,
    'restrictionList?': sequenceOf(1, 254, RestrictionClassAssignment),
  });
}

// The two standards differ in one thing: longitude is counted from bounds one unit apart.
export const EtsiMapData = mapData(integer(-1_800_000_000, 1_800_000_001));
export const J2735MapData = mapData(integer(-1_799_999_999, 1_800_000_001));
