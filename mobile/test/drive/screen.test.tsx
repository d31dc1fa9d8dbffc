import { fireEvent, screen } from '@testing-library/react-native';
import { backend, driveTo, gps, happen, launchApp, standAt, wait } from '../support/phone';

it.each([
  [{ precise: false }, 'Location is only approximate'],
  [{ servicesOn: false }, 'Location is switched off'],
  [{ permission: 'denied' }, 'Guidance has stopped'],
])('names the problem when location changes to %j', async (change, title) => {
  await launchApp();
  Object.assign(gps, change);
  await wait(4);

  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(screen.getByText('Open settings')).toBeOnTheScreen();
  expect(screen.queryByText('Waiting for movement')).toBeNull();
});

it('gives speeds, the limit and the distance in miles and yards', async () => {
  backend.play(['red', 9]);
  await launchApp({ units: 'mph' });
  await driveTo(250, 40);

  expect(screen.getByText('≤ 30 mph')).toBeOnTheScreen();
  expect(screen.getByLabelText('Limit 31 mph')).toBeOnTheScreen();
  expect(screen.getByLabelText('Your speed 25 mph')).toBeOnTheScreen();
  expect(screen.getByText('270 yd')).toBeOnTheScreen();
});

it('offers to stop background guidance only while standing', async () => {
  gps.background = 'granted';
  backend.play(['red', 90]);
  await launchApp({ backgroundGuidance: true });
  await driveTo(200, 30);
  expect(screen.queryByText('Stop background guidance')).toBeNull();

  await standAt(195, 3);
  await happen(() => fireEvent.press(screen.getByText('Stop background guidance')));
  await wait(1);
  expect(gps.task).toBeNull();
  expect(screen.queryByText('Stop background guidance')).toBeNull();
});

it('keeps the card through a long red, when the session has paused', async () => {
  backend.play(['red', 120]);
  await launchApp();
  await driveTo(20, 12);
  await standAt(18, 70, 2);

  expect(require('@/lib/drive/driveStore').useDrive.getState().guidance.session).toBe('paused');
  expect(screen.getByText('Wait for green')).toBeOnTheScreen();
  expect(screen.getByTestId('countdown')).toBeOnTheScreen();
});
