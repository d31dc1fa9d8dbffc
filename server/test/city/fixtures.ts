import { once } from 'node:events';
import { createServer } from 'node:http';
import { onTestFinished, vi } from 'vitest';

/** Noon in Madrid. */
export const NOW = Date.parse('2027-01-06T11:00:00Z');

export const quietLog = () => ({ info: vi.fn(), warn: vi.fn() }) as any;

export const carParkRow = (more = {}) => ({
  id: 1,
  id_parking: 900,
  nombre: 'Parking da Ría',
  lat: 42.23,
  lon: -8.72,
  totalplazas: 200,
  plazaslibres: 35,
  fechahora: '2027-01-06 11:58:00',
  ...more,
});

const NORTHWARD = [
  [-8.72, 42.22],
  [-8.72, 42.224],
];

export const stretch = (nombre_tramo: string, more = {}, coordinates: unknown = NORTHWARD) => ({
  type: 'Feature',
  properties: { nombre_tramo, estado: 'Fluido', segundos: 60, longitud: 440, ...more },
  geometry: { type: 'LineString', coordinates },
});

export const collection = (...features: unknown[]) =>
  JSON.stringify({ type: 'FeatureCollection', features });

export const tag = (name: string, text: unknown) =>
  text == null ? '' : `<${name}>${text}</${name}>`;

const point = (role: string, [lat, lon, km]: any[]) =>
  `<l:${role}><l:pointCoordinates>${tag('l:latitude', lat)}${tag('l:longitude', lon)}` +
  `</l:pointCoordinates><l:_extension>${tag('e:kilometerPoint', km)}` +
  `${tag('e:municipality', 'Vigo')}</l:_extension></l:${role}>`;

export function record(id: string, fields: Record<string, any> = {}) {
  const {
    cause = 'roadMaintenance',
    start = '2027-01-06T08:00:00.000+01:00',
    from = [42.21, -8.69, 3.5],
    road = 'A-55',
  } = fields;
  return `<s:situationRecord xsi:type="s:${fields.type ?? 'GenericSituationRecord'}" id="${id}">
    ${tag('s:severity', fields.severity)}
    <s:validity>${tag('c:validityStatus', fields.status ?? 'active')}
      <c:validityTimeSpecification>
        ${tag('c:overallStartTime', start)}${tag('c:overallEndTime', fields.end)}${fields.periods ?? ''}
      </c:validityTimeSpecification>
    </s:validity>
    <s:cause>${tag('s:causeType', cause)}</s:cause>
    <s:locationReference>${tag('l:roadName', road)}
      ${fields.to ? point('to', fields.to) : ''}${from ? point('from', from) : ''}${fields.location ?? ''}
    </s:locationReference>
    ${tag('s:roadOrCarriagewayOrLaneManagementType', fields.measure)}${fields.more ?? ''}
  </s:situationRecord>`;
}

export const situation = (id: string, records: string, { severity, status = 'real' }: any = {}) =>
  `<s:situation id="${id}">${tag('s:overallSeverity', severity)}
    <s:headerInformation>${tag('c:informationStatus', status)}</s:headerInformation>${records}
  </s:situation>`;

export const publication = (situations = '', time = '2027-01-06T11:59:00.000+01:00') =>
  `<?xml version="1.0" encoding="UTF-8"?>
<d:payload xmlns:d="urn:d" xmlns:s="urn:s" xmlns:c="urn:c" xmlns:l="urn:l" xmlns:e="urn:e"
  xmlns:xsi="http://www.w3.org/2001/XMLSchema-instance" xsi:type="s:SituationPublication">
  ${tag('c:publicationTime', time)}${situations}
</d:payload>`;

/** A local source for one test. Each path gives a body, a status, or what a handler writes. */
export async function localSource(answers: Record<string, any>) {
  const server = createServer((request, response) => {
    const answer = answers[request.url!.slice(1)];
    if (typeof answer === 'function') answer(response);
    else if (typeof answer === 'number') response.writeHead(answer).end();
    else response.end(answer);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const stop = () => {
    server.close();
    server.closeAllConnections();
  };
  onTestFinished(stop);
  return { url: `http://127.0.0.1:${(server.address() as any).port}`, answers, stop };
}

export const until = (condition: () => unknown) =>
  vi.waitUntil(condition, { timeout: 30_000, interval: 5 });
