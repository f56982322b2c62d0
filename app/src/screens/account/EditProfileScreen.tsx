import { ProfileForm } from '../../components/account/ProfileForm';
import { Screen, useToast } from '../../components/ui';
import type { ScreenProps } from '../../navigation/types';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>) {
  const { showSuccess } = useToast();

  function handleSaved() {
    showSuccess('Profile saved');
    navigation.goBack();
  }

  return (
    <Screen title="Edit profile" offlineDetail="Reconnect to save">
      <ProfileForm submitLabel="Save" onSaved={handleSaved} />
    </Screen>
  );
}
