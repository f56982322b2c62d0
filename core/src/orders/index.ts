export * from './events';
export * from './pricing';
export * from './status';
