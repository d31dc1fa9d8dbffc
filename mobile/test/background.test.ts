import { Platform } from 'react-native';
import {
  accelerometer,
  appState,
  backend,
  comeBack,
  device,
  driveTo,
  fixAt,
  gps,
  happen,
  launchLoop,
  launchWithBackground,
  leave,
  sleep,
  speaker,
  standAt,
  wait,
} from './support/phone';

const noticeTitles = () => device.notices.map(({ title }) => title);

describe('with background guidance', () => {
  it('is turned on by the permission, and starts its service while on screen', async () => {
    gps.background = 'undetermined';
    const app = await launchLoop();
    expect(gps.task).toBeNull();
    await happen(require('@/lib/device/permissions').askForBackground);
    await wait(0.2);
    expect(gps.serviceRunning).toBe(true);
    expect(app.useDrive.getState().backgroundRunning).toBe(true);
  });

  it('stays off when the permission is refused', async () => {
    Object.assign(gps, { background: 'undetermined', answer: 'denied' });
    const app = await launchLoop();
    await happen(require('@/lib/device/permissions').askForBackground);
    await wait(0.2);
    expect(gps.task).toBeNull();
    expect(app.useSettings.getState().backgroundGuidance).toBe(false);
  });

  it('polls and warns by fixes alone on a locked phone, with the tone and a notice', async () => {
    backend.play(['red', 60]);
    const app = await launchWithBackground();
    await leave();
    await driveTo(60, 50, 12, sleep);
    expect(backend.polls().length).toBeGreaterThanOrEqual(12);
    expect(app.shown()).toMatchObject({ phase: 'red', countdownStale: false, warnings: 0 });

    sleep(1);
    await fixAt(46, 50);
    expect(speaker.tones).toBe(1);
    expect([...device.tray.values()]).toMatchObject([{ body: 'Cruce c1' }]);

    sleep(1);
    await driveTo(-24, 50, 4, sleep);
    expect(device.notices).toHaveLength(1);
    expect(device.tray.size).toBe(0);
    expect(speaker.musicLowered).toBe(false);
  });

  it('guides when the driver leaves just as the service starts', async () => {
    backend.play(['green', 60]);
    gps.background = 'granted';
    const app = await launchLoop();
    app.changeSettings({ backgroundGuidance: true });
    app.pulse();
    await Promise.resolve();
    await leave();
    await driveTo(100, 40, 4, sleep);
    expect(app.shown().arrow).toBe('green');
  });

  it('keeps the alerts fresh on a locked phone', async () => {
    await launchWithBackground();
    await leave();
    await driveTo(400, 40, 70, sleep);
    expect(backend.requests.filter(({ path }) => path === '/alerts').length).toBeGreaterThan(1);
  });

  it('rests at a rank without losing its service, and guides again on setting off', async () => {
    backend.play(['green', 9000]);
    const app = await launchWithBackground();
    await driveTo(280, 20);
    await leave();
    await standAt(275, 400, 5, sleep);
    expect(gps.task.options.timeInterval).toBe(5_000);
    expect(gps.serviceRunning).toBe(true);
    expect(accelerometer.running).toBe(false);

    const asked = backend.requests.length;
    await standAt(275, 600, 5, sleep);
    expect(backend.requests).toHaveLength(asked);

    sleep(1);
    await driveTo(200, 30, 8, sleep);
    expect(gps.task.options.timeInterval).toBe(1_000);
    expect(app.shown()).toMatchObject({ session: 'driving', arrow: 'green' });
  });

  it('ends after two hours parked, says so, and starts again when opened', async () => {
    const app = await launchWithBackground();
    await driveTo(280, 20);
    await leave();
    await standAt(275, 2 * 3600, 60, sleep);
    expect(gps.task).not.toBeNull();
    await standAt(275, 600, 60, sleep);
    expect(gps.task).toBeNull();
    expect(noticeTitles()).toEqual(['Guidance is off']);

    await comeBack();
    expect(app.useDrive.getState().backgroundRunning).toBe(true);
    expect(device.tray.size).toBe(0);
  });

  it('ends when the driver stops it, until the app is next opened', async () => {
    const app = await launchWithBackground();
    app.stopBackgroundGuidance();
    await wait(30);
    await leave();
    expect(gps.task).toBeNull();
    await comeBack();
    expect(gps.serviceRunning).toBe(true);
  });

  it('says that guidance is off when location is lost off screen', async () => {
    await launchWithBackground();
    await leave();
    gps.servicesOn = false;
    await wait(4);
    expect(gps.task).toBeNull();
    expect(device.notices).toMatchObject([{ body: expect.stringMatching(/position/) }]);
  });

  it('takes a fix once when both the watch and the task deliver it', async () => {
    await launchWithBackground();
    const feed = jest.spyOn(require('@/lib/drive/drives').drives.real, 'feed');
    await fixAt(200, 40);
    expect(feed.mock.calls.filter(([{ type }]) => type === 'fix')).toHaveLength(1);
  });
});

describe('without it', () => {
  it('stops on leaving the screen, and shows nothing old on coming back', async () => {
    backend.play(['green', 20], ['red', 600]);
    const app = await launchLoop();
    await driveTo(100, 50);
    expect(app.shown().arrow).toBe('green');

    await leave();
    const asked = backend.requests.length;
    expect(app.shown()).toMatchObject({ phase: null, arrow: null, advice: null });
    await wait(120);
    expect(backend.requests).toHaveLength(asked);
    expect([gps.watches.size, accelerometer.running]).toEqual([0, false]);

    const phases = new Set();
    app.useDrive.subscribe(({ guidance }) => phases.add(guidance.phase));
    await comeBack();
    await driveTo(200, 40);
    expect(app.shown()).toMatchObject({ phase: 'red' });
    expect(phases).not.toContain('green');
  });

  it('does not show the light it last stood at before a new fix has come', async () => {
    backend.play(['green', 90]);
    const app = await launchLoop();
    await driveTo(40, 12);
    await standAt(35, 5);
    await leave();
    await wait(30);
    await comeBack();
    await wait(1);
    expect(app.shown()).toMatchObject({ phase: null, silence: 'weakPosition' });
  });

  it('starts a new trip after a long absence', async () => {
    const app = await launchLoop();
    await driveTo(200, 40, 6);
    await leave();
    sleep(3600);
    await comeBack();
    await driveTo(900, 40, 6);
    const { startedAt, endedAt, distanceKm } = app.shown().trip;
    expect(endedAt - startedAt).toBeLessThan(7_000);
    expect(distanceKm).toBeLessThan(0.1);
  });

  it('goes on for a connected car display', async () => {
    const app = await launchLoop();
    app.setCarConnected(true);
    await leave();
    const { at } = app.shown();
    sleep(1);
    app.pulse();
    expect(app.shown().at - at).toBe(1_000);
  });

  if (Platform.OS === 'ios') {
    it('goes on under a call banner', async () => {
      backend.play(['green', 60]);
      const app = await launchLoop();
      await happen(() => appState.set('inactive'));
      await driveTo(100, 40);
      expect(app.shown().arrow).toBe('green');
    });
  }
});
