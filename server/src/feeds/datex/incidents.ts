import { instantSchema, type Alert, type AlertKind, type Place } from '@tla/core';
import type { Bounds } from '@tla/city';
import { z } from 'zod';
import type { Body } from '../download.ts';
import { latitudeSchema, longitudeSchema } from '../../input/geoJson.ts';
import { figure, firstOfEach, rowReader, toInstant, type Reading } from '../../input/reading.ts';
import { scanPublication, type SituationRecord } from './publication.ts';

type Severity = Alert['severity'];

const KINDS = new Map<string | undefined, AlertKind>([
  ['roadMaintenance', 'works'],
  ['constructionWork', 'works'],
  ['accident', 'accident'],
  ['abnormalTraffic', 'jam'],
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
const label = z
  .string()
  .transform((text) => text.slice(0, 200))
  .optional();

const recordSchema = z.object({
  id: z.string().min(1).max(200),
  situationId: label,
  informationStatus: label,
  overallSeverity: label,
  severity: label,
  validityStatus: label,
  overallStartTime: timeSchema,
  overallEndTime: timeSchema.optional(),
  causeType: label,
  roadOrCarriagewayOrLaneManagementType: label,
  abnormalTrafficType: label,
  vehicleObstructionType: label,
  roadName: label,
  roadNumber: label,
  points: z
    .array(
      z.object({
        role: label,
        latitude: figure(latitudeSchema),
        longitude: figure(longitudeSchema),
        kilometerPoint: label,
        municipality: label,
      }),
    )
    .min(1, 'no coordinates'),
});

type Incident = z.infer<typeof recordSchema>;

const flatten = ({ fields, situation, points, ...ids }: SituationRecord) => ({
  ...Object.fromEntries(situation),
  ...Object.fromEntries(fields),
  ...ids,
  points: points.map(({ role, fields: point }) => ({ ...Object.fromEntries(point), role })),
});

const takesMeasure = (incident: Incident, measures: string[]) =>
  measures.includes(incident.roadOrCarriagewayOrLaneManagementType ?? '');

/** The record's own type says what was done about it. What happened is in its cause. */
function kindOf(incident: Incident): AlertKind | undefined {
  if (takesMeasure(incident, CLOSURES)) return 'closure';
  const kind = KINDS.get(incident.causeType);
  if (kind) return kind;
  if (incident.vehicleObstructionType === 'vehicleOnFire') return 'accident';
  if (takesMeasure(incident, LANE_CLOSURES)) return 'closure';
  return incident.abnormalTrafficType ? 'jam' : undefined;
}

const isInForce = (incident: Incident, now: number) =>
  (incident.informationStatus ?? 'real') === 'real' &&
  incident.validityStatus !== 'suspended' &&
  incident.overallStartTime <= now &&
  (incident.overallEndTime ?? Infinity) > now;

const isInside = ({ lat, lon }: Place, { south, west, north, east }: Bounds) =>
  lat >= south && lat <= north && lon >= west && lon <= east;

function toAlert(incident: Incident, bounds: Bounds): Alert | undefined {
  // Traffic meets a stretch at `from`, which the file gives last.
  const point = incident.points
    .toSorted((a, b) => Number(b.role === 'from') - Number(a.role === 'from'))
    .find(({ latitude, longitude }) => isInside({ lat: latitude, lon: longitude }, bounds));
  const kind = kindOf(incident);
  if (!point || !kind) return undefined;
  const { latitude, longitude, kilometerPoint, municipality } = point;
  const { overallEndTime } = incident;
  return {
    id: `datex-${incident.id}`,
    kind,
    lat: latitude,
    lon: longitude,
    street: incident.roadName ?? incident.roadNumber ?? '',
    description: [kilometerPoint && `km ${kilometerPoint}`, municipality]
      .filter(Boolean)
      .join(', '),
    severity:
      SEVERITIES.get(incident.severity) ??
      SEVERITIES.get(incident.overallSeverity) ??
      (takesMeasure(incident, CLOSURES) ? 'high' : USUAL_SEVERITY[kind]),
    startsAt: toInstant(incident.overallStartTime),
    endsAt: overallEndTime === undefined ? null : toInstant(overallEndTime),
  };
}

/** Reads the incidents in force inside `bounds` from DATEX II version 3. */
export async function readIncidents(
  body: Body,
  bounds: Bounds,
  now: number,
): Promise<Reading<Alert[]>> {
  const records = rowReader(recordSchema, 'record');
  const found: { key: string; alert: Alert }[] = [];
  const publicationTime = await scanPublication(body, (record) => {
    const incident = records.read(flatten(record));
    const alert = incident && isInForce(incident, now) && toAlert(incident, bounds);
    if (!alert) return;
    // One roadworks is often several records at one place: a lane, a speed limit, a width.
    const key = [incident.situationId ?? alert.id, alert.kind, alert.lat, alert.lon].join();
    found.push({ key, alert });
  });
  const updatedAt = timeSchema.safeParse(publicationTime).data;
  if (updatedAt === undefined) {
    throw new Error('it is not DATEX II version 3: no payload with a publicationTime');
  }
  const rank = ({ alert }: { alert: Alert }) => WORST_FIRST.indexOf(alert.severity);
  const alerts = firstOfEach(
    found.sort((a, b) => rank(a) - rank(b)),
    ({ key }) => key,
  ).map(({ alert }) => alert);
  return { content: firstOfEach(alerts, ({ id }) => id), updatedAt, skipped: records.finish() };
}
