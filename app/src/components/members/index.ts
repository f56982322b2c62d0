export * from './Avatar';
export * from './MemberRow';
export * from './TierPill';
export * from './reputation';
