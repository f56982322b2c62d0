import type { Account, MemberSummary } from '@quadside/core/accounts';
import type { Photo } from '@quadside/core/media';
import { randomUUID } from 'node:crypto';

export function buildPhoto(overrides = {}): Photo {
  return {
    id: randomUUID(),
    width: 1600,
    height: 1200,
    thumbhash: '1QcSHQRnh493V4dIh4eXh1h4kJUI',
    isPrivate: false,
    ...overrides,
  };
}

export function buildMember(overrides = {}): MemberSummary {
  return {
    id: randomUUID(),
    displayName: 'Marcus Osei',
    photo: null,
    trustTier: 'verified',
    ratingAvg: 4.5,
    ratingCount: 2,
    completedTrades: 3,
    ...overrides,
  };
}

export function buildAccount(overrides = {}): Account {
  return {
    ...buildMember({ displayName: 'Priya Nair' }),
    email: 'priya@campus.test',
    programme: null,
    role: 'member',
    hasProfile: true,
    suspended: false,
    upheldReportCount: 0,
    payoutsEnabled: true,
    paymentsAvailable: true,
    createdAt: '2026-09-01T12:00:00.000Z',
    campus: {
      id: randomUUID(),
      name: 'Test University',
      city: 'Kingston',
      emailDomains: ['campus.test'],
      center: { lat: 44.2253, lng: -76.4951 },
      radiusKm: 5,
      currency: 'CAD',
      timeZone: 'America/Toronto',
      meetSpots: [{ label: 'Main library', lat: 44.2284, lng: -76.4962 }],
    },
    ...overrides,
  };
}
