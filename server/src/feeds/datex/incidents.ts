import { INCIDENT_PUBLISHERS, type Bounds } from '@tla/city';
import { instantSchema, type Alert, type AlertKind, type Credit } from '@tla/core';
import { z } from 'zod';
import { firstOfEach, rowReader, toInstant, type Reading } from '../../input/reading.ts';
import type { Body } from '../download.ts';
import { label, locationSchema, mayBeInside, placeInside } from './location.ts';
import { scanPublication, type Elements, type SituationRecord } from './publication.ts';
import { presentSpan } from './validity.ts';

type Severity = Alert['severity'];

export interface Incidents {
  alerts: Alert[];
  /** Absent when the publication does not say whose it is. */
  credit?: Credit;
}

const KIND_BY_CAUSE = new Map<string | undefined, AlertKind>([
  ['roadMaintenance', 'works'],
  ['constructionWork', 'works'],
  ['accident', 'accident'],
  ['abnormalTraffic', 'jam'],
]);
const KIND_BY_TYPE = new Map<string | undefined, AlertKind>([
  ['MaintenanceWorks', 'works'],
  ['ConstructionWorks', 'works'],
  ['Accident', 'accident'],
]);
const CLOSURES = ['roadClosed', 'carriagewayClosures'];
const LANE_CLOSURES = ['laneClosures', 'doNotUseSpecifiedLanesOrCarriageways'];

const SEVERITIES = new Map<string | undefined, Severity>([
  ['lowest', 'low'],
  ['low', 'low'],
  ['medium', 'med'],
  ['high', 'high'],
  ['highest', 'high'],
]);
/** Most records give no severity. */
const USUAL_SEVERITY: Record<AlertKind, Severity> = {
  closure: 'med',
  accident: 'high',
  jam: 'med',
  works: 'low',
};
const WORST_FIRST: Severity[] = ['high', 'med', 'low'];

const timeSchema = instantSchema.transform(Date.parse);

const recordSchema = locationSchema.extend({
  id: z.string().min(1).max(200),
  type: label,
  situationId: label,
  informationStatus: label,
  overallSeverity: label,
  severity: label,
  validityStatus: label,
  overallStartTime: timeSchema,
  overallEndTime: timeSchema.optional(),
  periods: z.custom<Elements>(),
  causeType: label,
  roadOrCarriagewayOrLaneManagementType: label,
  abnormalTrafficType: label,
  vehicleObstructionType: label,
  roadName: label,
  roadNumber: label,
  comment: label,
});

type Incident = z.infer<typeof recordSchema>;

const flatten = ({ fields, situation, ...rest }: SituationRecord) => ({
  ...Object.fromEntries(situation),
  ...Object.fromEntries(fields),
  ...rest,
});

const alertId = ({ id }: { id?: string }) => `datex-${id}`;

const takesMeasure = (incident: Incident, measures: string[]) =>
  measures.includes(incident.roadOrCarriagewayOrLaneManagementType ?? '');

/** Most publishers say what happened in the record's type, and Spain's DGT in its cause. */
function kindOf(incident: Incident): AlertKind | undefined {
  if (takesMeasure(incident, CLOSURES)) return 'closure';
  const kind = KIND_BY_TYPE.get(incident.type) ?? KIND_BY_CAUSE.get(incident.causeType);
  if (kind) return kind;
  if (incident.vehicleObstructionType === 'vehicleOnFire') return 'accident';
  if (takesMeasure(incident, LANE_CLOSURES)) return 'closure';
  return incident.type === 'AbnormalTraffic' || incident.abnormalTrafficType ? 'jam' : undefined;
}

function timeInForce(incident: Incident, now: number) {
  const { informationStatus = 'real', validityStatus, periods } = incident;
  if (informationStatus !== 'real' || validityStatus === 'suspended') return undefined;
  const overall = { start: incident.overallStartTime, end: incident.overallEndTime ?? Infinity };
  return presentSpan(overall, periods, now);
}

function toAlert(incident: Incident, bounds: Bounds, now: number): Alert | undefined {
  const placing = placeInside(incident, bounds);
  const kind = kindOf(incident);
  if (!placing || !kind) return undefined;
  const inForce = timeInForce(incident, now);
  if (!inForce) return undefined;
  return {
    id: alertId(incident),
    kind,
    source: 'incidents',
    ...placing,
    street: incident.roadName ?? incident.roadNumber ?? '',
    description: incident.comment ?? placing.description,
    severity:
      SEVERITIES.get(incident.severity) ??
      SEVERITIES.get(incident.overallSeverity) ??
      (takesMeasure(incident, CLOSURES) ? 'high' : USUAL_SEVERITY[kind]),
    startsAt: toInstant(inForce.start),
    endsAt: inForce.end === Infinity ? null : toInstant(inForce.end),
  };
}

/** One roadworks is often several records at one place: a lane, a speed limit, a width. */
function worstOfEach(found: { situationId?: string; alert: Alert }[]) {
  const rank = ({ alert }: { alert: Alert }) => WORST_FIRST.indexOf(alert.severity);
  return firstOfEach(
    found.toSorted((a, b) => rank(a) - rank(b)),
    ({ situationId, alert }) => [situationId ?? alert.id, alert.kind, alert.lat, alert.lon].join(),
  ).map(({ alert }) => alert);
}

function creditFor(identifier: string | undefined) {
  const name = label.parse(identifier);
  return name === undefined ? undefined : (INCIDENT_PUBLISHERS.get(name) ?? { name });
}

/**
 * Reads the incidents in force inside `bounds` from DATEX II version 3. One unreadable record
 * there may be a closed road, so it is a fault, and its alert from the `last` copy stays.
 */
export async function readIncidents(
  body: Body,
  bounds: Bounds,
  now: number,
  last: readonly Alert[] = [],
): Promise<Reading<Incidents>> {
  const records = rowReader(recordSchema, 'record');
  const found: Parameters<typeof worstOfEach>[0] = [];
  const unreadable: SituationRecord[] = [];
  let firstSource: string | undefined;
  const header = await scanPublication(body, (record) => {
    firstSource ??= record.fields.get('sourceIdentification');
    const incident = records.read(flatten(record));
    if (!incident) return void unreadable.push(record);
    const alert = toAlert(incident, bounds, now);
    if (alert) found.push({ situationId: incident.situationId, alert });
  });
  const updatedAt = timeSchema.safeParse(header.get('publicationTime')).data;
  if (updatedAt === undefined) {
    throw new Error('it is not DATEX II version 3: no payload with a publicationTime');
  }

  const skipped = records.finish();
  const lastAlertOf = (record: SituationRecord) => last.find(({ id }) => id === alertId(record));
  // A record with no place is probably elsewhere, but not surely enough to say "no incidents".
  const doubtful = unreadable.findIndex(
    (record) =>
      lastAlertOf(record) ??
      (record.points.length === 0 ? found.length === 0 : mayBeInside(record.points, bounds)),
  );
  const alerts = [...worstOfEach(found), ...unreadable.flatMap((each) => lastAlertOf(each) ?? [])];
  return {
    content: {
      alerts: firstOfEach(alerts, ({ id }) => id),
      credit: creditFor(header.get('nationalIdentifier') ?? firstSource),
    },
    updatedAt,
    skipped,
    ...(doubtful >= 0 && {
      fault: `a record that may be in the city cannot be read (${skipped[doubtful]})`,
      patched: unreadable.every(({ id }) => id),
    }),
  };
}
