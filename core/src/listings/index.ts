export * from './attributes';
export * from './endpoints';
export * from './listing';
export * from './listingCard';
export * from './listingInput';
export * from './rentalDates';
export * from './textbook';
