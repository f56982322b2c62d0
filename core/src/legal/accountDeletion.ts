import type { LegalDocument, LegalSection } from './document';

interface DeletionEffect {
  title: string;
  subtitle: string;
}

export const ERASED_ON_DELETION = {
  profile: { title: 'Your profile', subtitle: 'Name, email, photo, programme and saved cards' },
  posts: {
    title: 'Everything you posted',
    subtitle: 'Listings, housing, requests and their photos',
  },
  activity: {
    title: 'Your messages and activity',
    subtitle: 'What you wrote, favourites, searches and notifications',
  },
} satisfies Record<string, DeletionEffect>;

export const KEPT_ON_DELETION = {
  orders: {
    title: 'Past orders and receipts',
    subtitle: 'The students you traded with keep theirs, with any photos and disputes',
  },
  reviews: { title: 'Reviews you wrote', subtitle: 'They stay up without your name or photo' },
  record: {
    title: 'Your safety and payment record',
    subtitle: 'Reports, blocks, a suspension or money owed still apply if you sign in again',
  },
} satisfies Record<string, DeletionEffect>;

export const DELETION_PRECONDITION =
  'You can delete your account once your orders can no longer be disputed, and every refund and payout has gone through.';

function buildSection(heading: string, effects: Record<string, DeletionEffect>): LegalSection {
  return {
    heading,
    items: Object.values(effects).map(({ title, subtitle }) => `${title}. ${subtitle}.`),
  };
}

export const ACCOUNT_DELETION_GUIDE: LegalDocument = {
  title: 'Delete your account',
  summary: DELETION_PRECONDITION,
  sections: [
    {
      heading: 'How to do it',
      items: [
        'In the Quadside app, open Me and choose Delete account. It takes effect at once.',
        "If you can't use the app, write to us from your student email address.",
      ],
    },
    buildSection('What goes', ERASED_ON_DELETION),
    buildSection('What stays', KEPT_ON_DELETION),
  ],
};
