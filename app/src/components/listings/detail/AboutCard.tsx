import type { ListingDetail } from '@quadside/core/listings';
import { useCampusFormat } from '../../../hooks/useCampusFormat';
import { Card, Column, SectionTitle, Text } from '../../ui';

export function AboutCard({
  listing: { description, isbn, publishedAt },
}: {
  listing: ListingDetail;
}) {
  const { formatInlineDay } = useCampusFormat();
  return (
    <Card>
      <SectionTitle icon="document-text-outline" title="About this item" />
      <Text selectable color={description ? 'text' : 'muted'}>
        {description || 'No description was added.'}
      </Text>
      <Column>
        {isbn ? (
          <Text variant="small" color="muted" selectable>
            ISBN: {isbn}
          </Text>
        ) : null}
        <Text variant="small" color="muted">
          Posted {formatInlineDay(publishedAt)}
        </Text>
      </Column>
    </Card>
  );
}
