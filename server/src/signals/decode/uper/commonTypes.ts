/** Types that SPaT and MAP share. Names and ranges are those of ETSI TS 103 301's DSRC module. */

import {
  EXTENSIBLE,
  ia5String,
  integer,
  openType,
  sequence,
  sequenceOf,
  type Type,
} from './asn1.ts';

export const DescriptiveName = ia5String(1, 63);
export const LaneConnectionID = integer(0, 255);
export const LaneID = integer(0, 255);
export const MinuteOfTheYear = integer(0, 527_040);
export const MsgCount = integer(0, 127);
export const RestrictionClassID = integer(0, 255);
export const SignalGroupID = integer(0, 255);

/** Of an intersection or of a road segment. */
export const ReferenceID = sequence({ 'region?': integer(0, 65_535), id: integer(0, 65_535) });

export const RegionalExtension = sequence({ regionId: integer(0, 255), regExtValue: openType });
export const RegionalExtensions = sequenceOf(1, 4, RegionalExtension);

/** Most sequences end alike: with optional regional extensions, then the extension marker. */
export const regionalSequence = (types: Record<string, Type>) =>
  sequence({ ...types, 'regional?': RegionalExtensions }, EXTENSIBLE);
