import { SESSION_LIFETIME_DAYS } from '../accounts';
import { UNUSED_PHOTO_RETENTION_DAYS } from '../media';
import { REPORT_RETENTION_DAYS, REPORTED_MESSAGE_COUNT } from '../moderation';
import { NOTIFICATION_RETENTION_DAYS } from '../notifications';
import type { LegalDocument } from './document';

export const PRIVACY_NOTICE: LegalDocument = {
  title: 'Privacy notice',
  summary:
    "We store what the marketplace needs to work. We show no ads, don't track you and don't sell your data.",
  sections: [
    {
      heading: 'What we store',
      items: [
        'From your school: your student email, your name, and a one-way fingerprint of your school account.',
        'Your sign-ins: one-way fingerprints of the key that keeps each device signed in, and of any code that we email you.',
        'Your profile: campus, display name, photo, programme, rating, number of trades, trust tier, and when you joined and accepted the rules.',
        'Your listings, housing posts and requests, with their photos, meet-up spots, addresses and blocked dates.',
        'Your messages, offers and meet-ups, and how far you have read each chat.',
        "Your checkouts, orders, receipts, refunds, payouts, condition photos and disputes, your payout account's reference, the brand and last four digits of the card that you paid with, and why a card was declined.",
        'Your reviews, favourites, saved searches, blocks, alerts, notifications and notification settings.',
        `Reports by you or about you, each with a copy of what was reported, and moderators' decisions. A report of a member also copies their last ${REPORTED_MESSAGE_COUNT} messages to the reporter.`,
      ],
    },
    {
      heading: "What we don't store",
      items: [
        "Your school password. You type it on your school's own page.",
        'Card and bank account numbers. The payment processor holds them.',
        "Your phone's location. Distances are worked out on your phone.",
        'Where and when a photo was taken. We remove that from every upload.',
      ],
    },
    {
      heading: 'Who sees it',
      items: [
        'Students on your campus see your profile, posts and reviews, but never your email.',
        'A profile or post photo can be opened by anyone who has its link. Chat and dispute photos cannot.',
        "Your campus's moderators see what is reported, the messages that a report copies, and the chat and photos of a disputed order.",
        'The payment processor handles your payments, and our mail provider delivers your emails.',
        'Google draws the maps, so it learns which area you are looking at.',
        'Your school learns that you signed in. We tell it nothing else, though our emails go to your school mailbox.',
      ],
    },
    {
      heading: 'How long we keep it',
      items: [
        'Your profile, posts and messages: until you delete your account. A post that you delete is hidden and loses its photos at once.',
        `A device's sign-in: ${SESSION_LIFETIME_DAYS} days, or until you sign out. Unfinished sign-ins and emailed codes: about an hour.`,
        'Favourites, saved searches and blocks: until you remove them or delete your account.',
        `Notifications: ${NOTIFICATION_RETENTION_DAYS} days. Photos that you upload and never use: ${UNUSED_PHOTO_RETENTION_DAYS} days.`,
        `The copy in a report: ${REPORT_RETENTION_DAYS} days after the decision.`,
        "Orders, receipts, disputes, moderators' decisions and reviews you wrote stay after you delete your account, without your profile.",
        'Single words from listing titles stay, with no link to you, to correct spelling in searches.',
        'If you delete an account that has been reported, blocked or suspended, or that owes money, we keep its fingerprint so that the record still applies if you return.',
      ],
    },
    {
      heading: 'Your choices',
      items: [
        'Under Me, you can edit your profile, choose your notifications, export your data and delete your account.',
        'To protect other students, the export leaves out their messages, sealed reviews, and reports or blocks against you.',
      ],
    },
  ],
};
