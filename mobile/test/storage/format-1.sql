-- Stored data of format 1. Every later version must open it, so never edit this file.
PRAGMA user_version = 1;
CREATE TABLE records (
  kind TEXT NOT NULL,
  id TEXT NOT NULL,
  body TEXT NOT NULL,
  PRIMARY KEY (kind, id)
);
INSERT INTO records VALUES
  ('device', 'id', '"5b0c6f0e-7a52-4c1d-9f3b-2d8e41a6c7b9"'),
  ('setting', 'tone', 'false'),
  ('setting', 'voice', 'false'),
  ('setting', 'alertKinds', '["accident","closure"]'),
  ('setting', 'units', '"mph"'),
  ('setting', 'keepAwake', 'false'),
  ('setting', 'logTrips', 'false'),
  ('setting', 'vehicle', '"bus"'),
  ('setting', 'muted', 'true'),
  ('setting', 'onboarded', 'true'),
  ('setting', 'backgroundGuidance', 'true'),
  ('place', '01a2f3c4-5d00-7000-8000-000000000001', '{"id":"01a2f3c4-5d00-7000-8000-000000000001","refType":"carPark","refId":"p1","label":"Oficina 🅿️","createdAt":"2027-01-04T08:00:00.000Z"}'),
  ('place', '01a2f3c4-5d00-7000-8000-000000000002', '{"id":"01a2f3c4-5d00-7000-8000-000000000002","refType":"travelPoint","refId":"station","label":"Estación","createdAt":"2027-01-04T08:01:00.000Z"}'),
  ('trip', '01a2f3c4-5d00-7000-8000-000000000003', '{"id":"01a2f3c4-5d00-7000-8000-000000000003","startedAt":"2027-01-04T08:10:00.000Z","endedAt":"2027-01-04T08:32:00.000Z","distanceKm":7.4,"lightsMet":18,"greenPasses":13,"redRiskWarnings":1,"simulated":false}'),
  ('trip', '01a2f3c4-5d00-7000-8000-000000000004', '{"id":"01a2f3c4-5d00-7000-8000-000000000004","startedAt":"2027-01-05T17:00:00.000Z","endedAt":"2027-01-05T17:04:00.000Z","distanceKm":1.9,"lightsMet":6,"greenPasses":6,"redRiskWarnings":0,"simulated":true}'),
  ('copy', 'crossings', '{"serverTime":"2027-01-05T17:00:00.000Z","origin":"live","updatedAt":"2027-01-05T16:59:00.000Z","stale":false,"items":[{"id":"c1","name":"Cruce c1","lat":42.2256,"lon":-8.7222,"centralized":true,"approaches":[{"id":"c1-a1","crossingId":"c1","bearingDeg":0,"stopLineLat":42.2255,"stopLineLon":-8.7222,"speedLimitKmh":50}]}]}');
