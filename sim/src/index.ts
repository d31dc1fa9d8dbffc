export * from './accelerometer.ts';
export * from './demoCar.ts';
export * from './demoLegs.ts';
export * from './driver.ts';
export * from './gps.ts';
export * from './random.ts';
export * from './plans.ts';
