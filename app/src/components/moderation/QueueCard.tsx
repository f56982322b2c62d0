import type { Photo } from '@quadside/core/media';
import type { ReactNode } from 'react';
import { useCampusFormat } from '../../hooks/useCampusFormat';
import { Thumbnail } from '../photos';
import { Card, Column, Divider, Icon, type IconName, Row, Text } from '../ui';

interface QueueCardProps {
  photo?: Photo;
  fallbackIcon: IconName;
  title: string;
  subtitle: string;
  pills: ReactNode;
  /** When the item entered the queue. */
  timestamp: string;
  onPress?(): void;
}

/** One item of a moderator's queue. */
export function QueueCard({
  photo,
  fallbackIcon,
  title,
  subtitle,
  pills,
  timestamp,
  onPress,
}: QueueCardProps) {
  const { formatDay } = useCampusFormat();
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <Thumbnail photo={photo} fallbackIcon={fallbackIcon} />
        <Column grow gap="xs">
          <Text variant="label" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="small" color="muted" numberOfLines={2}>
            {subtitle}
          </Text>
        </Column>
        {onPress && <Icon name="chevron-forward" size={18} color="muted" />}
      </Row>
      <Divider />
      <Row gap="sm">
        <Row grow wrap gap="xs">
          {pills}
        </Row>
        <Text variant="caption" color="muted">
          {formatDay(timestamp)}
        </Text>
      </Row>
    </Card>
  );
}
