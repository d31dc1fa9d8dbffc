import { fireEvent, screen } from '@testing-library/react-native';
import { signalAt } from '@tla/sim';
import { vigo } from '@tla/sim/vigo';
import {
  appState,
  backend,
  device,
  driveTo,
  gps,
  happen,
  launchApp,
  launchLoop,
  speaker,
  standAt,
  wait,
} from './support/phone';

function simulateVigo() {
  backend.origin = 'simulated';
  backend.crossings = vigo.crossings;
  backend.signals = (now, ids) =>
    vigo.crossings
      .filter(({ id, centralized }) => centralized && (!ids || ids.includes(id)))
      .flatMap(({ approaches }) => approaches)
      .map(({ id }) => ({
        approachId: id,
        ...signalAt(vigo.plans[id], now),
        observedAt: new Date(now).toISOString(),
        confidence: 1,
      }));
}

const startDemo = () => happen(require('@/lib/demo').startDemoDrive);
const endDemo = () => happen(require('@/lib/demo').endDemoDrive);
const trips = () => require('@/lib/stores/trips').useTrips.getState().trips;

it('runs from one tap with location denied, warns of a red, and ends on another', async () => {
  simulateVigo();
  gps.permission = 'denied';
  await launchApp();
  await happen(() => fireEvent.press(screen.getByText('Start demo drive')));
  await wait(4);
  expect(screen.getAllByText('Demo')).not.toEqual([]);
  expect(screen.getByLabelText('Red arrow')).toBeOnTheScreen();
  for (let waited = 0; waited < 15 && speaker.tones === 0; waited++) await wait(1);
  expect(screen.getByTestId('red-flash')).toBeOnTheScreen();

  await happen(() => fireEvent.press(screen.getByText('End demo')));
  expect(screen.queryByTestId('guidance-card')).toBeNull();
  expect(screen.getByText('Browse-only mode')).toBeOnTheScreen();
  expect(speaker.musicLowered).toBe(false);
});

it('drives to the end with one warning and a pushed alert, and sends no usage', async () => {
  simulateVigo();
  const app = await launchLoop();
  await startDemo();
  for (let waited = 0; waited < 600 && app.useDrive.getState().demoRunning; waited += 10) {
    await wait(10);
  }
  expect(app.useDrive.getState().demoRunning).toBe(false);
  expect(speaker.tones).toBe(1);
  expect(speaker.said).toEqual([expect.stringMatching(/^Accident in .* Demo$/)]);
  expect(trips()).toMatchObject([{ simulated: true, redRiskWarnings: 1 }]);
  await happen(() => appState.set('background'));
  expect(backend.batches).toEqual([]);
});

it('works on a computer with no network', async () => {
  simulateVigo();
  backend.onThisDevice = true;
  device.setOnline(false);
  const app = await launchLoop();
  await startDemo();
  await wait(2);
  expect(app.shown()).toMatchObject({ phase: 'red', arrow: 'red' });
  expect(app.useDrive.getState().missingData).toEqual([]);
});

it('is not offered by a live backend', async () => {
  const app = await launchLoop();
  await startDemo();
  expect(app.useDrive.getState()).toMatchObject({ demoAvailable: false, demoRunning: false });
});

describe('beside a real vehicle', () => {
  beforeEach(() => {
    backend.origin = 'replay';
    backend.play(['red', 900]);
  });

  it('gives it no countdown, advice or warning, and no demo while it moves', async () => {
    const app = await launchLoop();
    await driveTo(10, 50, 8);
    expect(app.shown()).toMatchObject({ silence: 'demoData', countdownS: null, warnings: 0 });
    expect(app.useDrive.getState().demoAvailable).toBe(false);
  });

  it('keeps the two trips apart', async () => {
    const app = await launchLoop();
    await driveTo(900, 40, 10);
    await standAt(890, 70, 5);
    await startDemo();
    await standAt(890, 16);
    expect(app.shown().position.simulated).toBe(true);
    await endDemo();
    expect(app.shown().position.simulated).toBe(false);
    expect(trips()).toMatchObject([
      { simulated: true, redRiskWarnings: 1 },
      { simulated: false, redRiskWarnings: 0 },
    ]);
  });

  it('ends as soon as it moves off', async () => {
    const app = await launchLoop();
    await startDemo();
    await wait(2);
    await driveTo(200, 30, 0);
    expect(app.useDrive.getState().demoRunning).toBe(false);
    expect(app.shown()).toMatchObject({ position: { simulated: false }, advice: null });
  });

  it('can be ended before its car has appeared', async () => {
    const app = await launchLoop();
    backend.faults['/signals'] = 'stall';
    void require('@/lib/demo').startDemoDrive();
    await endDemo();
    await wait(5);
    expect(app.shown().position).toBeNull();
  });
});
