export * from './criteria';
export * from './distanceBand';
export * from './endpoints';
export * from './labels';
