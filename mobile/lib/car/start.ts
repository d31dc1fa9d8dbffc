import { now } from '@/lib/device/clock';
import { useDrive } from '@/lib/drive/driveStore';
import { pulse, setCarConnected, startDriveLoop, watchCrossings } from '@/lib/drive/loop';
import { changeSettings, useSettings } from '@/lib/stores';
import { carDisplay } from '@/modules/car';
import { blankFrame, carFrame } from './frame';

/** Counted from when the guidance was worked out, so that sending it again cannot prolong it. */
const FRAME_LIFE_MS = 1000;

let connected = false;

// Connection is inferred from the beat, because the car may connect before JavaScript has loaded.
carDisplay?.addListener('onBeat', () => {
  if (!connected) {
    connected = true;
    startDriveLoop();
    setCarConnected(true);
    // A view with no crossings of its own still keeps the next light polled once parked.
    watchCrossings('car', []);
  }
  pulse();
  const drive = useDrive.getState();
  const frame = JSON.stringify(carFrame(drive));
  carDisplay?.show(frame, JSON.stringify(blankFrame()), drive.guidance.at + FRAME_LIFE_MS - now());
});

carDisplay?.addListener('onMutePressed', () =>
  changeSettings({ muted: !useSettings.getState().muted }),
);

carDisplay?.addListener('onDisconnect', () => {
  connected = false;
  watchCrossings('car', null);
  setCarConnected(false);
});
