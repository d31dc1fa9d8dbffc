import { bearingDeg, distanceM, movePlace, type Crossing, type EventOf } from '@tla/core';
import { standInCrossing, standInSignal } from '@tla/sim/stand-in';
import { askToReport, downloadReport, readDrive, replay } from './support/driveLogs.ts';
import { recordingsDir } from './support/needs.ts';
import { expect, test } from './support/test.ts';

// The drive is real, and the lights are placed on it: where the driver stopped, and where they did not.

const AT = { stopped: 113_000, greenAgain: 133_000, droveThrough: 181_000, parked: 201_000 };

const recordings = recordingsDir();

/** A light `aheadM` past the last of these fixes, on the road that they trace. */
function lightAfter(fixes: EventOf<'fix'>[], id: string, aheadM: number): Crossing {
  const last = fixes.at(-1)!;
  const road = fixes.slice(-25).filter((fix) => distanceM(fix, last) > 12);
  const bearing = bearingDeg(road.at(-1)!, last);
  const line = movePlace(last, bearing, aheadM);
  const crossing = standInCrossing(id, line);
  Object.assign(crossing.approaches[0]!, {
    bearingDeg: bearing,
    path: [...road, line].map(({ lat, lon }) => [lat, lon]),
  });
  return crossing;
}

test('on a real drive, a stop is counted down and a red run is flashed', async ({
  city,
  driver,
  page,
}) => {
  test.skip(!recordings, 'The recordings are not at hand');
  const log = readDrive(recordings!, 'regensburg-android-16');
  const fixesTo = (until: number) => log.filter(({ type, at }) => type === 'fix' && at <= until);
  city.crossings = [
    lightAfter(fixesTo(AT.stopped), 'c1', 3),
    lightAfter(fixesTo(AT.droveThrough), 'c2', 0),
  ];

  let at = 0;
  const redUntil = (approachId: string, greenAt: number, now: number) =>
    at < greenAt
      ? standInSignal('red', (greenAt - at) / 1000, now, { approachId })
      : standInSignal('green', 30, now, { approachId });
  city.signals = (now) => [
    redUntil('c1-a1', AT.greenAgain, now),
    redUntil('c2-a1', AT.parked, now),
  ];
  async function playTo(until: number) {
    for (const fix of fixesTo(until)) if (fix.at > at) await driver.play(log, (at = fix.at));
  }
  await driver.openWithoutMap();

  await test.step('the stop gets a countdown, "Stop" and no flash', async () => {
    await playTo(AT.stopped - 5_000);
    await expect(driver.card.getByLabel(/^Red, 2\d seconds$/)).toBeVisible();
    await expect(driver.card.getByText('Stop', { exact: true })).toBeVisible();
    await playTo(AT.greenAgain - 5_000);
    await expect(driver.card.getByLabel(/^Red, \d seconds$/)).toBeVisible();
    expect(await driver.observed()).toMatchObject({ flashes: 0, tones: 0 });
  });

  await test.step('the drive through a red gets one flash', async () => {
    await playTo(AT.droveThrough - 2_000);
    expect(await driver.observed()).toMatchObject({ flashes: 1, tones: 1 });
    await playTo(AT.parked);
    expect(await driver.observed()).toMatchObject({ flashes: 1, tones: 1 });
  });

  await test.step('its report replays that warning, with the sensor in use', async () => {
    await askToReport(page);
    const ticks = replay(await downloadReport(page));

    const nearStop = ticks.filter((tick) => tick.approachId === 'c1-a1' && tick.distanceM < 60);
    expect(new Set(nearStop.map(({ sensorInUse }) => sensorInUse))).toEqual(new Set([true]));
    expect(ticks.find(({ warnings }) => warnings > 0)).toMatchObject({
      approachId: 'c2-a1',
      sensorInUse: true,
    });
    expect(ticks.at(-1).warnings).toBe(1);
  });
});
