export { buildSnapshot } from './snapshot/buildSnapshot.ts';
