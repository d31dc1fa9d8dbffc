import { liveAnswer } from '@tla/sim/stand-in';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { zoneIsActive } from '../src/index.ts';
import { beforeLine, EPOCH, Road } from './road.ts';

const zone = (more = {}, from = 280, to = -20): any => ({
  id: 'z1',
  kind: 'school',
  limitKmh: 30,
  activeHours: null,
  polygon: [
    beforeLine(from, -50),
    beforeLine(from, 50),
    beforeLine(to, 50),
    beforeLine(to, -50),
  ].map(({ lat, lon }) => [lat, lon]),
  ...more,
});
const GALICIA = { timeZone: 'Europe/Madrid', holidays: { country: 'es', region: 'Galicia' } };
const iso = (ms) => new Date(ms).toISOString();
const alert = (id, metres, more = {}) => ({
  id,
  kind: 'accident',
  ...beforeLine(metres),
  street: 'Gran Vía',
  description: '',
  severity: 'high',
  startsAt: iso(EPOCH - 1000),
  endsAt: null,
  ...more,
});
const tell = (road, alerts, origin = 'live') =>
  road.send({ type: 'alerts', answer: { ...liveAnswer(alerts, road.now), origin } });
const spoken = (road) =>
  road.effects.filter(({ kind }) => kind === 'speakAlert').map((each) => each.alert.id);

describe('zones', () => {
  afterEach(() => void vi.unstubAllEnvs());

  test('check 7: the banner shows on entry and again every two minutes', () => {
    const road = new Road({ zones: [zone({ activeHours: 'Mo-Fr 08:30-09:30' })] }).play([
      ['red', 900],
    ]);
    road.place(300, 36).run(3).place(270, 0).run(250);
    const starts = road.ticks.filter((tick, index) => tick.notice && !road.ticks[index - 1].notice);
    expect(starts.map((tick) => Math.round(tick.at / 1000))).toEqual([2, 122, 242]);
    expect(starts[0].notice).toMatchObject({ kind: 'zone', zone: { limitKmh: 30 } });
  });

  test.each([
    ['Mo-Fr 08:30-09:30', 30],
    ['Mo-Fr 14:00-15:00', 50],
  ])('A7: with hours "%s" the advice is capped at %i', (activeHours, speed) => {
    const road = new Road({ zones: [zone({ activeHours })] }).signal('red', 5).fix(250, 25);
    expect(road.tick().advice).toEqual({ kind: 'atMost', speed });
  });

  test('a zone round the stop line caps the advice before it is entered', () => {
    const road = new Road({ zones: [zone({}, 60)] }).signal('red', 5).fix(250, 25);
    expect(road.tick()).toMatchObject({ advice: { speed: 30 }, notice: null });
  });

  test('so does a zone on the way, until it is left behind', () => {
    const limitAt = (metres) =>
      new Road({ zones: [zone({}, 180, 100)] }).fix(metres, 40).tick().limitKmh;
    expect([limitAt(200), limitAt(150), limitAt(90)]).toEqual([30, 30, 50]);
  });

  test('a demo zone does not apply to a real car', () => {
    const drive = (simulated) =>
      new Road({ zones: [zone()], zonesOrigin: 'simulated' }).fix(250, 25, { simulated }).tick();
    expect(drive(false)).toMatchObject({ limitKmh: 50, notice: null });
    expect(drive(true)).toMatchObject({ limitKmh: 30, notice: { kind: 'zone' } });
  });

  test('where no holidays are known, `PH off` is ignored and the hours still hold', () => {
    const school = zone({ activeHours: 'Mo-Fr 08:00-10:00; PH,SH off' });
    const activeAt = (time) => zoneIsActive(school, Date.parse(time), { timeZone: 'UTC' });
    expect(['2027-01-06T09:00Z', '2027-01-06T03:00Z'].map(activeAt)).toEqual([true, false]);
  });

  test("hours go by the device's clock until the server's is known", () => {
    const road = new Road({ zones: [zone({ activeHours: 'Mo-Fr 08:30-09:30' })] });
    const atNight = { type: 'clock', time: '2027-01-13T02:00:00Z' };
    expect(road.send(atNight).fix(250, 25).tick().notice).toBeNull();
    expect(road.signal('red', 5).send(atNight).tick().notice).toMatchObject({ kind: 'zone' });
  });

  describe.each(['Europe/Madrid', 'Europe/London', 'America/Los_Angeles', 'Asia/Tokyo'])(
    'N4: on a phone set to %s',
    (deviceZone) => {
      test.each([
        ['Mo-Fr 08:30-09:30', '2027-01-13T07:30:00Z', true],
        ['Mo-Fr 08:30-09:30', '2027-01-13T08:30:00Z', false],
        ['Mo-Fr 08:30-09:30', '2027-01-16T08:00:00Z', false],
        ['Su 08:00-09:00', '2027-03-28T06:30:00Z', true],
        ['Su 08:00-09:00', '2027-03-28T07:30:00Z', false],
        ['Su 01:00-02:00', '2027-03-28T00:30:00Z', true],
        ['Su 08:00-09:00', '2027-10-31T06:30:00Z', false],
        ['Su 08:00-09:00', '2027-10-31T07:30:00Z', true],
        ['Sep-Jun Mo-Fr 08:00-10:00', '2027-07-14T07:00:00Z', false],
        ['Mo-Fr 08:00-10:00; PH off', '2027-01-06T08:00:00Z', false],
        ['Mo-Fr 08:00-10:00; PH off', '2027-01-07T08:00:00Z', true],
        ['Mo-Fr 08:00-10:00; PH off', '2027-05-17T07:00:00Z', false],
        ['Mo-Fr 08:00-10:00; SH off', '2027-01-10T02:00:00Z', false],
        ['Mo-Fr 08:00-10:00; SH off', '2027-01-13T08:00:00Z', true],
        ['Mo-Fr 08:00-10:00, sh Mo-Fr closed', '2027-01-13T12:00:00Z', false],
        ['Mo-Fr 08:00-10:00; PH,SH off', '2027-01-06T08:00:00Z', false],
        ['Mo-Fr 08:00-10:00; SH, PH off', '2027-01-06T08:00:00Z', false],
        ['08:00-10:00; Sa,SH,Su off', '2027-01-10T08:00:00Z', false],
        ['08:00-10:00; Sa,SH,Su off', '2027-01-13T08:00:00Z', true],
        ['L-V 08:00-17:00', '2027-01-13T08:00:00Z', true],
        ['?', '2027-01-13T08:00:00Z', true],
        ['mo-fr 8:00-9:00', '2027-01-13T12:00:00Z', false],
        ['cuando hay clase', '2027-01-16T03:00:00Z', true],
      ])('"%s" at %s is %s', (activeHours, time, active) => {
        vi.stubEnv('TZ', deviceZone);
        expect(zoneIsActive(zone({ activeHours }), Date.parse(time), GALICIA)).toBe(active);
      });
    },
  );
});

describe('alerts', () => {
  test('those within 2 km ahead, current and of a chosen kind are listed nearest first', () => {
    const road = tell(new Road(), [
      alert('far', 100),
      alert('near', 1500),
      alert('beyond', -100),
      alert('behind', 2100),
      alert('aside', 0, beforeLine(1900, 800)),
      alert('ended', 1000, { endsAt: iso(EPOCH) }),
      alert('planned', 1000, { startsAt: iso(EPOCH + 60_000) }),
      alert('unwanted', 1000, { kind: 'jam' }),
    ]);
    road.send({ type: 'settings', alertKinds: ['accident'] }).fix(2000, 40);
    expect(road.tick().alertsAhead.map((each) => each.alert.id)).toEqual(['near', 'far']);
  });

  test('N5: only severe alerts ahead are spoken, once each', () => {
    const alerts = [
      alert('a', 500),
      alert('b', 600),
      alert('mild', 700, { severity: 'med' }),
      alert('behind', 2100),
    ];
    const road = tell(new Road(), alerts).place(2000, 30).run(100);
    expect(spoken(tell(road, structuredClone(alerts)).run(120))).toEqual(['b', 'a']);
  });

  test.each([
    ['1 km to the side', beforeLine(500, 1000), []],
    ['round a bend', beforeLine(500, 200), ['a']],
    ['on the opposite carriageway', { bearingDeg: 180 }, []],
    ['for traffic going roughly this way', { bearingDeg: 90 }, ['a']],
    ['a jam going the other way', { kind: 'jam', bearingDeg: 170 }, []],
    ['a jam on a cross street', { kind: 'jam', bearingDeg: 270 }, []],
    ['a jam going this way', { kind: 'jam', bearingDeg: 340 }, ['a']],
  ])('N5: driving north past an alert that is %s', (_, more, said) => {
    const road = tell(new Road(), [alert('a', 500, more)])
      .place(2600, 90)
      .run(90);
    expect(spoken(road)).toEqual(said);
    expect(road.ticks.some((tick) => tick.notice)).toBe(said.length > 0);
  });

  test('a stretch closed both ways is as far as the end that is met first', () => {
    const closure = alert('a', 500, { kind: 'closure', otherEnd: beforeLine(1300) });
    const distancesAt = (metres) =>
      tell(new Road(), [closure])
        .fix(metres, 40)
        .tick()
        .alertsAhead.map(({ distanceM }) => Math.round(distanceM));
    expect([distancesAt(1500), distancesAt(1000)]).toEqual([[200], []]);
  });

  test('a demo alert never reaches a real car', () => {
    expect(
      tell(new Road(), [alert('a', 500)], 'simulated')
        .fix(900, 40)
        .tick().notice,
    ).toBeNull();
  });

  test('N6: the warning comes first, then the zone, then the alert', () => {
    const road = tell(new Road({ zones: [zone({}, 280, -900)] }), [alert('a', -800)]).play([
      ['red', 60],
    ]);
    road.place(30, 50).run(2);
    expect(spoken(road)).toEqual([]);
    const kinds = road.run(10).ticks.map((tick) => tick.notice.kind);
    expect([...new Set(kinds)]).toEqual(['warning', 'zone', 'alert']);
    expect(spoken(road)).toEqual(['a']);
  });
});
