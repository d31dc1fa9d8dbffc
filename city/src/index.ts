export * from './area.ts';
export * from './keyPoints.ts';
