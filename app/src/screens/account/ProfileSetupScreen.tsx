import { ProfileForm } from '../../components/account/ProfileForm';
import { IconButton, Screen } from '../../components/ui';
import { useSignOut } from '../../hooks/account/useSignOut';
import { useAccount } from '../../hooks/useAccount';

export function ProfileSetupScreen() {
  const { email } = useAccount();
  const signOut = useSignOut();
  return (
    <Screen
      title="Set up your profile"
      subtitle={email}
      headerAction={<IconButton icon="log-out-outline" label="Sign out" onPress={signOut} />}
      offlineDetail="Reconnect to continue"
    >
      <ProfileForm submitLabel="Continue" />
    </Screen>
  );
}
