import type { Photo } from '@quadside/core/media';
import type { ReactNode } from 'react';
import { useCampusFormat } from '../../hooks/useCampusFormat';
import { PhotoRow } from '../photos';
import { Card, Divider, Icon, type IconName, Row, Text } from '../ui';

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
      <PhotoRow
        photo={photo}
        fallbackIcon={fallbackIcon}
        title={title}
        subtitle={subtitle}
        trailing={onPress && <Icon name="chevron-forward" size={18} color="muted" />}
      />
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
