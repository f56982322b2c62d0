export * from './endpoints';
export * from './events';
export * from './filters';
export * from './housing';
export * from './labels';
export * from './terms';
