import { screen } from '@testing-library/react-native';
import { putFile, putSample, storedRows } from '../storage/device';
import { backend, driveTo, gps, killApp, wait } from '../support/phone';
import { vehicleAt } from '../support/vehicle';
import { answerDialog, open, press, launchAt } from './fixtures';

test('every setting can be changed, and is kept', async () => {
  await launchAt('/settings');
  for (const name of ['Tone', 'Voice', 'Keep screen awake', 'Trip logging', 'Road works']) {
    await press(name, 'switch');
  }
  await press('Taxi', 'radio');
  await press('Always', 'radio');
  await press('mph', 'radio');

  killApp();
  await launchAt('/settings', null);
  expect(screen.getByRole('switch', { name: 'Tone' })).not.toBeChecked();
  expect(require('@/lib/stores').useSettings.getState()).toMatchObject({
    tone: false,
    voice: false,
    keepAwake: false,
    logTrips: false,
    alertKinds: ['jam', 'accident', 'closure'],
    vehicle: 'taxi',
    spokenAdvice: 'always',
    units: 'mph',
  });
});

test('background guidance is on only with the permission for it', async () => {
  const toggle = () => screen.getByRole('switch', { name: 'Background guidance' });
  await launchAt('/settings');
  await press('Background guidance', 'switch');
  await answerDialog('Cancel');
  expect(toggle()).not.toBeChecked();

  gps.background = 'granted';
  await press('Background guidance', 'switch');
  expect(toggle()).toBeChecked();
  await press('Background guidance', 'switch');
  expect(toggle()).not.toBeChecked();
});

test('First launch offers spoken advice once background guidance is chosen', async () => {
  gps.background = 'undetermined';
  await launchAt('/', null);
  expect(screen.queryByText('Spoken advice')).toBeNull();
  await press('Guide in the background', 'switch');
  expect(screen.getByRole('radio', { name: 'Off' })).toBeChecked();
  await press('Off screen', 'radio');
  await press('Accept and allow location');
  expect(require('@/lib/stores').useSettings.getState()).toMatchObject({
    backgroundGuidance: true,
    spokenAdvice: 'offScreen',
  });
});

test('says why the motion sensor is not in use, and what to do', async () => {
  gps.permission = 'denied';
  await launchAt('/settings');
  expect(screen.getByText('Motion sensor not in use')).toBeOnTheScreen();
  expect(screen.getByText(/Allow precise location first/)).toBeOnTheScreen();

  gps.permission = 'granted';
  await wait(4);
  expect(screen.getByText(/^This device gives no readings/)).toBeOnTheScreen();
  await vehicleAt(500).hold(2);
  expect(screen.getByText(/^It is learning how the device is mounted/)).toBeOnTheScreen();
});

test('Clear data asks first, then returns to First launch', async () => {
  await putSample();
  const view = await launchAt('/settings', null);
  const personal = () => storedRows("kind IN ('place', 'trip', 'setting')");
  await press('Clear data');
  await answerDialog('Cancel');
  expect(personal()).not.toEqual([]);

  await press('Clear data');
  await answerDialog('Clear data');
  expect(personal()).toEqual([]);
  expect(view.getPathname()).toBe('/welcome');
});

test('with storage that cannot open, the app says so and still guides', async () => {
  await putFile(new Uint8Array(4096).fill(7));
  await launchAt('/more');
  expect(screen.getByText(/^Storage cannot be opened/)).toBeOnTheScreen();

  await open('/');
  backend.play(['red', 24]);
  await driveTo(200, 50);
  expect(screen.getByText(/≤ \d+/)).toBeOnTheScreen();
});

test('Data sources credits the publishers and dates each feed', async () => {
  await launchAt('/sources');
  expect(screen.getByText('Concello de Vigo')).toBeOnTheScreen();
  expect(screen.getAllByText(/^Updated \d\d:\d\d$/)).toHaveLength(5);
});
