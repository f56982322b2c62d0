export * from './endpoints';
export * from './events';
export * from './meetup';
export * from './message';
export * from './offer';
export * from './thread';
