export * from './Avatar';
export * from './MemberRow';
export * from './TierPill';
