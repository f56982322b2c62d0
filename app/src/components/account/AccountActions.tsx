import { useSignOut } from '../../hooks/account/useSignOut';
import { useAccount } from '../../hooks/useAccount';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { RowGroup } from '../ui';
import { MenuRow } from './MenuSection';

/** The Sign out and Delete account rows. */
export function AccountActions() {
  const navigation = useAppNavigation();
  const { email } = useAccount();
  const signOut = useSignOut();
  return (
    <RowGroup>
      <MenuRow
        icon="log-out-outline"
        tone="muted"
        title="Sign out"
        subtitle={email}
        hasChevron={false}
        onPress={signOut}
      />
      <MenuRow
        icon="trash-outline"
        tone="danger"
        title="Delete account"
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </RowGroup>
  );
}
