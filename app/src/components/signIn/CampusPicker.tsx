import type { CampusSummary } from '@quadside/core/campuses';
import { useCampuses } from '../../hooks/signIn/useCampuses';
import { ListRow, QueryView, RowGroup, SkeletonRows, StateMessage } from '../ui';

export function CampusPicker({ onSelect }: { onSelect(campus: CampusSummary): void }) {
  const campusesQuery = useCampuses();
  return (
    <QueryView query={campusesQuery} skeleton={<SkeletonRows rowCount={1} />}>
      {(campuses) =>
        campuses.length === 0 ? (
          <StateMessage
            icon="school-outline"
            title="No campus is open right now"
            message="Campuses appear here once their sign-in is connected."
            action={{ label: 'Check again', onPress: () => campusesQuery.refetch() }}
          />
        ) : (
          <RowGroup>
            {campuses.map((campus) => (
              <ListRow
                key={campus.id}
                icon="school"
                title={campus.name}
                subtitle={campus.city}
                accessibilityLabel={`${campus.name}, ${campus.city}`}
                onPress={() => onSelect(campus)}
              />
            ))}
          </RowGroup>
        )
      }
    </QueryView>
  );
}
