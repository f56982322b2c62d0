import { type AnyColumn, type Placeholder, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { blocks, users } from './tables';

export type IdValue = string | Placeholder | SQLWrapper;

/** The user that a read is for. Each field is a value, a placeholder or a column. */
export interface Viewer {
  id: IdValue;
  campusId: IdValue;
}

/** SQL condition: neither of the two users has blocked the other. */
function isNotBlocked(viewerId: IdValue, otherUserId: IdValue): SQL {
  return sql`${otherUserId} not in (
    select blocked_id from ${blocks} where blocker_id = ${viewerId}
    union all
    select blocker_id from ${blocks} where blocked_id = ${viewerId}
  )`;
}

/** SQL condition on `user`, which is `users` or an alias of it: neither suspended nor deleted. */
export function isActiveUser(user: Record<'suspended' | 'deletedAt', AnyColumn>): SQL {
  return sql`(not ${user.suspended} and ${user.deletedAt} is null)`;
}

/** SQL condition on `users`: same campus as `viewer`, not suspended, not deleted, not blocked. */
export function isUserVisibleTo(viewer: Viewer): SQL {
  return sql`(${users.campusId} = ${viewer.campusId}
    and ${isActiveUser(users)}
    and ${isNotBlocked(viewer.id, users.id)})`;
}

/** SQL condition on a listing, housing post or request. The query must join its owner as `users`. */
export function isPostVisibleTo(viewer: Viewer, post: { campusId: AnyColumn }): SQL {
  return sql`(${post.campusId} = ${viewer.campusId} and ${isUserVisibleTo(viewer)})`;
}
