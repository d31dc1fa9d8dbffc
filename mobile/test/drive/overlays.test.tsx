import { fireEvent, render, screen } from '@testing-library/react-native';
import { beforeLine, standInCrossing, standInSignal } from '@tla/sim/stand-in';
import { Platform } from 'react-native';
import { signalColors } from '@/constants/theme';
import MapView, { mapWindow, Marker } from '../support/doubles/maps';
import { appState, backend, driveTo, gps, happen, launchApp, wait } from '../support/phone';
import { imagesAt, markers, roadArrowColours } from './onTheMap';

afterEach(() => void (mapWindow.detached = false));

function greenRoad(lights: number) {
  backend.crossings = Array.from({ length: lights }, (_, n) =>
    standInCrossing(`c${n + 1}`, beforeLine(-150 * n)),
  );
  backend.signals = (now) =>
    backend.crossings.map(({ approaches }) =>
      standInSignal('green', 44.9, now, { approachId: approaches[0].id }),
    );
}

it('the double goes wrong as the library does, when children are inserted and moved', () => {
  const here = { lat: 42, lon: -8 };
  const images = { a: { testUri: 'a.png' }, b: { testUri: 'b.png' } };
  const map = (zIndexes) => (
    <MapView>
      {Object.entries(zIndexes).map(([name, zIndex]) => (
        <Marker
          key={name}
          coordinate={{ latitude: here.lat, longitude: here.lon }}
          icon={images[name]}
          image={images[name]}
          zIndex={zIndex}
        />
      ))}
    </MapView>
  );
  render(map({ a: 2 }));
  screen.rerender(map({ a: 2, b: 1 }));
  if (Platform.OS === 'android') {
    screen.rerender(map({}));
    expect(imagesAt(here)).toEqual(['a']);
  } else {
    screen.rerender(map({ a: 2, b: 3 }));
    expect(imagesAt(here)).toContain('default-red-pin');
  }
});

it('leaves no arrow or lamp behind, and loses no icon, along a road of lights', async () => {
  greenRoad(4);
  await launchApp();
  for (const [n, crossing] of backend.crossings.entries()) {
    await driveTo(50 - 150 * n, 45, 11);
    expect(roadArrowColours()).toEqual([signalColors.green, signalColors.green]);
    expect(imagesAt(crossing)).toEqual(['lamp-green', 'digit-4', expect.any(String)]);
    await wait(1);
  }
  await driveTo(-500, 45, 7);

  expect(roadArrowColours()).toEqual([]);
  expect(new Set(backend.crossings.flatMap(imagesAt))).toEqual(new Set(['dot-unknown']));
});

it('leaves nothing behind that changed while another app was in front', async () => {
  gps.background = 'granted';
  greenRoad(1);
  await launchApp({ backgroundGuidance: true });
  await driveTo(400, 45);
  await happen(() => appState.set('background'));
  await driveTo(-50, 45, 35);
  await happen(() => appState.set('active'));
  await driveTo(-75, 45, 1);

  expect(roadArrowColours()).toEqual([]);
  expect(imagesAt(backend.crossings[0])).toEqual(['dot-unknown']);
});

it('leaves no countdown behind that ended while another tab was open', async () => {
  greenRoad(1);
  await launchApp();
  await wait(2);
  expect(imagesAt(backend.crossings[0])).toHaveLength(3);

  mapWindow.detached = true;
  backend.signals = () => [];
  await wait(12);
  mapWindow.detached = false;
  expect(imagesAt(backend.crossings[0])).toEqual(['lamp-unknown']);
});

it('reuses its markers, so that they do not pile up over a shift', async () => {
  greenRoad(4);
  await launchApp();
  const toggle = () => happen(() => fireEvent.press(screen.getByText('Lights')));
  const made = screen.UNSAFE_getAllByType(Marker).length;
  for (let round = 0; round < 5; round++) {
    await toggle();
    expect(markers()).toEqual([]);
    await toggle();
  }
  expect(screen.UNSAFE_getAllByType(Marker)).toHaveLength(made);
});
