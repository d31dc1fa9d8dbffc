import { backend, driveTo, happen, launchWithBackground, leave, speaker } from './support/phone';

async function meetRed(settings, offScreen = false) {
  const app = await launchWithBackground(settings);
  await driveTo(335.6, 50);
  if (offScreen) await leave();
  backend.play(['red', 32], ['green', 30]);
  await driveTo(280, 50);
  return app;
}

test.each([
  [{}, true, []],
  [{ spokenAdvice: 'offScreen' }, false, []],
  [{ spokenAdvice: 'offScreen' }, true, ['At most 30 km/h']],
  [{ spokenAdvice: 'always', voice: false }, false, ['At most 30 km/h']],
  [{ spokenAdvice: 'always', muted: true }, false, []],
])('with %j, and off screen: %s, the voice says %j', async (settings, offScreen, said) => {
  await meetRed(settings, offScreen);
  expect(speaker.said).toEqual(said);
});

test('advice that can no longer be checked is taken back', async () => {
  await meetRed({ spokenAdvice: 'always' });
  backend.faults['/signals'] = 'down';
  await driveTo(241, 35);
  expect(speaker.said).toEqual(['At most 30 km/h', 'Data delayed. Watch the light']);
});

test('advice that fell due under mute is said once mute is lifted', async () => {
  const { changeSettings } = await meetRed({ spokenAdvice: 'always', muted: true });
  await happen(() => changeSettings({ muted: false }));
  await driveTo(266, 50, 1);
  expect(speaker.said).toEqual(['At most 30 km/h']);
});
