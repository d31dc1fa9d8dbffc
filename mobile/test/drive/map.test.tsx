import { fireEvent, screen } from '@testing-library/react-native';
import { distanceM, movePlace } from '@tla/core';
import { beforeLine, standInCrossing, standInSignal } from '@tla/sim/stand-in';
import { signalColors } from '@/constants/theme';
import { backend, driveTo, fixAt, happen, launchApp, standAt, wait } from '../support/phone';
import { imagesAt, markers, placeOf, roadArrowColours } from './onTheMap';

const lastCamera = () => require('react-native-maps').camera.setCamera.mock.lastCall[0];

it('draws a countdown from prepared images, and leaves out crossings far from view', async () => {
  const [near, far] = [standInCrossing(), standInCrossing('c2', beforeLine(-4_000))];
  backend.crossings = [near, far];
  backend.signals = (now) => [standInSignal('red', 27.9, now)];
  await launchApp();
  await driveTo(200, 30);

  expect(imagesAt(near)).toEqual(['lamp-red', 'digit-2', 'digit-8']);
  expect(imagesAt(far)).toEqual([]);
  for (const { props } of markers()) {
    expect(props).toMatchObject({ tracksViewChanges: false });
    expect(props.children).toBeUndefined();
    expect(props.anchor.x).toBeGreaterThanOrEqual(0);
    expect(props.anchor.x).toBeLessThanOrEqual(1);
  }
});

it('shows the most restrictive turn on the marker of a farther junction where the road ends', async () => {
  const junction = standInCrossing('c2', beforeLine(-80));
  const turn = (way) => ({ ...junction.approaches[0], id: `c2-${way}`, movements: [way] });
  backend.crossings = [standInCrossing(), { ...junction, approaches: ['right', 'left'].map(turn) }];
  backend.signals = (now) => [
    standInSignal('green', 30, now),
    standInSignal('green', 30, now, { approachId: 'c2-right' }),
    standInSignal('red', 30, now, { approachId: 'c2-left' }),
  ];
  await launchApp();
  await driveTo(60, 30);
  expect(imagesAt(junction)).toContain('lamp-red');
});

describe.each([
  ['car', 'green'],
  ['taxi', 'green'],
  ['bus', 'red'],
])('V1: beside a red bus lane, for a %s', (vehicle, colour) => {
  it(`the markers are ${colour}, browsing and driving`, async () => {
    backend.crossings = [standInCrossing(), standInCrossing('c2', beforeLine(-200))].map(
      (crossing) => ({
        ...crossing,
        reservedApproaches: [
          { ...crossing.approaches[0], id: `${crossing.id}-bus`, vehicles: ['bus'] },
        ],
      }),
    );
    backend.signals = (now) =>
      backend.crossings.flatMap(({ id, approaches }) => [
        standInSignal('green', 30, now, { approachId: approaches[0].id }),
        standInSignal('red', 30, now, { approachId: `${id}-bus` }),
      ]);
    const lamps = () => backend.crossings.map((crossing) => imagesAt(crossing)[0]);
    await launchApp({ vehicle });
    await wait(2);
    expect(lamps()).toEqual([`lamp-${colour}`, `lamp-${colour}`]);
    await driveTo(100, 30);
    expect(lamps()).toEqual([`lamp-${colour}`, `lamp-${colour}`]);
  });
});

it.each([
  ['with', 0.9, [signalColors.unknown, signalColors.unknown]],
  ['without', 0.3, []],
])('S6: a green %s a countdown looks delayed from 3 s', async (_, confidence, arrow) => {
  backend.signals = (now) => [standInSignal('green', 60, now, { confidence })];
  await launchApp();
  await driveTo(200, 30);
  backend.faults['/signals'] = 'down';
  await driveTo(167, 30);

  expect(imagesAt(backend.crossings[0])).toEqual(['lamp-delayed']);
  expect(screen.getByLabelText(/^Cruce c1: Green.*delayed/i)).toBeOnTheScreen();
  expect(roadArrowColours()).toEqual(arrow);
});

it('takes the colour off a light once it is behind', async () => {
  backend.play(['green', 60]);
  await launchApp();
  await driveTo(30, 36);
  expect(imagesAt(backend.crossings[0])).toContain('lamp-green');

  await driveTo(-40, 36, 7);
  expect(imagesAt(backend.crossings[0])).toEqual(['dot-unknown']);
});

it('follows the vehicle heading up, with the arrow on the road in its colour', async () => {
  backend.play(['green', 40]);
  await launchApp();
  await driveTo(150, 40);

  expect(distanceM(placeOf(lastCamera().center), beforeLine(150))).toBeLessThan(5);
  expect(lastCamera()).toMatchObject({ heading: 0, pitch: 45, zoom: expect.any(Number) });
  expect(roadArrowColours()).toEqual([signalColors.green, signalColors.green]);

  let place = beforeLine(150);
  for (const headingDeg of [20, 45, 70, 90, 90, 90, 90]) {
    await wait(1);
    place = movePlace(place, headingDeg, 40 / 3.6);
    await fixAt(150, 40, { ...place, headingDeg });
  }
  expect(Math.abs(lastCamera().heading - 90)).toBeLessThan(5);
});

it('redraws the countdown and its marker on a tick, and not the map', async () => {
  backend.play(['red', 90]);
  await launchApp();
  await driveTo(30, 12);
  await standAt(28, 8);
  const drawn = () => ({
    map: screen.getByTestId('map').props,
    countdown: screen.getByTestId('countdown').props.children,
    marker: imagesAt(backend.crossings[0]),
  });
  const before = drawn();

  await standAt(28, 3);
  expect(drawn().countdown).toBe(before.countdown - 3);
  expect(drawn().marker).not.toEqual(before.marker);
  expect(drawn().map === before.map).toBe(true);
});

it('lets a standing driver drag the map, and takes it back at speed', async () => {
  backend.play(['red', 90]);
  await launchApp();
  await driveTo(200, 12);
  await standAt(198, 3);
  await happen(() => screen.getByTestId('map').props.onRegionChangeStart({}, { isGesture: true }));
  expect(screen.getByLabelText('Recentre the map')).toBeOnTheScreen();

  await driveTo(160, 30);
  expect(screen.getByTestId('map').props.scrollEnabled).toBe(false);
  expect(distanceM(placeOf(lastCamera().center), beforeLine(160))).toBeLessThan(5);
});

it('shades zones in force, and gives only a recent figure on a car park', async () => {
  const polygon = [beforeLine(0), beforeLine(50), beforeLine(50, 50)].map((at) => [at.lat, at.lon]);
  const zone = { kind: 'school', limitKmh: 30, polygon };
  backend.zones = [
    { ...zone, id: 'morning', activeHours: 'Mo-Fr 08:30-09:30' },
    { ...zone, id: 'afternoon', activeHours: 'Mo-Fr 14:00-15:00' },
  ];
  const carPark = (id, metres, ageMinutes) => ({
    id,
    name: id,
    ...beforeLine(metres),
    capacity: 200,
    freeSpaces: 104,
    updatedAt: new Date(Date.now() - ageMinutes * 60_000).toISOString(),
  });
  const [recent, old] = (backend.carParks = [carPark('A', -300, 2), carPark('B', -700, 20)]);
  await launchApp();
  await wait(1);

  expect(screen.getAllByTestId('polygon')).toHaveLength(1);
  expect(imagesAt(recent)).toEqual(['car-park-counted', 'digit-1', 'digit-0', 'digit-4']);
  expect(imagesAt(old)).toEqual(['car-park']);

  fireEvent.press(screen.getByText('Car parks'));
  expect(imagesAt(recent)).toEqual([]);
});
