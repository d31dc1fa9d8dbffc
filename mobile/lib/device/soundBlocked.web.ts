import { create } from 'zustand';

const GESTURES = ['click', 'keyup'];

/** Whether the browser still refuses sound, as most do until the page has been tapped. */
export const useSoundBlocked = create<boolean>((set) => {
  // An audio context obeys the same autoplay policy as the tone, and says when it may run.
  const probe = new AudioContext();
  const listening = new AbortController();
  probe.onstatechange = () => {
    if (probe.state !== 'running') return;
    set(false);
    listening.abort();
    void probe.close();
  };
  for (const gesture of GESTURES) {
    addEventListener(gesture, () => void probe.resume(), {
      capture: true,
      signal: listening.signal,
    });
  }
  return probe.state !== 'running';
});
