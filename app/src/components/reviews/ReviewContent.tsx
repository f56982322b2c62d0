import type { Review } from '@quadside/core/reviews';
import { useCampusFormat } from '../../hooks/useCampusFormat';
import { Avatar } from '../members';
import { Column, IconTile, Row, Text } from '../ui';
import { Stars } from './Stars';

const AVATAR_SIZE = 36;

const ROLE_LABELS: Record<Review['authorRole'], string> = {
  buyer: 'Buyer',
  seller: 'Seller',
  renter: 'Renter',
  owner: 'Owner',
};

/** One review's author, stars and text. Place it in a `Card`. */
export function ReviewContent({ review }: { review: Review }) {
  const { formatMonth } = useCampusFormat();
  const { author, authorRole, stars, text, createdAt } = review;
  return (
    <Column gap="sm">
      <Row gap="md">
        {author ? (
          <Avatar member={author} size={AVATAR_SIZE} />
        ) : (
          <IconTile name="person" tone="muted" size={AVATAR_SIZE} isRound />
        )}
        <Column grow>
          <Text variant="label" numberOfLines={1}>
            {author?.displayName ?? 'A student'}
          </Text>
          <Text variant="caption" color="muted">
            {ROLE_LABELS[authorRole]} · {formatMonth(createdAt)}
          </Text>
        </Column>
        <Stars rating={stars} />
      </Row>
      {text ? <Text>{text}</Text> : null}
    </Column>
  );
}
