export * from './action';
export * from './disputeCase';
export * from './moderationEndpoints';
export * from './prohibitedItems';
export * from './report';
export * from './reportCase';
export * from './safetyEndpoints';
