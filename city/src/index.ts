export * from './area.ts';
export * from './calendar.ts';
export * from './credits.ts';
export * from './keyPoints.ts';
export * from './stretches.ts';
