// Preloaded into `serve`. A number on standard input sets how far its clock is off.
import './shiftableDate.js';

process.stdin.on('data', (text) => {
  globalThis.wallClock.offByMs = Number(text);
  console.log('Clock set.');
});
