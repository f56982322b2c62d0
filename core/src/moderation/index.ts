export * from './prohibitedItems';
export * from './report';
export * from './safetyEndpoints';
