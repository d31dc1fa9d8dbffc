import { screen, within } from '@testing-library/react-native';
import { beforeLine } from '@tla/sim/stand-in';
import { Linking, Platform } from 'react-native';
import { colors } from '@/constants/theme';
import { backend, fixAt, killApp, wait } from '../support/phone';
import { carPark, minutesAgo, page, press, launchAt } from './fixtures';

const row = (id: string) => within(screen.getByTestId(`car-park-${id}`));

test('check 8: a car park without figures is listed as "No data"', async () => {
  backend.carParks = [
    carPark('p1', 'Areal', { freeSpaces: null, updatedAt: null }),
    carPark('p2', 'Colón', { freeSpaces: 0 }),
    carPark('p3', 'Urzáiz'),
  ];
  await launchAt('/parking');

  expect(row('p1').getByText('No data')).toBeOnTheScreen();
  expect(row('p2').getByText('Full')).toBeOnTheScreen();
  expect(row('p3').getByText('42 free')).toBeOnTheScreen();
});

test.each(['/parking', '/car-park/near'])(
  'at %s, distances are from the vehicle, or said to be from the centre',
  async (route) => {
    backend.carParks = [carPark('near', 'Near', beforeLine(2800))];
    await launchAt(route);
    expect(screen.getByText(/from the city centre/)).toBeOnTheScreen();
    await fixAt(3000, 0);
    await wait(1);

    expect(screen.queryByText(/from the city centre/)).toBeNull();
    expect(row('near').getByText('200 m')).toBeOnTheScreen();
  },
);

test('a figure turns grey after 15 minutes, with no new answer', async () => {
  backend.carParks = [carPark('p1', 'Areal', { updatedAt: minutesAgo(14.8) })];
  await launchAt('/parking');
  expect(screen.getByText(/^Updated/)).toHaveStyle({ color: colors.text });
  await wait(16);
  expect(screen.getByText(/^Updated/)).toHaveStyle({ color: colors.muted });
});

test.each([
  ['1 minute old', minutesAgo(1), 'Live'],
  ['20 minutes old', minutesAgo(20), 'Stale'],
  ['undated', null, 'Stale'],
])('in a live list, the sheet of a car park that is %s', async (_, updatedAt, pill) => {
  backend.carParks = [carPark('p1', 'Areal', { updatedAt }), carPark('p2', 'Colón')];
  await launchAt('/car-park/p1');
  expect(screen.getByText(/^(Live|Stale)$/)).toHaveTextContent(pill);
});

test('Navigate hands over coordinates only, and says so if nothing opens', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('no handler'));
  backend.carParks = [carPark('p1', 'A&daddr=0,0', { lat: 42.23, lon: -8.72 })];
  await launchAt('/parking');
  await press(/^Navigate/);

  expect(openURL).toHaveBeenCalledWith(
    Platform.OS === 'ios' ? 'maps://?daddr=42.23,-8.72' : 'geo:42.23,-8.72?q=42.23,-8.72',
  );
  expect(screen.getByText('No maps app opened')).toBeOnTheScreen();
});

test('with the backend gone, the kept copy is listed as stale after a restart', async () => {
  backend.carParks = [carPark('p1', 'Areal')];
  await launchAt('/parking');
  killApp();
  backend.faults['/car-parks'] = 'down';
  await launchAt('/parking');

  expect(row('p1').getByText('42 free')).toBeOnTheScreen();
  expect(screen.getByText('Stale')).toBeOnTheScreen();
  expect(page().getByText('Live data unavailable')).toBeOnTheScreen();
});
