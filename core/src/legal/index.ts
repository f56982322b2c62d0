export * from './accountDeletion';
export * from './communityRules';
export * from './document';
export * from './endpoints';
export * from './privacyNotice';
