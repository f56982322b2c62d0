import { HousingEditor } from '../../components/housing/HousingEditor';
import { QueryView, Screen } from '../../components/ui';
import { useHousing } from '../../hooks/housing/useHousing';
import type { ScreenProps } from '../../navigation/types';

function ExistingHousingEditor({ housingId }: { housingId: string }) {
  return (
    <QueryView query={useHousing(housingId)}>
      {(housing) => <HousingEditor housing={housing} />}
    </QueryView>
  );
}

export function HousingFormScreen({ route }: ScreenProps<'HousingForm'>) {
  const { housingId } = route.params;
  return (
    <Screen title={housingId ? 'Edit place' : 'Post a place'} offlineDetail="Reconnect to save">
      {housingId ? <ExistingHousingEditor housingId={housingId} /> : <HousingEditor />}
    </Screen>
  );
}
