import { phoneAccelerometer, seededRandom } from '@tla/sim';
import { beforeLine } from '@tla/sim/stand-in';
import { accelerometer, gps, happen, sleep } from './phone';

const STEP_MS = 20;
const STEP_S = STEP_MS / 1000;
const STEPS_A_TURN = 5;

/** A vehicle on the stand-in's road, whose phone feels each move and gets a fix each second. */
export function vehicleAt(metres, kmh = 0) {
  const sensor = phoneAccelerometer(seededRandom(1));
  let elapsedMs = 0;

  function move(wantedMps2) {
    const speedMps = Math.max(0, vehicle.speedMps + wantedMps2 * STEP_S);
    const forwardMps2 = (speedMps - vehicle.speedMps) / STEP_S;
    Object.assign(vehicle, { speedMps, metres: vehicle.metres - speedMps * STEP_S });

    if (vehicle.timersStopped) sleep(STEP_S);
    else jest.advanceTimersByTime(STEP_MS);
    accelerometer.feel(vehicle.sensor.read(0, { speedMps, forwardMps2 }));
    if (elapsedMs % 1000 === 0) {
      const headingDeg = speedMps > 0 ? 0 : undefined;
      gps.deliver({ ...beforeLine(vehicle.metres), speedMps, headingDeg });
    }
    elapsedMs += STEP_MS;
  }

  async function moveUntil(done, wantedMps2 = 0) {
    while (!done()) {
      await happen(() => {
        for (let step = 0; step < STEPS_A_TURN && !done(); step++) move(wantedMps2);
      });
    }
  }

  const vehicle = {
    /** Before the stop line. */
    metres,
    speedMps: kmh / 3.6,
    sensor,
    /** As on a locked phone. */
    timersStopped: false,
    hold(seconds) {
      const untilMs = elapsedMs + seconds * 1000;
      return moveUntil(() => elapsedMs >= untilMs);
    },
    holdTo: (toMetres) => moveUntil(() => vehicle.metres <= toMetres),
    speedUpTo: (toKmh) => moveUntil(() => vehicle.speedMps >= toKmh / 3.6, 1.5),
    brake: (mps2 = 2) => moveUntil(() => vehicle.speedMps === 0, -mps2),
  };
  return vehicle;
}
