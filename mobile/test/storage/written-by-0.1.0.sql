-- The dump of a database that version 0.1.0 (commit 205c467) wrote on two drives. Never edit it.
PRAGMA user_version = 1;
BEGIN TRANSACTION;
CREATE TABLE records (
    kind TEXT NOT NULL,
    id TEXT NOT NULL,
    body TEXT NOT NULL,
    PRIMARY KEY (kind, id)
  );
INSERT INTO "records" VALUES('device','id','"af505c7f-e381-412a-8ede-651c7a3746e2"');
INSERT INTO "records" VALUES('setting','tone','false');
INSERT INTO "records" VALUES('setting','voice','true');
INSERT INTO "records" VALUES('setting','alertKinds','["jam","closure"]');
INSERT INTO "records" VALUES('setting','units','"mph"');
INSERT INTO "records" VALUES('setting','keepAwake','false');
INSERT INTO "records" VALUES('setting','logTrips','true');
INSERT INTO "records" VALUES('setting','vehicle','"van"');
INSERT INTO "records" VALUES('setting','muted','false');
INSERT INTO "records" VALUES('setting','onboarded','true');
INSERT INTO "records" VALUES('setting','backgroundGuidance','true');
INSERT INTO "records" VALUES('copy','carParks','{"serverTime":"2027-01-13T07:40:00.000Z","origin":"live","updatedAt":"2027-01-13T07:40:00.000Z","stale":false,"items":[{"id":"p1","name":"Areal","lat":42.2385,"lon":-8.7161,"capacity":300,"freeSpaces":42,"updatedAt":"2027-01-13T07:40:00.000Z"}]}');
INSERT INTO "records" VALUES('copy','crossings','{"serverTime":"2027-01-13T07:40:00.000Z","origin":"live","updatedAt":"2027-01-13T07:40:00.000Z","stale":false,"items":[{"id":"c1","name":"Cruce c1","lat":42.22559002710009,"lon":-8.7222,"centralized":true,"approaches":[{"id":"c1-a1","crossingId":"c1","bearingDeg":0,"stopLineLat":42.2255,"stopLineLon":-8.7222,"speedLimitKmh":50}]}]}');
INSERT INTO "records" VALUES('copy','zones','{"serverTime":"2027-01-13T07:40:00.000Z","origin":"live","updatedAt":"2027-01-13T07:40:00.000Z","stale":false,"items":[{"id":"z1","kind":"school","polygon":[[42.2174,-8.72281],[42.2174,-8.72159],[42.2192,-8.72159],[42.2192,-8.72281]],"limitKmh":30,"activeHours":"Mo-Fr 08:00-17:00"}]}');
INSERT INTO "records" VALUES('place','01a30dfd-4c68-75d7-ba6d-f3526ddadeb3','{"id":"01a30dfd-4c68-75d7-ba6d-f3526ddadeb3","refType":"carPark","refId":"p1","label":"Oficina 🅿️","createdAt":"2027-01-13T07:40:01.000Z"}');
INSERT INTO "records" VALUES('place','01a30dfd-5050-75f9-b011-f09bddc585ed','{"id":"01a30dfd-5050-75f9-b011-f09bddc585ed","refType":"travelPoint","refId":"t1","label":"Estación","createdAt":"2027-01-13T07:40:02.000Z"}');
INSERT INTO "records" VALUES('trip','01a30dfd-5c08-70ee-836e-ffd209f3661a','{"id":"01a30dfd-5c08-70ee-836e-ffd209f3661a","startedAt":"2027-01-13T07:40:05.000Z","endedAt":"2027-01-13T07:42:03.000Z","distanceKm":1.1799990799543965,"lightsMet":1,"greenPasses":1,"redRiskWarnings":0,"simulated":false}');
INSERT INTO "records" VALUES('trip','01a30e0b-fe20-7355-90b3-16b88d241d6d','{"id":"01a30e0b-fe20-7355-90b3-16b88d241d6d","startedAt":"2027-01-13T07:56:04.000Z","endedAt":"2027-01-13T07:57:05.000Z","distanceKm":0.5999998062554914,"lightsMet":1,"greenPasses":1,"redRiskWarnings":0,"simulated":false}');
COMMIT;
