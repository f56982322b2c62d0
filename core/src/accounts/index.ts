export * from './endpoints';
export * from './member';
export * from './profile';
export * from './trustTier';
