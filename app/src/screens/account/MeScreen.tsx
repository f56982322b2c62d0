import { type Account, TRUST_TIER_LABELS } from '@quadside/core/accounts';
import { AccountActions } from '../../components/account/AccountActions';
import { ExportDataRow } from '../../components/account/ExportDataRow';
import { MenuRow, MenuSection } from '../../components/account/MenuSection';
import { ShortcutRow } from '../../components/account/ShortcutRow';
import { Avatar, buildReputationStats } from '../../components/members';
import { TierProgress } from '../../components/reviews/TierProgress';
import { IconButton, Pill, RowGroup, ScrollBody, StatRow, TabScreen } from '../../components/ui';
import { useAccount } from '../../hooks/useAccount';
import { useInvalidate } from '../../hooks/useInvalidate';
import { useAppNavigation } from '../../navigation/useAppNavigation';

function buildStats(account: Account) {
  return [
    ...buildReputationStats(account),
    { value: TRUST_TIER_LABELS[account.trustTier], label: 'Trust tier' },
  ];
}

export function MeScreen() {
  const account = useAccount();
  const { navigate } = useAppNavigation();
  const refreshAccount = useInvalidate('account');

  return (
    <TabScreen
      overline={account.programme ?? account.campus.name}
      title={account.displayName}
      leading={<Avatar member={account} size={52} />}
      headerAction={
        <IconButton
          variant="onFill"
          icon="create-outline"
          label="Edit profile"
          onPress={() => navigate('EditProfile')}
        />
      }
      headerContent={<StatRow stats={buildStats(account)} />}
    >
      <ScrollBody onRefresh={refreshAccount}>
        {account.role === 'moderator' && (
          <RowGroup>
            <MenuRow
              icon="shield-half-outline"
              tone="accent"
              title="Moderator console"
              subtitle="Reports and disputes on your campus"
              onPress={() => navigate('ModeratorConsole')}
            />
          </RowGroup>
        )}
        <ShortcutRow />
        <TierProgress />
        <MenuSection title="Payments">
          <MenuRow
            icon="wallet-outline"
            tone="good"
            title="Money"
            onPress={() => navigate('Money')}
          />
          <MenuRow
            icon="card-outline"
            tone="good"
            title="Cards"
            onPress={() => navigate('Cards')}
          />
          <MenuRow
            icon="business-outline"
            tone="good"
            title="Payout setup"
            trailing={
              account.payoutsEnabled ? (
                <Pill tone="good" label="Ready" />
              ) : (
                <Pill tone="muted" label="Not set up" />
              )
            }
            onPress={() => navigate('PayoutSetup')}
          />
        </MenuSection>
        <MenuSection title="Account">
          <MenuRow
            icon="person-circle-outline"
            title="Public profile"
            onPress={() => navigate('MemberProfile', { memberId: account.id })}
          />
          <MenuRow
            icon="notifications-outline"
            title="Notifications"
            onPress={() => navigate('NotificationChannels')}
          />
          <MenuRow
            icon="ban-outline"
            title="Blocked users"
            onPress={() => navigate('BlockedUsers')}
          />
          <ExportDataRow />
        </MenuSection>
        <MenuSection title="About Quadside">
          <MenuRow
            icon="people-outline"
            title="Community rules"
            onPress={() => navigate('CommunityRules')}
          />
          <MenuRow
            icon="lock-closed-outline"
            title="Privacy notice"
            onPress={() => navigate('PrivacyNotice')}
          />
          <MenuRow icon="mail-outline" title="Contact us" onPress={() => navigate('Contact')} />
        </MenuSection>
        <AccountActions />
      </ScrollBody>
    </TabScreen>
  );
}
