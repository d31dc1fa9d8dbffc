import { fireEvent, screen, within } from '@testing-library/react-native';
import { beforeLine, standInCrossing } from '@tla/sim/stand-in';
import * as Linking from 'expo-linking';
import {
  appState,
  backend,
  device,
  driveTo,
  gps,
  happen,
  launchApp,
  speaker,
  wait,
} from './support/phone';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openSettings: jest.fn(),
}));

/** The vehicle drives this long before each check's moment, so the session has locked on. */
const LEAD_S = 4;

const card = () => within(screen.getByTestId('guidance-card'));
const press = (element) => happen(() => fireEvent.press(element));

async function installAndAnswer(answer) {
  Object.assign(gps, { permission: 'undetermined', answer });
  await launchApp(null);
  await press(screen.getByText('Accept and allow location'));
  await wait(0.2);
}

/** Arrives `metres` before the line just as the light has `seconds` of `phase` left. */
async function approach([phase, seconds], metres, kmh) {
  backend.play([phase, seconds + LEAD_S], ['amber', 3], ['red', 60]);
  await driveTo(metres, kmh, LEAD_S);
}

function expectNoGuidance() {
  expect(screen.queryByTestId('countdown')).toBeNull();
  expect(screen.queryByLabelText(/arrow$/)).toBeNull();
  expect(screen.queryByText(/^[≥≤]|^Prepare to stop$|^Stop$/)).toBeNull();
}

it('check 1: green pass', async () => {
  await installAndAnswer('granted');
  expect(screen.getByText('Waiting for movement')).toBeOnTheScreen();
  await approach(['green', 12], 80, 40);

  expect(screen.queryByText('Waiting for movement')).toBeNull();
  expect(card().getByLabelText('Green, 12 seconds')).toBeOnTheScreen();
  expect(card().getByLabelText('Green arrow')).toBeOnTheScreen();
  for (let metres = 80 - 100 / 9; metres > -20; metres -= 100 / 9) {
    await wait(1);
    await driveTo(metres, 40, 0);
    expect(screen.queryByTestId('red-flash')).toBeNull();
  }
  expect(speaker.tones).toBe(0);
});

it('check 2: slow down on green', async () => {
  await installAndAnswer('granted');
  await approach(['green', 4], 100, 40);
  expect(card().getByLabelText('Amber arrow')).toBeOnTheScreen();
  expect(card().getByText('Prepare to stop')).toBeOnTheScreen();
});

it('check 3: speed advice on red', async () => {
  await launchApp();
  await approach(['red', 20], 200, 50);
  expect(card().getByText('≤ 35 km/h')).toBeOnTheScreen();
  expect(card().getByLabelText('Red arrow')).toBeOnTheScreen();
});

it('check 4: red-light risk', async () => {
  await launchApp();
  backend.play(['red', 30]);
  await driveTo(20, 50, 0);
  expect(screen.getByTestId('red-flash')).toHaveTextContent('Red light ahead');
  expect(speaker.tones).toBe(1);

  await wait(1);
  await driveTo(20 - 4 * (50 / 3.6), 50, 3);
  expect(screen.queryByTestId('red-flash')).toBeNull();
  expect(speaker.tones).toBe(1);
});

it('check 5: uncovered crossing', async () => {
  backend.crossings = [standInCrossing('c1', beforeLine(0), false)];
  await launchApp();
  // Even a feed that wrongly reports this light must not bring up a countdown.
  await approach(['green', 20], 80, 40);
  expect(card().getByText('Light not covered')).toBeOnTheScreen();
  expectNoGuidance();

  const marker = () => screen.getByLabelText('Cruce c1: Light not covered');
  await press(marker());
  expect(screen.queryByText('Not available for this crossing')).toBeNull();
  await wait(1);
  await driveTo(70, 0, 3);
  await press(marker());
  expect(screen.getByText('Not available for this crossing')).toBeOnTheScreen();
});

it('check 6: stale data', async () => {
  await launchApp();
  await approach(['green', 60], 200, 18);
  expect(card().getByLabelText('Green arrow')).toBeOnTheScreen();

  const lastUpdate = backend.signals(Date.now());
  backend.signals = () => lastUpdate;
  await driveTo(180, 18, 4);
  expect(card().getByLabelText('Green, 56 seconds, delayed')).toBeOnTheScreen();
  await driveTo(155, 18, 5);
  expect(card().getByTestId('countdown')).toBeOnTheScreen();
  await wait(1.1);
  expect(card().getByText('Unknown')).toBeOnTheScreen();
  expectNoGuidance();
});

describe('check 7: school zone', () => {
  const corners = [
    beforeLine(500, -50),
    beforeLine(500, 50),
    beforeLine(350, 50),
    beforeLine(350, -50),
  ];
  const polygon = corners.map(({ lat, lon }) => [lat, lon]);

  it.each([
    ['shows inside its hours', 'Mo-Fr 08:30-09:30', 1],
    ['does not show outside them', 'Mo-Fr 14:00-15:00', 0],
  ])('%s', async (_name, activeHours, banners) => {
    backend.zones = [{ id: 'z1', kind: 'school', polygon, limitKmh: 30, activeHours }];
    await launchApp();
    await driveTo(520, 30);
    expect(screen.queryByText(/School zone/)).toBeNull();
    await driveTo(520 - 100 / 3, 30);
    expect(screen.queryAllByText('School zone – 30 km/h')).toHaveLength(banners);
  });
});

it('check 11: location denied', async () => {
  await installAndAnswer('denied');
  expect(screen.getByTestId('map')).toBeOnTheScreen();
  expect(screen.getByText('Browse-only mode')).toBeOnTheScreen();
  await press(screen.getByText('Open settings'));
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);

  await happen(() => appState.set('background'));
  gps.permission = 'granted';
  await happen(() => appState.set('active'));
  expect(screen.queryByText('Browse-only mode')).toBeNull();
});

it('check 12: offline', async () => {
  await launchApp();
  await approach(['green', 60], 200, 40);
  expect(screen.queryByText('Live data unavailable')).toBeNull();

  await happen(() => device.setOnline(false));
  expect(screen.getByText('Live data unavailable')).toBeOnTheScreen();
  expectNoGuidance();

  await driveTo(200 - 400 / 9, 40);
  await happen(() => device.setOnline(true));
  await driveTo(200 - 600 / 9, 40, 2);
  expect(screen.queryByText('Live data unavailable')).toBeNull();
  expect(card().getByLabelText('Green arrow')).toBeOnTheScreen();
});

it('mutes with one tap at speed, and still flashes', async () => {
  await launchApp();
  await approach(['red', 30], 100, 50);
  await press(screen.getByLabelText('Mute'));
  expect(screen.getByLabelText('Unmute')).toBeOnTheScreen();
  await driveTo(100 - 5 * (50 / 3.6), 50, 5);
  expect(screen.getByTestId('red-flash')).toBeOnTheScreen();
  expect(speaker.tones).toBe(0);
});
