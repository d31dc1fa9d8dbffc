import { fireEvent, screen, within } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { putSample, storedFile } from '../storage/device';
import { backend, device, driveTo, killApp, wait } from '../support/phone';
import { answerDialog, carPark, open, press, travelTime, launchAt } from './fixtures';

const EMPTY = 'Star a car park or key point to keep it here';

const type = (text: string) => fireEvent.changeText(screen.getByLabelText('Name'), text);

async function starAreal() {
  await open('/parking');
  await press('Star Areal');
  await open('/saved-places');
}

beforeEach(() => {
  backend.carParks = [carPark('p1', 'Areal')];
});

test('check 9: star a car park, rename it, delete it, and the empty text returns', async () => {
  await launchAt('/more');
  await press('Saved places');
  expect(screen.getByText(EMPTY)).toBeOnTheScreen();

  await starAreal();
  await press('Rename Areal');
  type('  Oficina 🅿️ ');
  await answerDialog('Save');

  killApp();
  await launchAt('/saved-places', null);
  await press('Delete Oficina 🅿️');
  await answerDialog('Delete');
  expect(screen.getByText(EMPTY)).toBeOnTheScreen();

  killApp();
  await launchAt('/saved-places', null);
  expect(screen.getByText(EMPTY)).toBeOnTheScreen();
});

test('a refused label says why, and stays in the field', async () => {
  await launchAt('/');
  await starAreal();
  await press('Rename Areal');
  type(' ');
  await answerDialog('Save');
  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();

  type('a'.repeat(41));
  await answerDialog('Save');
  expect(screen.getByText('Use 40 characters or fewer.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('a'.repeat(41));
});

test('a key point is starred and unstarred from Info', async () => {
  backend.travelTimes = [travelTime()];
  await launchAt('/info');
  await press('Star Hospital');
  await open('/saved-places');
  expect(screen.getByText('Key point · 12 min from Porto')).toBeOnTheScreen();

  await open('/info');
  await press('Unstar Hospital');
  await open('/saved-places');
  expect(screen.getByText(EMPTY)).toBeOnTheScreen();
});

async function navigateOffline(label: string) {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  killApp();
  device.online = false;
  await launchAt('/saved-places', null);
  await press(new RegExp(`^\\W*${label}`));
  expect(within(screen.getByTestId('destination')).getByText(label)).toBeOnTheScreen();
  await press('Navigate');
  return openURL.mock.lastCall[0];
}

test('a saved key point opens on the map with Navigate, after an offline restart too', async () => {
  backend.travelTimes = [travelTime({ lat: 42.19, lon: -8.71 })];
  await launchAt('/info');
  await press('Star Hospital');
  expect(await navigateOffline('Hospital')).toContain('42.19,-8.71');
});

test('a place saved with no position opens whole, and gains one when next seen', async () => {
  await putSample();
  await launchAt('/saved-places', null);
  expect(screen.getByText('Estación')).toBeOnTheScreen();
  expect(screen.getAllByText(/position will load/)).not.toHaveLength(0);

  killApp();
  backend.travelTimes = [travelTime({ id: 'station', lat: 42.234, lon: -8.715 })];
  await launchAt('/info', null);
  expect(await navigateOffline('Estación')).toContain('42.234,-8.715');
});

test('a saved car park shows its free spaces only while they are live', async () => {
  await launchAt('/');
  await starAreal();
  expect(screen.getByText('Car park · 42 free')).toBeOnTheScreen();
  backend.faults['/car-parks'] = 503;
  await wait(61);
  expect(screen.getByText('Car park')).toBeOnTheScreen();
});

test('a failed write is shown, and Retry saves it', async () => {
  await launchAt('/');
  storedFile().exec('PRAGMA query_only = ON');
  await starAreal();
  expect(screen.getByText(/not saved yet/)).toBeOnTheScreen();

  storedFile().exec('PRAGMA query_only = OFF');
  await press('Retry');
  expect(screen.queryByText(/not saved yet/)).toBeNull();
  killApp();
  await launchAt('/saved-places', null);
  expect(screen.getByText('Areal')).toBeOnTheScreen();
});

test.each(['Rename Areal', 'Delete Areal'])(
  'N3: the dialog of "%s" closes as the car moves off',
  async (button) => {
    const view = await launchAt('/');
    await starAreal();
    await press(button);
    expect(screen.getByTestId('dialog')).toBeOnTheScreen();

    await driveTo(600, 30);
    expect(screen.queryByTestId('dialog', { includeHiddenElements: true })).toBeNull();
    expect(view.getPathname()).toBe('/');
  },
);
