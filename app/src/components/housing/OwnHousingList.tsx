import { useOwnHousing } from '../../hooks/housing/useHousing';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { PagedList, StateMessage } from '../ui';
import { OwnHousingCard } from './OwnHousingCard';

export function OwnHousingList() {
  const navigation = useAppNavigation();
  return (
    <PagedList
      query={useOwnHousing()}
      renderItem={(card) => <OwnHousingCard card={card} />}
      emptyState={
        <StateMessage
          icon="home-outline"
          title="No housing posts yet"
          message="Subletting, leaving a lease or looking for a roommate? Put your place on the map."
          action={{ label: 'Post a place', onPress: () => navigation.navigate('HousingForm', {}) }}
        />
      }
    />
  );
}
