import { standInSignal } from '@tla/sim/stand-in';
import { backend, driveTo, launchLoop, standAt, wait } from './support/phone';

test.each([-0.6, 0, 0.35, 1.2])(
  'a sure red that ends %f s late is green within 0.3 s',
  async (late) => {
    const { shown } = await launchLoop();
    const dueAt = Date.now() + 9_250;
    backend.signals = (now) => [
      now < dueAt + late * 1000
        ? standInSignal('red', Math.max(0, dueAt - now) / 1000, now, { marginSeconds: 2 })
        : standInSignal('green', 30, now),
    ];
    await driveTo(20, 12, 3);
    await standAt(18, 4);
    await wait(2.25 + late - 0.05);
    expect(shown()).toMatchObject({ phase: 'red', countdownS: 1, silence: null });
    await wait(0.35);
    expect(shown().phase).toBe('green');

    const asked = backend.polls().length;
    await standAt(18, 10);
    expect(backend.polls().length - asked).toBeLessThanOrEqual(11);
  },
);

test('a marker does not grey out between answers that are already a second old', async () => {
  const { watchCrossings, signalView } = await launchLoop();
  backend.signals = (now) => [standInSignal('green', 30, now - 1_400)];
  watchCrossings('map', ['c1']);
  for (let tick = 0; tick < 60; tick++) {
    await wait(0.1);
    expect(signalView(backend.crossings[0].approaches)).toMatchObject({
      phase: 'green',
      countdownStale: false,
    });
  }
});
