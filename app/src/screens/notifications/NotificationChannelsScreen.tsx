import {
  NOTIFICATION_KIND_LABELS,
  type NotificationChannels,
  type NotificationSettings,
  OPTIONAL_NOTIFICATION_KINDS,
} from '@quadside/core/notifications';
import { KIND_APPEARANCE } from '../../components/notifications/kindAppearance';
import {
  Banner,
  Button,
  ListRow,
  QueryView,
  RowGroup,
  Screen,
  ScrollBody,
  SectionTitle,
  Text,
  Toggle,
  useToast,
} from '../../components/ui';
import {
  useHasNotificationPermission,
  useNotificationSettings,
  useUpdateNotificationChannels,
} from '../../hooks/notifications/useNotificationChannels';
import { useAppServices } from '../../services/appServices';

export function NotificationChannelsScreen() {
  const { openSettings } = useAppServices();
  const settingsQuery = useNotificationSettings();
  const hasPermission = useHasNotificationPermission();

  return (
    <Screen title="Notifications" offlineDetail="Reconnect to make changes">
      <ScrollBody>
        {hasPermission === false && (
          <Banner
            tone="warning"
            icon="notifications-off-outline"
            title="Notifications are off on this phone"
            message="The Inbox badge and emails still work."
            trailing={<Button isCompact variant="plain" label="Settings" onPress={openSettings} />}
          />
        )}
        <QueryView query={settingsQuery}>
          {(settings) => (
            <>
              <ChannelSection title="Banners" channel="push" settings={settings} />
              <ChannelSection title="Email" channel="email" settings={settings} />
              <Text variant="small" color="muted">
                We email you about a message only if it stays unread for ten minutes. Receipts and
                moderator decisions are always sent.
              </Text>
            </>
          )}
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}

interface ChannelSectionProps {
  title: string;
  channel: keyof NotificationChannels;
  settings: NotificationSettings;
}

function ChannelSection({ title, channel, settings }: ChannelSectionProps) {
  const updateChannels = useUpdateNotificationChannels();
  const { showError } = useToast();
  return (
    <>
      <SectionTitle title={title} />
      <RowGroup>
        {OPTIONAL_NOTIFICATION_KINDS.map((kind) => (
          <ListRow
            key={kind}
            {...KIND_APPEARANCE[kind]}
            title={NOTIFICATION_KIND_LABELS[kind]}
            trailing={
              <Toggle
                label={`${title}: ${NOTIFICATION_KIND_LABELS[kind]}`}
                value={settings[kind][channel]}
                onChange={(isEnabled) =>
                  updateChannels
                    .mutateAsync({ kind, channels: { ...settings[kind], [channel]: isEnabled } })
                    .catch(showError)
                }
              />
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
