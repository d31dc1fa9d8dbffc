import { screen, within } from '@testing-library/react-native';
import { replayLine } from '@tla/core';
import { beforeLine, scriptedSignal, standInCrossing, standInSignal } from '@tla/sim/stand-in';
import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { answerDialog, launchAt, open, press } from './pages/fixtures';
import {
  backend,
  comeBack,
  driveTo,
  files,
  happen,
  killApp,
  launchLoop,
  leave,
  MORNING,
  sleep,
  standAt,
  wait,
} from './support/phone';
import { vehicleAt } from './support/vehicle';

const CLI = path.join(__dirname, '../../cli/src/main.ts');

const linesOf = (text) =>
  text
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
const logText = () => require('@/lib/drive/drives').latestDriveLog().text();
const logged = (type) => linesOf(logText()).filter((line) => line.type === type);
const secondsOf = (events) => (events.at(-1).at - events[0].at) / 1000;
const dialog = () => within(screen.getByTestId('dialog'));

const replay = (input) =>
  linesOf(
    execFileSync(process.execPath, ['--import', 'tsx', CLI, 'replay'], {
      input,
      encoding: 'utf8',
      maxBuffer: Infinity,
    }),
  );

/** A light every 250 m, each at its own point of a 60 s cycle. */
function lightTheRoad(lights) {
  backend.crossings = Array.from({ length: lights }, (_, n) =>
    standInCrossing(`c${n}`, beforeLine(250 * n)),
  );
  const cycle = [
    ['green', 27],
    ['amber', 3],
    ['red', 30],
  ] as const;
  backend.signals = (now) =>
    backend.crossings.map(({ id }, n) => ({
      ...scriptedSignal(cycle, now - ((now - MORNING + n * 17_000) % 60_000), now),
      approachId: `${id}-a1`,
    }));
}

describe('the drive log', () => {
  it('replays, after its first 10 s, as what the card showed', async () => {
    lightTheRoad(12);
    const app = await launchLoop({ vehicle: 'van', units: 'mph' });
    const shown = new Map();
    app.useDrive.subscribe(({ guidance }) => shown.set(guidance.at, replayLine(guidance)));
    const car = vehicleAt(2_900);
    for (let stops = 0; stops < 7; stops++) {
      await car.hold(4);
      await car.speedUpTo(45);
      await car.hold(20);
      await car.brake();
    }
    await car.hold(10);

    // Of several ticks at one moment, the last stayed on show.
    const replayed = [...new Map(replay(logText()).map((line) => [line.at, line])).values()];
    const settled = replayed.filter(({ at }) => at >= replayed[0].at + 10_000);
    // The replay learns the speed's lag afresh, so a change can come a tick or two early or late.
    for (const { at, warnings, distanceM, ...card } of settled) {
      const around = [...shown.values()].filter((line) => Math.abs(line.at - at) <= 200);
      for (const [field, value] of Object.entries(card)) {
        expect(around.map((line) => line[field])).toContainEqual(value);
      }
      const { approachId, distanceM: shownM } = shown.get(at);
      if (approachId === card.approachId) expect(Math.abs(distanceM - shownM)).toBeLessThan(1);
    }

    const warned = (first, last) => last.warnings - first.warnings;
    const ends = [settled[0], settled.at(-1)];
    expect(warned(...ends)).toBe(warned(...ends.map(({ at }) => shown.get(at))));
    expect(warned(...ends)).toBeGreaterThan(0);
    expect(new Set(settled.map(({ arrow }) => arrow)).size).toBeGreaterThanOrEqual(3);
  });

  it('holds the last 3 minutes of driving, however long the wait since', async () => {
    await launchLoop();
    await driveTo(500, 36, 240);
    await standAt(495, 900, 5);
    await leave();
    sleep(3_600);
    await comeBack();
    await standAt(495, 5);

    const moving = logged('fix').filter(({ speedMs }) => speedMs > 0);
    expect(secondsOf(moving)).toBeGreaterThan(170);
    expect(secondsOf(moving)).toBeLessThanOrEqual(185);
    expect(secondsOf(logged('tick'))).toBeLessThanOrEqual(365);
  });

  it('keeps only the nearby lights of an answer for the whole city', async () => {
    lightTheRoad(200);
    const app = await launchLoop();
    await standAt(100, 2);
    app.watchCrossings('map', 'all');
    await standAt(100, 3);
    expect(backend.polls().map(({ ids }) => ids)).toContain(null);
    const ids = logged('signals').flatMap(({ answer }) =>
      answer.items.map((one) => one.approachId),
    );
    expect([...new Set(ids)].sort()).toEqual(['c0-a1', 'c1-a1', 'c2-a1']);
  });
});

describe('Report a wrong light', () => {
  async function driveAndStop() {
    backend.signals = (now) => [standInSignal('green', 60, now)];
    await launchAt('/');
    await driveTo(100, 30, 6);
    await standAt(95, 6);
    await open('/more');
  }
  async function share() {
    await press(/Report a wrong light/);
    await answerDialog('Share the file');
  }

  it('says that the file holds positions, and hands it to the share sheet alone', async () => {
    await driveAndStop();
    await press(/Report a wrong light/);
    expect(dialog().getByText(/holds your positions/)).toBeOnTheScreen();
    expect(files.cache.size).toBe(0);

    await answerDialog('Share the file');
    const [{ uri, text }] = files.shared;
    expect(uri).toMatch(/wrong-light-2027-01-1\d-\d{4}\.jsonl$/);
    expect(linesOf(text).filter(({ type }) => type === 'fix')).toHaveLength(13);
    expect(text).not.toContain(require('@/lib/stores').deviceId());
    expect(backend.batches).toEqual([]);
  });

  it('shares nothing before a drive, or while the vehicle creeps', async () => {
    await launchAt('/more');
    await press(/Report a wrong light/);
    expect(dialog().getByText(/^There is no drive/)).toBeOnTheScreen();
    await answerDialog('OK');

    await driveTo(100, 7, 6);
    await press(/Report a wrong light/);
    expect(dialog().getByText(/^Stop somewhere safe/)).toBeOnTheScreen();
    expect(dialog().queryByText('Share the file')).toBeNull();
  });

  it('says so when the file cannot be written', async () => {
    await driveAndStop();
    files.diskFull = true;
    await share();
    expect(dialog().getByText(/could not be shared/)).toBeOnTheScreen();
  });

  it.each([
    ['at the next launch', () => (killApp(), launchLoop(null))],
    ['by Clear data', () => happen(require('@/lib/stores/clearData').clearData)],
  ])('has its file and its positions deleted %s', async (_when, then) => {
    await driveAndStop();
    await share();
    expect(files.cache.size).toBe(1);
    await then();
    await wait(1);
    expect([files.cache.size, logText()]).toEqual([0, '']);
  });
});
