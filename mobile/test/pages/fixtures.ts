import { fireEvent, screen, within } from '@testing-library/react-native';
import { beforeLine } from '@tla/sim/stand-in';
import { router } from 'expo-router';
import { happen, launchApp, MORNING, wait } from '../support/phone';

export const minutesAgo = (minutes: number) => new Date(MORNING - minutes * 60_000).toISOString();

export const carPark = (id: string, name: string, more = {}) => ({
  id,
  name,
  ...beforeLine(500),
  capacity: 300,
  freeSpaces: 42,
  updatedAt: minutesAgo(1),
  ...more,
});

export const travelTime = (more = {}) => ({
  id: 't1',
  destinationName: 'Hospital',
  originName: 'Porto',
  minutes: 11.6,
  trend: 'up',
  updatedAt: minutesAgo(1),
  ...beforeLine(2000),
  ...more,
});

export const incident = (more = {}) => ({
  id: 'a1',
  kind: 'closure',
  ...beforeLine(3000),
  street: 'Rúa Nova',
  description: '',
  severity: 'med',
  startsAt: minutesAgo(30),
  endsAt: null,
  ...more,
});

/** An answer that the stand-in would not give by itself. */
export const answering = (answer: object) => ({
  body: {
    serverTime: minutesAgo(0),
    origin: 'live',
    updatedAt: null,
    stale: true,
    items: [],
    ...answer,
  },
});

/** Starts the app at a route, and lets that screen's own requests finish. */
export async function launchAt(route: string, settings: object | null = {}) {
  const view = await launchApp(settings, route);
  await wait(0.2);
  return view;
}

/** The native tab bar on iOS has nothing that a test can press. */
export async function open(route: string) {
  await happen(() => router.navigate(route));
  await wait(0.2);
}

/** Leaves out the Drive Map, which stays mounted behind the page. */
export const page = () => within(screen.getByTestId('page'));

async function pressIn(scope, name: string | RegExp, role: string) {
  await happen(() => fireEvent.press(scope.getByRole(role, { name })));
  await wait(0.2);
}

export const press = (name: string | RegExp, role = 'button') => pressIn(screen, name, role);

export const answerDialog = (name: string) =>
  pressIn(within(screen.getByTestId('dialog')), name, 'button');
