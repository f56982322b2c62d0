export * from './endpoints';
export * from './review';
export * from './tierProgress';
