import { beforeLine } from '@tla/sim/stand-in';
import {
  backend,
  driveTo,
  launchLoop,
  launchWithBackground,
  reopen,
  speaker,
  swipeAway,
  wait,
} from './support/phone';

const accident = (more) => ({
  id: 'a1',
  kind: 'accident',
  ...beforeLine(-600),
  street: 'Gran Vía',
  description: '',
  severity: 'high',
  startsAt: '2027-01-01T00:00:00Z',
  endsAt: null,
  ...more,
});

beforeEach(() => backend.play(['red', 900]));

describe('the tone', () => {
  it('passes the silent switch, and lowers music only while it sounds', async () => {
    await launchLoop();
    expect(speaker.mode).toMatchObject({ playsInSilentMode: true, shouldPlayInBackground: true });
    await driveTo(60, 50);
    expect(speaker.musicLowered).toBe(false);
    await wait(1.5);
    expect([speaker.tones, speaker.musicLowered]).toEqual([1, true]);
    await wait(1.5);
    expect(speaker.musicLowered).toBe(false);
  });

  it('sounds again on the next pass, at full volume after a navigator has spoken over it', async () => {
    await launchLoop();
    await driveTo(-60, 50, 12);
    speaker.duck();
    await wait(5);
    await driveTo(-60, 50, 12);
    expect([speaker.tones, speaker.toneVolume]).toEqual([2, 1]);
  });

  it.each([{ muted: true }, { tone: false }])('is silent with %j', async (settings) => {
    const app = await launchLoop(settings);
    await driveTo(20, 50);
    expect([app.shown().warnings, speaker.tones]).toEqual([1, 0]);
  });

  it.each(['throws', 'hangs'])('lets music come back when it %s', async (fault) => {
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
    speaker.fault = fault;
    const app = await launchLoop();
    await driveTo(20, 50);
    expect(app.shown().notice).toEqual({ kind: 'warning' });
    await wait(3);
    expect([speaker.musicLowered, speaker.enabled]).toEqual([false, false]);
    warn.mockRestore();
  });
});

describe('the voice', () => {
  it('reads a high-severity alert once, with music lowered meanwhile', async () => {
    backend.alerts = [accident(), accident({ id: 'a2', kind: 'works', severity: 'med' })];
    await launchLoop();
    await driveTo(600, 40, 1);
    expect(speaker.musicLowered).toBe(true);
    await driveTo(400, 40, 17);
    expect(speaker.said).toEqual([expect.stringMatching(/^Accident.*1\.2 km.*Gran Vía$/)]);
    expect([speaker.musicLowered, speaker.tones]).toEqual([false, 0]);
  });

  it('speaks Spanish in a Spanish voice', async () => {
    backend.alerts = [accident()];
    await launchLoop();
    await require('@/lib/i18n').i18n.changeLanguage('es');
    await driveTo(600, 40, 1);
    expect([speaker.said, speaker.language]).toEqual([[expect.stringMatching(/^Accidente/)], 'es']);
  });

  it('still speaks after the app has been closed and reopened', async () => {
    backend.alerts = [accident()];
    await launchWithBackground();
    await swipeAway();
    await reopen();
    await driveTo(600, 40, 1);
    expect(speaker.said).toHaveLength(1);
  });

  it.each([{ muted: true }, { voice: false }, { alertKinds: ['jam'] }])(
    'says nothing with %j',
    async (settings) => {
      backend.alerts = [accident()];
      await launchLoop(settings);
      await driveTo(600, 40);
      expect(speaker.said).toEqual([]);
    },
  );

  it.each([
    [true, 1],
    [false, 0],
  ])('is cut short by a warning, with the tone setting %s', async (tone, tones) => {
    backend.alerts = [accident()];
    await launchLoop({ tone });
    await driveTo(55, 50, 1);
    expect(speaker.speaking).not.toBeNull();
    await wait(1.2);
    expect([speaker.speaking, speaker.tones, speaker.musicLowered]).toEqual([null, tones, tone]);
  });

  it('is cut short by mute', async () => {
    backend.alerts = [accident()];
    const app = await launchLoop();
    await driveTo(600, 40, 1);
    app.changeSettings({ muted: true });
    await wait(0.2);
    expect([speaker.said.length, speaker.speaking, speaker.musicLowered]).toEqual([1, null, false]);
  });
});
