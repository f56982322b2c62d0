import { type UserRow, users } from '@quadside/server/accounts/tables';
import { updateUserAndTier } from '@quadside/server/accounts/trustTier';
import { getUser } from '@quadside/server/accounts/users';
import type { Context } from '@quadside/server/context';
import { attachPhotos } from '@quadside/server/media/attachments';
import { getFirstRow } from '@quadside/server/platform/database';
import { uploadPicture } from './pictures';
import { MAIN_CAMPUS_DOMAIN } from './testDomains';

/** Fictional members, keyed by the local part of their email address. */
export const MEMBER_PROFILES = {
  buyer: { displayName: 'Priya Nair', programme: 'Life Sciences', icon: 'sunflower' },
  seller: { displayName: 'Marcus Osei', programme: 'Engineering', icon: 'fox' },
  moderator: { displayName: 'Dana Whitfield', programme: 'Law', icon: 'owl' },
  amelie: { displayName: 'Amélie Roy', programme: 'Film and Media', icon: 'butterfly' },
  jun: { displayName: 'Jun Park', programme: 'Computing', icon: 'penguin' },
  noor: { displayName: 'Noor Haddad', programme: 'Nursing', icon: 'tulip' },
  liam: { displayName: 'Liam Gallagher', programme: 'Commerce', icon: 'beaver' },
  sofia: { displayName: 'Sofia Marques', programme: 'Psychology', icon: 'cat-face' },
  theo: { displayName: 'Theo Lindqvist', programme: 'Music', icon: 'otter' },
  wei: { displayName: 'Wei Zhang', programme: 'Economics', icon: 'panda' },
};

export type MemberKey = keyof typeof MEMBER_PROFILES;
export type SeedMembers = Record<MemberKey, UserRow>;

export function getMemberEmail(localPart: string): string {
  return `${localPart}@${MAIN_CAMPUS_DOMAIN}`;
}

export async function seedMembers(context: Context, campusId: string): Promise<SeedMembers> {
  const members: Record<string, UserRow> = {};
  const createdAt = context.clock.now();
  for (const [index, [key, { icon, ...profile }]] of Object.entries(MEMBER_PROFILES).entries()) {
    const role = key === 'moderator' ? 'moderator' : 'member';
    const email = getMemberEmail(key);
    const user = getFirstRow(
      await context.db
        .insert(users)
        .values({ ...profile, campusId, email, role, createdAt, rulesAcceptedAt: createdAt })
        .returning(),
    );
    const photo = await uploadPicture(context, user, { icons: [icon], backgroundIndex: index });
    await attachPhotos(context, user.id, [photo]);
    await updateUserAndTier(context, user.id, { photo });
    members[key] = await getUser(context, user.id);
  }
  return members as SeedMembers;
}
