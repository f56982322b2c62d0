export * from './emailCode';
export * from './endpoints';
export * from './refusals';
