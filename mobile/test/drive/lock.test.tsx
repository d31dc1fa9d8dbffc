import { fireEvent, screen } from '@testing-library/react-native';
import { backend, driveTo, fixAt, happen, launchApp, standAt, wait } from '../support/phone';

const go = (path) => happen(() => require('expo-router').router.navigate(path));
const tabsHidden = () =>
  screen.UNSAFE_getByType(require('@/components/ui/TabBar').TabBar).props.hidden;

/** Goes on from `metres` before the line, a second at each speed, and gives where that ends. */
async function goOn(metres: number, speedsKmh: number[]) {
  for (const kmh of speedsKmh) {
    await wait(1);
    await fixAt((metres -= kmh / 3.6), kmh);
  }
  return metres;
}

it('N3: the tabs and chips are back within 3 s of pulling over', async () => {
  const app = await launchApp();
  await driveTo(900, 30);
  expect(tabsHidden()).toBe(true);
  expect(screen.queryByText('Car parks')).toBeNull();

  await goOn(900, [22, 15, 8, 8.2, 7.9, 8.1]);
  expect(tabsHidden()).toBe(false);
  expect(screen.getByText('Car parks')).toBeOnTheScreen();
  await go('/parking');
  expect(app.getPathname()).toBe('/parking');
});

it('N3: a list stays open at a walk, and closes above 10 km/h', async () => {
  const app = await launchApp({}, '/parking');
  await driveTo(900, 6, 8);
  expect(app.getPathname()).toBe('/parking');

  await goOn(900, [10, 14, 18]);
  expect(app.getPathname()).toBe('/');
});

it('N3: Info opens only at a standstill, and is not snatched away by a few steps', async () => {
  await launchApp();
  await driveTo(900, 7);
  await go('/info');
  expect(screen.getByText('Info opens when you have stopped')).toBeOnTheScreen();

  await standAt(899, 3);
  expect(screen.queryByText('Info opens when you have stopped')).toBeNull();
  await goOn(899, [4, 6, 6, 6]);
  expect(screen.queryByText('Info opens when you have stopped')).toBeNull();
});

it('lets the card be put away at a standstill, and brings it back on driving off', async () => {
  backend.play(['red', 900]);
  await launchApp();
  await driveTo(163, 12);
  expect(screen.queryByLabelText('Hide the card')).toBeNull();

  await standAt(160, 3);
  await happen(() => fireEvent.press(screen.getByLabelText('Hide the card')));
  await goOn(160, [0, 3, 0, 0]);
  expect(screen.queryByTestId('guidance-card')).toBeNull();

  await goOn(159, [4, 8, 9]);
  expect(screen.getByTestId('countdown')).toBeOnTheScreen();
});

it('makes room for a place picked at a standstill, until the vehicle moves off', async () => {
  backend.play(['red', 900]);
  await launchApp();
  await driveTo(163, 12);
  await standAt(160, 3);
  const airport = { lat: 42.22, lon: -8.63, name: 'Aeroporto' };
  await happen(() => require('@/lib/map/focus').showOnMap(airport));
  expect(screen.queryByTestId('guidance-card')).toBeNull();

  await goOn(160, [6, 12, 18]);
  expect(screen.getByTestId('countdown')).toBeOnTheScreen();
  expect(screen.queryByText('Aeroporto')).toBeNull();
});
