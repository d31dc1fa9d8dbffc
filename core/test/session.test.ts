import { expect, test } from 'vitest';
import { standInSignal } from '@tla/sim/stand-in';
import { beforeLine, Road, standInCrossing } from './road.ts';

const slowly = { tickMs: 1000 };

test('the session follows speed: locating, driving after 3 s, paused after 60 s, driving again', () => {
  const road = new Road();
  expect(road.guidance.session).toBe('idle');
  expect(road.place(9000, 5).run(10).guidance.session).toBe('locating');
  expect(road.place(9000, 30).run(3).guidance.session).toBe('locating');
  expect(road.run(0.1).guidance.session).toBe('driving');
  expect(road.run(0.9).place(9000, 3).run(90, slowly).guidance.session).toBe('driving');
  expect(road.place(9000, 0).run(60, slowly).guidance.session).toBe('driving');
  expect(road.run(1).guidance.session).toBe('paused');
  expect(road.place(9000, 6).run(1).guidance.session).toBe('driving');
});

test('one noisy fix does not restart the wait for a pause', () => {
  const road = new Road().place(9000, 30).run(5).place(9000, 0).run(30);
  expect(road.place(9000, 3).run(1).place(9000, 0).run(31).guidance.session).toBe('paused');
});

test('N2: a trip continues after a short pause and closes after five minutes paused', () => {
  const road = new Road()
    .play([['green', 900]])
    .place(250, 36)
    .run(40);
  road.place(road.metres, 0).run(200, slowly).place(road.metres, 36).run(10);
  road.place(road.metres, 0).run(359, slowly);
  expect(road.guidance).toMatchObject({
    session: 'paused',
    parked: false,
    trip: { startedAt: 3000 },
  });
  expect(road.run(3).guidance).toMatchObject({ parked: true, trip: null });
  expect(road.effects).toMatchObject([
    { kind: 'greenPass', crossingId: 'c1' },
    {
      kind: 'tripClosed',
      trip: {
        endedAt: expect.closeTo(250_000, -3),
        distanceKm: expect.closeTo(0.46, 1),
        lightsMet: 1,
        greenPasses: 1,
        redRiskWarnings: 0,
      },
    },
  ]);
});

test('a trip that ends underground, with no fix, still closes', () => {
  const road = new Road()
    .place(9000, 30)
    .run(10)
    .run(370, { ...slowly, fix: null });
  expect(road.effects).toMatchObject([{ kind: 'tripClosed' }]);
});

test('a simulated drive never continues a real trip', () => {
  const road = new Road()
    .place(9000, 30)
    .run(10)
    .run(10, { fix: { simulated: true } });
  expect(road.effects).toMatchObject([{ kind: 'tripClosed', trip: { simulated: false } }]);
  expect(road.guidance.trip).toMatchObject({ simulated: true, startedAt: 13_000 });
});

test('N3: the lock follows 10 km/h, and outlasts a lost fix by 60 s', () => {
  const road = new Road();
  expect(road.fix(900, 10).tick().locked).toBe(false);
  expect(road.wait(5000).place(900, 11).run(1).guidance.locked).toBe(true);
  expect(road.run(60, { fix: null }).guidance.locked).toBe(true);
  expect(road.run(3, { fix: null }).guidance.locked).toBe(false);
  expect(road.fix(900, 40).tick().locked).toBe(true);
  expect(road.wait(1000).fix(900, 0).tick().locked).toBe(false);
});

test('N3: the lock outlasts a dip under 10 km/h, and lifts within 3 s of staying there', () => {
  const road = new Road().place(9000, 15).run(5).run(2, { mps2: -1 });
  expect(road.guidance).toMatchObject({ locked: true, standing: false });
  expect(road.run(2.3).guidance).toMatchObject({ locked: false, standing: false });
  expect(road.run(4, { mps2: -1 }).guidance).toMatchObject({ session: 'driving', standing: true });
});

test.each([5, 8])('N3: setting off at %i km/h never locks', (kmh) => {
  const road = new Road().place(9000, 0).run(2).place(9000, kmh);
  for (let tick = 0; tick < 60; tick++) expect(road.run(0.1).guidance.locked).toBe(false);
});

test('N3: a vehicle whose fix is lost at speed is not standing', () => {
  const road = new Road().place(9000, 40).run(5).run(30, { fix: null });
  expect(road.guidance).toMatchObject({ locked: true, standing: false });
});

test('N2: standing before a trip begins is not a stop at its first light', () => {
  const crossings = [0, 1, 2].map((n) => standInCrossing(`c${n + 1}`, beforeLine(-400 * n)));
  const road = new Road({ crossings });
  const phases = ['green', 'red', 'green'];
  road.feed = (now) =>
    crossings.map(({ approaches }, n) =>
      standInSignal(phases[n], 30, now, { approachId: approaches[0].id }),
    );
  road.place(200, 0).run(20).run(10, { mps2: 1 }).run(49).run(15, { mps2: -1 });
  phases[1] = 'green';
  road.run(10, { mps2: 1 }).run(45);

  expect(road.effects.map(({ kind }) => kind)).toEqual(['greenPass', 'stopped', 'greenPass']);
  expect(road.guidance.trip).toMatchObject({ lightsMet: 3, greenPasses: 2 });
});
