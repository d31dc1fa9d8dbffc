import type { Movement, Phase, Place, Point, ReservedApproach } from '@tla/core';

/** What every dialect is decoded to. Each message is about one crossing. */
export type SignalMessage = SpatMessage | MapMessage;

/** `disturbed`: the colours hold but the timing may not. `down`: neither can be used. */
export type Condition = 'normal' | 'disturbed' | 'down';

export interface Arrival {
  /** On the server's clock. */
  receivedAt: number;
  /** When a recording received it, which is the clock that its own times are judged by. */
  recordedAt?: number;
  /** The broker kept it from some time before we subscribed. */
  retained?: boolean;
  /** An earlier run saved it. */
  restored?: boolean;
}

export interface MessageTime {
  /** Epoch milliseconds on the controller's clock, or the arrival where it gives none. */
  at: number;
  /** The milliseconds in the minute, without which the message's age cannot be told. */
  millisecond: number | null;
  /** Both the minute and the millisecond are given. */
  dated: boolean;
}

export interface GroupId {
  signalGroup: number;
  /** Where the feed names the group in words. `signalGroup` is then made from them. */
  groupName?: string;
}

export const nameOfGroup = ({ signalGroup, groupName }: GroupId) =>
  groupName ?? String(signalGroup);

/** What was amiss in the way that a group was sent. */
export type Oddity = 'groupSentTwice' | 'unreadableState' | 'eventsOutOfOrder' | 'noEventInForce';

/** One signal group in one SPaT message. Times are epoch milliseconds. */
export interface GroupReading extends GroupId {
  phase: Phase;
  /** A green that claims that no other traffic crosses its path. */
  protectedGreen?: boolean;
  /** Flashing amber. `phase` is then unknown. */
  giveWay: boolean;
  /** The lamps are off. `phase` is then unknown. */
  dark?: boolean;
  /** Red with amber: `phase` is red, and green starts when this state ends. */
  preGreen: boolean;
  /** A plain red whose ends already take in the red with amber that follows it. */
  timedToGreen?: boolean;
  /** Each is null when absent, unknown or out of range. `minEnd` can exceed `maxEnd`. */
  minEnd: number | null;
  maxEnd: number | null;
  likelyEnd: number | null;
  /** The chance that the feed itself gives `likelyEnd`. */
  likelyConfidence?: number;
  oddity?: Oddity;
}

/** Its times are still on the controller's clock. */
export interface SpatMessage extends MessageTime {
  kind: 'spat';
  crossingId: string;
  /** That of the MAP which its groups belong to, unless the controller counts messages with it. */
  revision?: number;
  condition: Condition;
  /** One for each group that it lists. */
  readings: GroupReading[];
  /** Groups that have a fixed meaning without being listed. */
  impliedReadings: readonly GroupReading[];
  /** If not, a group that is left out is taken to be unchanged. */
  listsAllGroups: boolean;
  /** The revocable lanes that are open now. */
  enabledLanes: readonly number[];
}

/** A lane's nodes in metres from the crossing's centre, from the stop line outwards. */
export type Shape = Point[];

/** A lane given as another one, moved, turned clockwise and stretched about its first node. */
export interface ComputedShape {
  referenceLaneId: number;
  offset: Point;
  turnDeg: number;
  scale: Point;
}

/** Absent where anyone may drive, and empty where none of our vehicles may. */
export type ReservedFor = ReservedApproach['vehicles'] | undefined;

export interface Connection {
  /** Null where the lane that it leads to belongs to another crossing. */
  toLaneId: number | null;
  signalGroup: number | undefined;
  reservedFor: ReservedFor;
  movements: Movement[];
}

export interface Lane {
  id: number;
  forVehicles: boolean;
  reservedFor: ReservedFor;
  /** Open only while the SPaT lists it in `enabledLanes`. */
  revocable: boolean;
  shape: Shape | ComputedShape;
  limitKmh: number | undefined;
  movements: Movement[];
  connections: Connection[];
}

/** One intersection's MAP, or one layer of it. */
export interface MapPart {
  name: string | undefined;
  revision: number | undefined;
  centre: Place;
  limitKmh: number | undefined;
  lanes: Lane[];
}

export interface MapMessage {
  kind: 'map';
  crossingId: string;
  layer: number;
  part: MapPart;
  /** JSON that decodes to this message again. It tells a repeat, and is what a restart reads. */
  json: string;
}

export const unknownReading = ({ signalGroup, groupName }: GroupId): GroupReading => ({
  signalGroup,
  groupName,
  phase: 'unknown',
  giveWay: false,
  preGreen: false,
  minEnd: null,
  maxEnd: null,
  likelyEnd: null,
});
