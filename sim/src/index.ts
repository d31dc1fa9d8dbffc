export * from './gps.ts';
export * from './random.ts';
