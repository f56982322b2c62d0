import type { Notification } from '@quadside/core/notifications';
import { useEffect } from 'react';
import { KIND_APPEARANCE } from '../../components/notifications/kindAppearance';
import {
  Card,
  Column,
  IconButton,
  IconTile,
  PagedList,
  Pill,
  Row,
  Screen,
  StateMessage,
  Text,
} from '../../components/ui';
import { useActivity, useMarkActivityRead } from '../../hooks/notifications/useActivity';
import { useCampusFormat } from '../../hooks/useCampusFormat';
import type { ScreenProps } from '../../navigation/types';
import { useBrowseAction } from '../../navigation/useBrowseAction';
import { useOpenTarget } from '../../navigation/useOpenTarget';

export function ActivityScreen({ navigation }: ScreenProps<'Activity'>) {
  const browseAction = useBrowseAction();
  const activity = useActivity();
  const { mutate: markRead } = useMarkActivityRead();
  const newestUnreadAt = activity.data?.find((notification) => !notification.isRead)?.createdAt;

  useEffect(() => {
    if (newestUnreadAt) markRead(newestUnreadAt);
  }, [newestUnreadAt, markRead]);

  return (
    <Screen
      title="Activity"
      headerAction={
        <IconButton
          icon="options-outline"
          label="Notification settings"
          onPress={() => navigation.navigate('NotificationChannels')}
        />
      }
    >
      <PagedList
        query={activity}
        renderItem={(notification) => <ActivityCard notification={notification} />}
        emptyState={
          <StateMessage
            icon="notifications-outline"
            title="You're all caught up"
            message="Offers, order updates and reminders show up here."
            action={browseAction}
          />
        }
      />
    </Screen>
  );
}

function ActivityCard({ notification }: { notification: Notification }) {
  const { formatTimestamp } = useCampusFormat();
  const openTarget = useOpenTarget();
  const { kind, title, body, target, createdAt, isRead } = notification;
  const { icon, tone } = KIND_APPEARANCE[kind];
  return (
    <Card onPress={target ? () => openTarget(target) : undefined}>
      <Row gap="md" align="flex-start">
        <IconTile name={icon} tone={tone} />
        <Column grow gap="xs">
          <Text variant="label">{title}</Text>
          <Text variant="small">{body}</Text>
          <Row gap="sm">
            <Text variant="caption" color="muted">
              {formatTimestamp(createdAt)}
            </Text>
            {!isRead && <Pill tone="accent" label="New" />}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}
