import {
  distanceM,
  kmhToMps,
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
const SLOW_FRAME_MS = 50;
const LONGEST_GAP_MS = 250;
const CATCH_UP_MS = { place: 200, heading: 450 };
const LONGEST_GUESS_MS = 300;
const JUMP_BEYOND_M = 150;
const SETTLED = { metres: 0.1, degrees: 0.1 };

/** A device that draws the map slowly draws it less often, which leaves time for the card. */
const frameGapMs = (lastTookMs: number) =>
  lastTookMs < SLOW_FRAME_MS ? FRAME_MS : Math.min(2 * lastTookMs, LONGEST_GAP_MS);

function aimAt(position: VehiclePosition, ageMs: number, lastHeadingDeg: number) {
  const headingDeg = position.headingDeg ?? lastHeadingDeg;
  const sinceM = (kmhToMps(position.speedKmh) * Math.min(ageMs, LONGEST_GUESS_MS)) / 1000;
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
  let shown: { camera: Camera; at: number; dueAt?: number } | null = null;
  let frame: number | null = null;

  function draw() {
    frame = null;
    const at = now();
    // The flash hides the map, and must not wait for it to be drawn.
    if (!position || (shown && useDrive.getState().guidance.notice?.kind === 'warning')) return;
    if (shown) shown.dueAt ??= shown.at + frameGapMs(at - shown.at);
    if (at >= (shown?.dueAt ?? at)) {
      const aim = { ...aimAt(position, at - heardAt, shown?.camera.headingDeg ?? 0), zoom };
      if (shown && hasSettled(shown.camera, aim)) return;
      shown = { camera: shown ? easeTowards(shown.camera, aim, at - shown.at) : aim, at };
      show(shown.camera);
    }
    frame = requestAnimationFrame(draw);
  }

  draw();
  const unsubscribe = useDrive.subscribe(({ guidance }) => {
    if (guidance.position !== position) heardAt = now();
    position = guidance.position;
    frame ??= requestAnimationFrame(draw);
  });
  return () => {
    unsubscribe();
    if (frame !== null) cancelAnimationFrame(frame);
  };
}
