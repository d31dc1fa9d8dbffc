/** What each standard puts round a SPaT or MAP body, and the bodies by their `messageId`. */

import { EXTENSIBLE, integer, openType, sequence } from './asn1.ts';
import { EtsiMapData, J2735MapData } from './mapType.ts';
import { SPAT } from './spatType.ts';

const ItsPduHeader = sequence({
  protocolVersion: integer(0, 255),
  messageId: integer(0, 255),
  stationId: integer(0, 4_294_967_295),
});

export const ETSI_MESSAGES = new Map([
  [4, sequence({ header: ItsPduHeader, spat: SPAT })],
  [5, sequence({ header: ItsPduHeader, map: EtsiMapData })],
]);

export const MessageFrame = sequence(
  { messageId: integer(0, 32_767), value: openType },
  EXTENSIBLE,
);

export const J2735_VALUES = new Map([
  [18, J2735MapData],
  [19, SPAT],
]);
