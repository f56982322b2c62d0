import { hasActiveFilters, type HousingFilters } from '@quadside/core/housing';
import { Button, ListRow } from '../ui';

interface EmptyAreaProps {
  hasPlacesElsewhere: boolean;
  filters: HousingFilters;
  onClearFilters(): void;
  onPost(): void;
}

/** The sheet's empty state. It is one row, so that it fits in the resting sheet. */
export function EmptyArea({ hasPlacesElsewhere, filters, onClearFilters, onPost }: EmptyAreaProps) {
  if (hasPlacesElsewhere)
    return (
      <ListRow
        icon="map-outline"
        title="Try another area"
        subtitle="Move the map or zoom out to see more places."
      />
    );
  if (hasActiveFilters(filters)) {
    return (
      <ListRow
        icon="options-outline"
        title="Nothing matches"
        subtitle="Try fewer filters."
        trailing={
          <Button isCompact variant="tinted" label="Clear filters" onPress={onClearFilters} />
        }
      />
    );
  }
  return (
    <ListRow
      icon="home-outline"
      title="No housing yet"
      subtitle="Be the first to post."
      trailing={<Button isCompact label="Post a place" onPress={onPost} />}
    />
  );
}
