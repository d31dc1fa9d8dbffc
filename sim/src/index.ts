export * from './driver.ts';
export * from './gps.ts';
export * from './random.ts';
