import {
  distanceM,
  kmhToMs,
  movePlace,
  normalBearing,
  turnDeg,
  type VehiclePosition,
} from '@tla/core';
import { now } from '@/lib/device/clock';
import { useDrive } from '@/lib/drive/driveStore';
import { DRIVING_PITCH_DEG, type Camera } from './camera';

/** Thirty frames a second look smooth and leave the battery enough for a shift. */
const FRAME_MS = 30;
const CATCH_UP_MS = { place: 200, heading: 450 };
const LONGEST_GUESS_MS = 300;
const JUMP_BEYOND_M = 150;
const SETTLED = { metres: 0.1, degrees: 0.1 };

function aimAt(position: VehiclePosition, ageMs: number, lastHeadingDeg: number) {
  const headingDeg = position.headingDeg ?? lastHeadingDeg;
  const sinceM = (kmhToMs(position.speedKmh) * Math.min(ageMs, LONGEST_GUESS_MS)) / 1000;
  return {
    centre: movePlace(position, headingDeg, sinceM),
    headingDeg,
    pitchDeg: DRIVING_PITCH_DEG,
  };
}

function easeTowards(from: Camera, to: Camera, elapsedMs: number): Camera {
  if (distanceM(from.centre, to.centre) > JUMP_BEYOND_M) return to;
  const share = (catchUpMs: number) => 1 - Math.exp(-elapsedMs / catchUpMs);
  const along = (a: number, b: number) => a + (b - a) * share(CATCH_UP_MS.place);
  const turn = turnDeg(from.headingDeg, to.headingDeg) * share(CATCH_UP_MS.heading);
  return {
    ...to,
    centre: {
      lat: along(from.centre.lat, to.centre.lat),
      lon: along(from.centre.lon, to.centre.lon),
    },
    headingDeg: normalBearing(from.headingDeg + turn),
  };
}

const hasSettled = (camera: Camera, aim: Camera) =>
  distanceM(camera.centre, aim.centre) < SETTLED.metres &&
  Math.abs(turnDeg(camera.headingDeg, aim.headingDeg)) < SETTLED.degrees;

/**
 * Glides a camera after the vehicle, frame by frame and outside React, and rests when it stands.
 * Google's own camera animation cannot do this: it eases in and out, and iOS ignores its duration.
 */
export function followVehicle(zoom: number, show: (camera: Camera) => void) {
  let position = useDrive.getState().guidance.position;
  let heardAt = now();
  let shown: { camera: Camera; at: number } | null = null;
  let frame: number | null = null;

  function draw() {
    frame = null;
    const at = now();
    if (!position) return;
    if (!shown || at - shown.at >= FRAME_MS) {
      const aim = { ...aimAt(position, at - heardAt, shown?.camera.headingDeg ?? 0), zoom };
      const camera = shown ? easeTowards(shown.camera, aim, at - shown.at) : aim;
      const resting = shown !== null && hasSettled(shown.camera, aim);
      shown = { camera, at };
      if (resting) return;
      show(camera);
    }
    frame = requestAnimationFrame(draw);
  }

  draw();
  const unsubscribe = useDrive.subscribe(({ guidance }) => {
    if (guidance.position === position) return;
    position = guidance.position;
    heardAt = now();
    frame ??= requestAnimationFrame(draw);
  });
  return () => {
    unsubscribe();
    if (frame !== null) cancelAnimationFrame(frame);
  };
}
