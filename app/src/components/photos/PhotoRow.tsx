import type { Photo } from '@quadside/core/media';
import type { ReactNode } from 'react';
import { Column, type IconName, Row, Text } from '../ui';
import { Thumbnail } from './PhotoImage';

interface PhotoRowProps {
  photo: Photo | undefined;
  /** Shown when there is no photo. */
  fallbackIcon?: IconName;
  title: string;
  subtitle: string;
  trailing?: ReactNode;
}

/** The thumbnail, title and subtitle at the top of a card. Each text is cut at two lines. */
export function PhotoRow({ photo, fallbackIcon, title, subtitle, trailing }: PhotoRowProps) {
  return (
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
      {trailing}
    </Row>
  );
}
