import { createPageSchema, defineEndpoint, idParamsSchema, pageQuerySchema } from '../common';
import { memberProfileSchema, orderReviewsSchema, reviewInputSchema, reviewSchema } from './review';

export const reviewEndpoints = {
  getOrderReviews: defineEndpoint({
    method: 'GET',
    path: '/orders/:id/reviews',
    summary: 'Read the reviews of an order, and whether the caller can still write one',
    params: idParamsSchema,
    response: orderReviewsSchema,
  }),
  createReview: defineEndpoint({
    method: 'POST',
    path: '/orders/:id/reviews',
    summary: 'Review the other party of a completed order',
    params: idParamsSchema,
    body: reviewInputSchema,
    response: orderReviewsSchema,
  }),
  getMemberProfile: defineEndpoint({
    method: 'GET',
    path: '/members/:id',
    summary: "Read a member's public profile",
    params: idParamsSchema,
    response: memberProfileSchema,
  }),
  listMemberReviews: defineEndpoint({
    method: 'GET',
    path: '/members/:id/reviews',
    summary: 'List the published reviews of a member, newest first',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(reviewSchema),
  }),
};
