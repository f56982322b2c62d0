import type { SignInRefusal } from '@quadside/core/signIn';
import { listActiveCampuses } from '../campuses/campuses';
import type { Context } from '../context';
import type { Identity } from './identity';

/** Returns why the lower-case `email` cannot sign in to `campusId`. Subdomains do not match. */
export async function findEmailRefusal(
  context: Context,
  campusId: string,
  email: string,
): Promise<SignInRefusal | undefined> {
  const matchingCampuses = (await listActiveCampuses(context)).filter(({ emailDomains }) =>
    emailDomains.some((domain) => email.endsWith(`@${domain.toLowerCase()}`)),
  );
  if (matchingCampuses.length === 0) return 'unsupported_school';
  // One campus's provider must not vouch for the addresses of another campus.
  return matchingCampuses.some((campus) => campus.id === campusId) ? undefined : 'other_campus';
}

export async function findIdentityRefusal(
  context: Context,
  campusId: string,
  { email, affiliations }: Identity,
): Promise<SignInRefusal | undefined> {
  const emailRefusal = email && (await findEmailRefusal(context, campusId, email));
  if (emailRefusal) return emailRefusal;
  return affiliations.length === 0 || affiliations.includes('student') ? undefined : 'not_student';
}
