import { fireEvent, screen, within } from '@testing-library/react-native';
import { distanceM } from '@tla/core';
import { beforeLine, standInCrossing } from '@tla/sim/stand-in';
import { camera } from '../support/doubles/maps';
import { backend, fixAt, gps, happen, launchApp, wait } from '../support/phone';
import { imagesAt, placeOf } from './onTheMap';

const press = (element) => happen(() => fireEvent.press(element));
const lookingAt = () => placeOf(camera.animateCamera.mock.lastCall[0].center);
const showOnMap = (place) => happen(() => require('@/lib/map/focus').showOnMap(place));

const alertAt = ({ lat, lon }, kind = 'accident') => ({
  ...{ id: 'a1', kind, lat, lon, street: 'Gran Vía', description: '', severity: 'med' },
  ...{ startsAt: '2027-01-01T00:00:00Z', endsAt: null },
});

/** A finger comes down on a place, and the native map gives the press to the marker on top. */
async function tap({ lat, lon }, markerOnTop) {
  camera.coordinateForPoint.mockResolvedValueOnce({ latitude: lat, longitude: lon });
  screen.getByTestId('map').props.onTouchStart({ nativeEvent: { locationX: 1, locationY: 1 } });
  await press(screen.getByLabelText(markerOnTop));
}

it('moves to the user on the first fix, and not with each later one', async () => {
  await launchApp();
  await fixAt(1_400, 0);
  expect(distanceM(lookingAt(), beforeLine(1_400))).toBeLessThan(5);

  camera.animateCamera.mockClear();
  await wait(1);
  await fixAt(1_399, 0);
  expect(camera.animateCamera).not.toHaveBeenCalled();
});

it('stays on the city for a user outside it, and Recentre says why', async () => {
  await launchApp();
  await fixAt(90_000, 0);
  await press(screen.getByLabelText('Recentre the map'));

  expect(screen.getByText('You are outside the city')).toBeOnTheScreen();
  expect(distanceM(lookingAt(), beforeLine(0))).toBeLessThan(2_000);
});

it('opens the marker nearest to the finger, whichever lies on top', async () => {
  backend.crossings = [standInCrossing(), standInCrossing('c2', beforeLine(-60))];
  const app = await launchApp();
  await tap(backend.crossings[0], /^Cruce c2/);
  expect(app.getPathname()).toBe('/crossing/c1');
});

it('opens the very marker that a screen reader presses', async () => {
  backend.alerts = [alertAt(backend.crossings[0])];
  const app = await launchApp();
  await press(screen.getByLabelText('Accident: Gran Vía'));
  expect(app.getPathname()).toBe('/alert/a1');
});

it('names a crossing and an alert that their feeds left unnamed', async () => {
  backend.crossings = [{ ...standInCrossing('c3'), name: 'c3' }];
  backend.alerts = [{ ...alertAt(beforeLine(100)), street: '' }];
  await launchApp();
  expect(screen.getByLabelText('Accident')).toBeOnTheScreen();

  await press(screen.getByLabelText(/^Crossing 3:/));
  expect(screen.getByText('Crossing 3')).toBeOnTheScreen();
});

it('keeps the lamp of a junction that has an accident', async () => {
  const [junction] = backend.crossings;
  backend.alerts = [alertAt(junction)];
  backend.play(['red', 90]);
  const app = await launchApp();
  await wait(2);
  expect(imagesAt(junction)).toEqual(expect.arrayContaining(['lamp-red', 'alert-accident']));

  await tap(junction, 'Accident: Gran Vía');
  expect(app.getPathname()).toBe('/crossing/c1');
});

it('returns from a sheet to the one map', async () => {
  backend.alerts = [alertAt(beforeLine(100))];
  const app = await launchApp();
  for (let round = 0; round < 3; round++) {
    await press(screen.getByLabelText('Accident: Gran Vía'));
    await press(screen.getByText('Accident · Gran Vía'));
  }
  expect(app.getPathname()).toBe('/');
  expect(screen.getAllByTestId('map', { includeHiddenElements: true })).toHaveLength(1);
});

it('shows a closure picked in Info although closures are off, until Recentre', async () => {
  const [closure] = (backend.alerts = [alertAt(beforeLine(300), 'closure')]);
  await launchApp({ alertKinds: ['jam'] });
  await press(screen.getByText('Alerts'));
  await happen(() => require('expo-router').router.navigate('/info'));
  await showOnMap(closure);
  expect(imagesAt(closure)).toEqual(['alert-closure']);

  await press(screen.getByLabelText('Recentre the map'));
  expect(imagesAt(closure)).toEqual([]);
});

it('gives a picked place a named pin and Navigate, which outlast a drag', async () => {
  const openURL = jest.spyOn(require('expo-linking'), 'openURL').mockResolvedValue(true);
  const airport = { ...beforeLine(900), name: 'Aeroporto' };
  await launchApp({}, '/saved-places');
  await showOnMap(airport);
  await happen(() => screen.getByTestId('map').props.onRegionChangeStart({}, { isGesture: true }));

  expect(imagesAt(airport)).toEqual(['destination']);
  const card = within(screen.getByTestId('destination'));
  expect(card.getByText('Aeroporto')).toBeOnTheScreen();
  await press(card.getByText('Navigate'));
  expect(openURL.mock.lastCall[0]).toContain(`${airport.lat},${airport.lon}`);

  await press(card.getByLabelText('Remove the pin'));
  expect(imagesAt(airport)).toEqual([]);
});

it('folds the location banner to a line on a small phone, and keeps its button', async () => {
  gps.permission = 'denied';
  await launchApp();
  const layout = { width: 320, height: 512 };
  await happen(() => fireEvent(screen.getByTestId('map'), 'layout', { nativeEvent: { layout } }));
  expect(screen.queryByText(/there is no guidance/)).toBeNull();
  expect(screen.getByText('Open settings')).toBeOnTheScreen();

  await press(screen.getByText('Browse-only mode'));
  expect(screen.getByText(/there is no guidance/)).toBeOnTheScreen();
});
