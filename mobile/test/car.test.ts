import { initialDrive, movePlace } from '@tla/core';
import { beforeLine, standInCrossing } from '@tla/sim/stand-in';
import { vigo } from '@tla/sim/vigo';
import { colors, roadColors, signalColors } from '@/constants/theme';
import { appState, backend, driveTo, gps, happen, sleep, standAt, wait } from './support/phone';

/** Stands in for the native module: it keeps the last call to `show`. */
const mockCar: any = {};

jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  return {
    ...expo,
    requireOptionalNativeModule: (name) =>
      name === 'CarDisplay' ? mockCar.module : expo.requireOptionalNativeModule(name),
  };
});

const beat = () => happen(mockCar.onBeat);

/** Time passes on a locked phone, where the car's beat is the only clock. */
async function beatFor(seconds) {
  for (let beats = 0; beats < seconds * 4; beats++) {
    sleep(0.25);
    await beat();
  }
}

/** A launch from the car: the entry file runs, and no screen opens. */
async function plugIn() {
  mockCar.module = {
    addListener: (event, listener) => (mockCar[event] = listener),
    show: (frame, blank, lifeMs) =>
      Object.assign(mockCar, { frame: JSON.parse(frame), blank: JSON.parse(blank), lifeMs }),
  };
  appState.set('background');
  // The app is in front on the car's screen, so the system delivers its fixes.
  jest.spyOn(appState, 'onScreen', 'get').mockReturnValue(true);
  require('@/lib/car/start');
  await beatFor(1);
}

async function approach(metres, kmh) {
  await driveTo(metres, kmh, 4, beatFor);
  await beat();
  return mockCar.frame;
}

const SIGNALS = ['green', 'amber', 'red'];
const signalsIn = (strokes) =>
  strokes.flatMap(({ color }) => SIGNALS.filter((name) => signalColors[name] === color));

describe('the card', () => {
  it('shows the lamp, the seconds, the arrow and the advice', async () => {
    await plugIn();
    backend.play(['red', 24.2], ['green', 30]);
    const { card } = await approach(200, 50);
    expect(card.title).toMatch(/^2[01] s · ≤ 35 km\/h$/);
    expect(card.text).toBe('Slow down to meet the green · Cruce c1');
    expect(signalsIn(card.image)).toEqual(['red', 'red']);
  });

  it('changes at most once a second on a steady approach', async () => {
    await plugIn();
    backend.play(['green', 60]);
    await approach(200, 40);
    const cards = new Set();
    await driveTo(200 - 400 / 9, 40, 4, async () => {
      for (let beats = 0; beats < 4; beats++) {
        await beatFor(0.25);
        cards.add(JSON.stringify(mockCar.frame.card));
      }
    });
    expect([4, 5]).toContain(cards.size);
  });

  it('turns red with the map for a warning, and no banner covers it', async () => {
    await plugIn();
    backend.play(['red', 40]);
    const frame = await approach(20, 50);
    expect(frame.card.title).toBe('Red light ahead');
    expect(frame).toMatchObject({ background: roadColors.warning, banner: null });
    expect(frame.card.color).toBe(roadColors.warning);
  });

  it('drops a late countdown, then the green itself', async () => {
    await plugIn();
    backend.play(['green', 90]);
    expect(signalsIn((await approach(250, 18)).card.image)).toEqual(['green', 'green']);

    backend.faults['/signals'] = 'down';
    const late = await approach(230, 18);
    expect(late.card.title).not.toMatch(/\d s/);
    expect(late.card.text).toContain('Data delayed');

    await approach(210, 18);
    const { card, map, banner } = await approach(190, 18);
    expect(signalsIn([...card.image, ...map])).toEqual([]);
    expect(banner.title).toBe('Live data unavailable');
  });

  it('keeps the light through a wait long enough to count as parked', async () => {
    await plugIn();
    backend.play(['red', 900]);
    await approach(20, 12);
    await standAt(15, 400, 10, sleep);
    await standAt(15, 12, 1, beatFor);
    expect(require('@/lib/drive/driveStore').useDrive.getState().guidance.parked).toBe(true);
    expect(signalsIn(mockCar.frame.card.image)).toContain('red');
  });

  it('gives a real car nothing from simulated signals', async () => {
    backend.origin = 'simulated';
    await plugIn();
    backend.play(['green', 60]);
    const { card, map } = await approach(100, 40);
    expect(card.title).toBe('Demo signals only');
    expect(signalsIn([...card.image, ...map])).toEqual([]);
  });

  it('says that a colour with no countdown is late too', () => {
    const unsure = { silence: 'unsure', phase: 'green', countdownStale: true };
    const guidance = { ...initialDrive.guidance, ...unsure };
    const card = require('@/lib/car/card').carCard({ guidance, location: 'granted' });
    expect(card.text).toBe('Data delayed');
  });

  it('labels a demo drive in its title', () => {
    const guidance = { ...initialDrive.guidance, silence: null, phase: 'green', countdownS: 9 };
    const card = require('@/lib/car/card').carCard({ guidance, demoRunning: true });
    expect(card.title).toBe('Demo · 9 s · The light is green');
  });

  it('says that it waits for movement', async () => {
    await plugIn();
    expect(mockCar.frame.card.title).toBe('Waiting for movement');
  });

  it('sends the driver to the phone when location is denied', async () => {
    gps.permission = 'denied';
    await plugIn();
    expect(mockCar.frame.card.text).toBe('Park, then open the app on your phone');
  });
});

it("keeps an alert's banner the same as the car nears it", async () => {
  const roadWorks = { id: 'w', kind: 'works', street: 'Gran Vía', description: '', endsAt: null };
  backend.alerts = [
    { ...roadWorks, ...beforeLine(400), severity: 'high', startsAt: '2027-01-01T00:00:00Z' },
  ];
  await plugIn();
  const expected = { title: 'Road works', text: 'Gran Vía', dismissLabel: 'OK' };
  expect((await approach(1000, 45)).banner).toEqual(expected);
  expect((await approach(950, 45)).banner).toEqual(expected);
});

describe('the map', () => {
  const draw = (guidance) =>
    require('@/lib/car/map').mapStrokes({ ...initialDrive.guidance, ...guidance });

  it.each([0, 90, 215])('puts what lies ahead up and the right to the right at %i°', (heading) => {
    const position = { ...vigo.centre, headingDeg: heading };
    const { lat, lon } = movePlace(movePlace(position, heading, 200), heading + 90, 40);
    const strokes = draw({
      position,
      phase: 'red',
      approach: { stopLineLat: lat, stopLineLon: lon },
    });
    const light = strokes.find(({ color }) => color === signalColors.red);
    expect(light.lines[0].slice(0, 2)).toEqual([60, 35]);
  });

  describe('the road to the light', () => {
    const [approach] = standInCrossing().approaches;
    const shortPath = [beforeLine(20), beforeLine(0)].map(({ lat, lon }) => [lat, lon]);
    const nearing = {
      position: { ...beforeLine(200), headingDeg: 0 },
      approach: { ...approach, path: shortPath },
      distanceM: 200,
      phase: 'green',
      arrow: 'amber',
    };

    it('runs from the car to the line, however little of it is mapped', () => {
      const [road] = draw(nearing).find(({ color }) => color === signalColors.amber).lines;
      expect([...road.slice(0, 2), ...road.slice(-2)]).toEqual([50, 85, 50, 35]);
    });

    it('S6: is grey on delayed data, and so is the light', () => {
      expect(signalsIn(draw(nearing))).toEqual(['amber', 'green']);
      expect(signalsIn(draw({ ...nearing, countdownStale: true }))).toEqual([]);
    });
  });

  it('holds the street under the car, and not the whole city', () => {
    const [lat, lon] = vigo.streets[0].path[0];
    const [{ lines }] = draw({ position: { lat, lon, headingDeg: 0 } });
    expect(lines.map((line) => line.slice(0, 2))).toContainEqual([50, 85]);
    expect(lines.length).toBeLessThan(vigo.streets.length / 2);
  });
});

describe('expiry', () => {
  it('gives a frame a second, and a blank with no signal to follow it', async () => {
    await plugIn();
    backend.play(['green', 60]);
    const frame = await approach(100, 40);
    expect(mockCar.lifeMs).toBe(1000);
    expect(mockCar.blank).toMatchObject({ map: [], banner: null, card: { color: colors.card } });
    expect(mockCar.blank.card.title).toBe('Guidance paused');
    expect(signalsIn(mockCar.blank.card.image)).toEqual([]);

    // The native code reads no other form of colour.
    for (const [, color] of JSON.stringify(frame).matchAll(/"(?:color|background)":"(.*?)"/g)) {
      expect(color).toMatch(/^#[0-9a-f]{6}$/);
    }
  });

  it('gives no new life to guidance that the loop has stopped renewing', async () => {
    await plugIn();
    backend.play(['green', 60]);
    await approach(100, 40);
    jest.spyOn(require('@/lib/drive/loop'), 'pulse').mockImplementation(() => {});
    await beatFor(2);
    expect(mockCar.lifeMs).toBe(-1000);
  });
});

it("mutes and unmutes from the car's own button", async () => {
  await plugIn();
  for (const muted of [true, false]) {
    await happen(mockCar.onMutePressed);
    await beat();
    expect(require('@/lib/stores').useSettings.getState().muted).toBe(muted);
    expect(mockCar.frame.muted).toBe(muted);
  }
});

it('stops guiding when the car goes, and starts again when it is back', async () => {
  await plugIn();
  backend.play(['green', 90]);
  await approach(280, 30);
  await happen(mockCar.onDisconnect);
  const polls = backend.polls().length;
  await wait(5);
  expect(backend.polls()).toHaveLength(polls);

  await beatFor(1);
  expect((await approach(180, 30)).card.text).toContain('Green on arrival');
});

it('starts nothing in a build without the module', async () => {
  mockCar.module = null;
  require('@/lib/car/start');
  await wait(5);
  expect(backend.requests).toEqual([]);
});
