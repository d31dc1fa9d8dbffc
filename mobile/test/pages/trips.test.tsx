import { screen } from '@testing-library/react-native';
import { putSample } from '../storage/device';
import { backend, driveTo, killApp, standAt } from '../support/phone';
import { answerDialog, open, press, launchAt } from './fixtures';

const EMPTY = /^No trips yet/;
const listedTrips = () => screen.queryAllByLabelText(/^Delete the trip/);

async function driveThroughGreen() {
  backend.play(['green', 90]);
  await driveTo(-100, 36, 30);
}

test('check 10: a drive and 5 minutes at a stand leave one trip, which can be deleted', async () => {
  await launchAt('/trips');
  expect(screen.getByText(EMPTY)).toBeOnTheScreen();
  await open('/');

  await driveThroughGreen();
  await standAt(-100, 5 * 60, 2);
  await open('/trips');
  expect(listedTrips()).toHaveLength(1);
  for (const count of ['Lights met: 1', 'Green passes: 1', 'Red-risk warnings: 0']) {
    expect(screen.getByLabelText(count)).toBeOnTheScreen();
  }
  expect(screen.getByText(/^1 min · (2[6-9]0|300) m$/)).toBeOnTheScreen();

  await press(/^Delete the trip/);
  await answerDialog('Delete');
  await standAt(-100, 90, 2);
  expect(screen.getByText(EMPTY)).toBeOnTheScreen();

  killApp();
  await launchAt('/trips', null);
  expect(screen.getByText(EMPTY)).toBeOnTheScreen();
});

test('N2: a trip is listed once paused, and driving on continues it', async () => {
  await launchAt('/');
  await driveTo(900, 8, 10);
  await standAt(900, 66, 2);
  await open('/trips');
  expect(listedTrips()).toHaveLength(1);

  await driveTo(878, 8, 10);
  await standAt(878, 66, 2);
  await open('/trips');
  expect(listedTrips()).toHaveLength(1);
});

test('N2: an app killed mid-trip lists the trip so far', async () => {
  await launchAt('/');
  await driveThroughGreen();
  killApp();
  await launchAt('/trips', null);
  expect(screen.getByLabelText('Green passes: 1')).toBeOnTheScreen();
});

test('a demo drive is marked, and clearing all trips asks first', async () => {
  await putSample();
  await launchAt('/trips', { logTrips: true });
  expect(screen.getAllByText('Demo')).toHaveLength(1);
  expect(screen.getByText('22 min · 4.6 mi')).toBeOnTheScreen();

  await press('Clear all');
  await answerDialog('Cancel');
  expect(listedTrips()).toHaveLength(2);

  await press('Clear all');
  await answerDialog('Clear all');
  killApp();
  await launchAt('/trips', null);
  expect(screen.getByText(EMPTY)).toBeOnTheScreen();
});
