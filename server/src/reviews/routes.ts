import { reviewEndpoints } from '@quadside/core/reviews';
import type { Context } from '../context';
import type { Registry } from '../registry';
import { createReview, getOrderReviews } from './orderReviews';
import { getMemberProfile, listMemberReviews } from './profiles';
import { publishDueReviews } from './publication';

export function registerReviews(registry: Registry, context: Context): void {
  registry.addRoute(reviewEndpoints.getOrderReviews, ({ user, params }) =>
    getOrderReviews(context, user, params.id),
  );
  registry.addRoute(reviewEndpoints.createReview, ({ user, params, body }) =>
    createReview(context, user, params.id, body),
  );
  registry.addRoute(reviewEndpoints.getMemberProfile, ({ user, params }) =>
    getMemberProfile(context, user, params.id),
  );
  registry.addRoute(reviewEndpoints.listMemberReviews, ({ user, params, query }) =>
    listMemberReviews(context, user, params.id, query.cursor),
  );
  registry.addSweep('publish_due_reviews', () => publishDueReviews(context));
}
