import { getCalendarDate } from '@quadside/core/common';
import { housingInputSchema, listUpcomingTerms } from '@quadside/core/housing';
import { saveHousing } from '@quadside/server/housing/posting';
import { randomUUID } from 'node:crypto';
import posts from './housingPosts.json' with { type: 'json' };
import type { MemberKey } from './members';
import { prerenderPictures, uploadPicture } from './pictures';
import { backdateContext, getSessionUser, type Seed } from './seed';

const HOURS_BETWEEN_POSTS = 9;

function listPictures({ pictures }: { pictures: string[] }, postIndex: number) {
  return pictures.map((icons, pictureIndex) => ({
    icons: icons.split('+'),
    backgroundIndex: postIndex + pictureIndex,
  }));
}

export async function seedHousing(seed: Seed): Promise<void> {
  const { context, campus, members } = seed;
  const terms = listUpcomingTerms(getCalendarDate(context.clock.now(), campus.timeZone));
  await prerenderPictures(posts.flatMap(listPictures));

  for (const [index, { owner, termIndex, pictures, ...fields }] of posts.entries()) {
    const memberKey = owner as MemberKey;
    const photoIds: string[] = [];
    for (const picture of listPictures({ pictures }, index)) {
      photoIds.push((await uploadPicture(context, members[memberKey], picture)).id);
    }
    const term = terms[termIndex];
    const endDate = fields.kind === 'lease_takeover' ? null : term?.endDate;
    await saveHousing(
      backdateContext(context, (index + 1) * HOURS_BETWEEN_POSTS),
      getSessionUser(seed, memberKey),
      randomUUID(),
      housingInputSchema.parse({ ...fields, photoIds, startDate: term?.startDate, endDate }),
    );
  }
}
