import type { Review } from '@quadside/core/reviews';
import type { OrderRow } from '../orders/tables';
import type { ReviewRow } from './tables';

type ReviewedOrder = Pick<OrderRow, 'kind' | 'sellerId'>;

function getAuthorRole(review: ReviewRow, order: ReviewedOrder): Review['authorRole'] {
  const isByBuyer = review.subjectId === order.sellerId;
  if (order.kind === 'rental') return isByBuyer ? 'renter' : 'owner';
  return isByBuyer ? 'buyer' : 'seller';
}

export function toReview(
  review: ReviewRow,
  order: ReviewedOrder,
  author: Review['author'],
): Review {
  return {
    id: review.id,
    stars: review.stars,
    text: review.text,
    author: review.authorId === null ? null : author,
    authorRole: getAuthorRole(review, order),
    createdAt: review.createdAt.toISOString(),
  };
}
