import { getMemberEmail, MEMBER_PROFILES, type MemberKey } from '../seed/members';
import { EMPTY_CAMPUS_DOMAIN, MAIN_CAMPUS_DOMAIN } from '../seed/testDomains';

export interface TestLogin {
  label: string;
  description: string;
  claims: {
    name: string;
    email?: string;
    email_verified?: boolean;
    eduperson_affiliation?: string[];
  };
}

function buildStudentClaims(name: string, email: string) {
  return { name, email, email_verified: true, eduperson_affiliation: ['student', 'member'] };
}

function buildMemberClaims(memberKey: MemberKey) {
  return buildStudentClaims(MEMBER_PROFILES[memberKey].displayName, getMemberEmail(memberKey));
}

/** Fictional users, keyed by their OIDC subject. A seeded member's subject is its `MemberKey`. */
export const TEST_LOGINS = {
  buyer: {
    label: 'Buyer',
    description: 'Has saved cards, orders and chats',
    claims: buildMemberClaims('buyer'),
  },
  seller: {
    label: 'Seller',
    description: 'Has listings, reviews and payouts',
    claims: buildMemberClaims('seller'),
  },
  moderator: {
    label: 'Moderator',
    description: 'Has the moderator console under Me',
    claims: buildMemberClaims('moderator'),
  },
  newcomer: {
    label: 'Newcomer',
    description: 'Starts at profile setup',
    claims: buildStudentClaims('Sam Okafor', getMemberEmail('newcomer')),
  },
  unconfirmed: {
    label: 'Needs an emailed code',
    description: 'Read the code in the mail inbox',
    claims: {
      ...buildStudentClaims('Ines Duarte', getMemberEmail('unconfirmed')),
      email_verified: false,
    },
  },
  withoutEmail: {
    label: 'No address from the school',
    description: `Type any @${MAIN_CAMPUS_DOMAIN} address`,
    claims: { name: 'Omar Farouk' },
  },
  secondCampus: {
    label: 'Second campus',
    description: 'Choose Upper Northfield in the app first',
    claims: buildStudentClaims('Alex Tremblay', `student@${EMPTY_CAMPUS_DOMAIN}`),
  },
  unsupported: {
    label: 'Unsupported school',
    description: 'Is refused, and gets no account',
    claims: buildStudentClaims('Robin Hale', 'student@elsewhere.test'),
  },
} satisfies Record<string, TestLogin>;
