export * from './card';
export * from './endpoints';
export * from './money';
