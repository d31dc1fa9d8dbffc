import { screen, within } from '@testing-library/react-native';
import { standInSignal } from '@tla/sim/stand-in';
import { signalColors } from '@/constants/theme';
import { backend, driveTo, launchApp, standAt } from '../support/phone';

const card = () => within(screen.getByTestId('guidance-card'));

/** Ends `metres` before a light that then has `seconds` left. */
async function meet(metres, kmh, phase, seconds, more = {}) {
  await launchApp();
  const endsAt = Date.now() + (2 + seconds) * 1000;
  backend.signals = (now) => [standInSignal(phase, (endsAt - now) / 1000, now, more)];
  await driveTo(metres, kmh, 2);
}

const WINDOW = { confidence: 0.3, window: { earliestSeconds: 30, confidence: 0.9 } };

test.each([
  ['≥ 15 km/h', 'Green on arrival', 80, 40, 'green', 35, WINDOW],
  ['Prepare to stop', 'Timing not known that far ahead', 270, 30, 'amber', 1, {}],
  ['30–40 km/h', 'To meet the green', 250, 20, 'red', 20, { greenSeconds: 13 }],
  ['≤ 20 km/h', 'For this light’s next green', 260, 50, 'green', 4, { secondsToGreen: 42 }],
])('the card says "%s", and why: %s', async (headline, hint, ...light) => {
  await meet(...light);
  expect(card().getByText(headline)).toBeOnTheScreen();
  expect(card().getByText(hint)).toBeOnTheScreen();
});

test('a light that turns green for a standing driver has words of its own', async () => {
  await meet(10, 12, 'red', 20);
  await standAt(8, 4);
  backend.play(['green', 20]);
  await standAt(8, 2);
  expect(card().getByText('The light is green')).toBeOnTheScreen();
});

test('S6: a feed that has stopped behind a working server greys the card, and says so', async () => {
  await meet(150, 40, 'green', 35, WINDOW);
  expect(card().getByTestId('green-band')).toHaveStyle({ backgroundColor: signalColors.green });
  const last = backend.signals(Date.now());
  backend.signals = () => last;
  await driveTo(105.6, 40);
  expect(card().getByTestId('green-band')).toHaveStyle({ backgroundColor: signalColors.unknown });
  expect(card().getByLabelText('Green, delayed')).toBeOnTheScreen();
  expect(card().getByText('Data delayed')).toBeOnTheScreen();
  expect(screen.getByText(/^Live data unavailable/)).toBeOnTheScreen();
});

test.each([
  ['red', 'green', /^Bus: Green/],
  ['green', 'red', /^Green/],
])('V1: a bus sees its own signal marked, beside a %s for all', async (general, own, beside) => {
  const [crossing] = backend.crossings;
  crossing.reservedApproaches = [{ ...crossing.approaches[0], id: 'c1-bus', vehicles: ['bus'] }];
  backend.signals = (now) => [
    standInSignal(general, 0, now, { confidence: 0 }),
    standInSignal(own, 0, now, { confidence: 0, approachId: 'c1-bus' }),
  ];
  await launchApp({ vehicle: 'bus' });
  await driveTo(200, 40, 2);
  expect(card().getByLabelText('Red')).toBeOnTheScreen();
  expect(card().getByLabelText(beside)).toBeOnTheScreen();
  expect(card().getByText('Bus')).toBeOnTheScreen();
});

test('a crossing with no name goes by its number, and a mark says that only GPS is in use', async () => {
  backend.crossings[0].name = '';
  await meet(150, 40, 'green', 30);
  expect(card().getByText('Crossing 1')).toBeOnTheScreen();
  expect(card().getByText('GPS only')).toBeOnTheScreen();
});
