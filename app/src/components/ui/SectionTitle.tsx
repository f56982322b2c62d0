import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { type IconName, IconTile } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

interface SectionTitleProps {
  title: string;
  icon?: IconName;
  trailing?: ReactNode;
}

export function SectionTitle({ title, icon, trailing }: SectionTitleProps) {
  return (
    <Row gap="sm">
      {icon && <IconTile name={icon} size={32} />}
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
