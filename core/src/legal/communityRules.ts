import { UPHELD_REPORTS_PER_DEMOTION } from '../accounts';
import { PROHIBITED_ITEMS } from '../moderation';
import type { LegalDocument } from './document';

export const COMMUNITY_RULES: LegalDocument = {
  title: 'Community rules',
  summary: 'Be honest, be kind, meet in public and keep prohibited items off Quadside.',
  sections: [
    {
      heading: 'Trade honestly',
      items: [
        'Post only what is yours to sell, rent or sublet. Use your own photos and mention any faults.',
        'Turn up when you agreed to, or cancel in the app.',
        'Bring a rental back on time and in the condition that you got it.',
        'Use your own account, and write reviews only about trades that took place.',
      ],
    },
    {
      heading: 'Respect each other',
      items: [
        'Harassment, threats, hate, sexual content, scams and spam are not tolerated.',
        "Don't share anyone's personal details without their permission.",
        'Housing posts must follow the tenancy and human rights laws where you live.',
      ],
    },
    {
      heading: 'Stay safe',
      items: [
        'Meet in a public place, and check the item before you enter the pickup code.',
        "Pay in the app. We can't refund money that was sent any other way.",
        'Quadside takes no payment for housing. See the place and the lease before you send money.',
      ],
    },
    { heading: 'Prohibited items', items: PROHIBITED_ITEMS.map((item) => item.label) },
    {
      heading: 'If someone breaks the rules',
      items: [
        "Report the post, message or member, or block them. They aren't told who reported them.",
        'Moderators can hide posts, suspend accounts and decide disputes. They tell you why.',
        `Every ${UPHELD_REPORTS_PER_DEMOTION} upheld reports lower a member's trust tier by one.`,
      ],
    },
  ],
};
