export * from './attributes';
export * from './listingCard';
