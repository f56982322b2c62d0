import { View } from 'react-native';
import { useCampusFormat } from '../../hooks/useCampusFormat';
import { createStyles, spacing } from '../../theme';
import { Card, Column, Icon, type IconName, Row, Text } from '../ui';
import { listTimelineSteps, type TimelineOrder, type TimelineStep } from './wording/timelineSteps';

const DOT_SIZE = 22;

const STEP_APPEARANCE: Record<
  TimelineStep['state'],
  { accessibilityPrefix: string; icon?: IconName }
> = {
  done: { accessibilityPrefix: '', icon: 'checkmark' },
  disputed: { accessibilityPrefix: '', icon: 'alert' },
  reversed: { accessibilityPrefix: '', icon: 'close' },
  current: { accessibilityPrefix: 'Next: ' },
  upcoming: { accessibilityPrefix: 'Later: ' },
};

export function OrderTimeline({ order }: { order: TimelineOrder }) {
  const styles = useStyles();
  const steps = listTimelineSteps(order, useCampusFormat());
  return (
    <Card>
      <View role="list" aria-label="Timeline">
        {steps.map(({ title, detail, state }, index) => {
          const { accessibilityPrefix, icon } = STEP_APPEARANCE[state];
          const isLast = index === steps.length - 1;
          return (
            <Row
              key={index}
              accessible
              role="listitem"
              aria-label={`${accessibilityPrefix}${title}. ${detail}`}
              gap="md"
              align="stretch"
            >
              <Column align="center">
                <Column align="center" justify="center" style={[styles.dot, styles[state]]}>
                  {icon && <Icon name={icon} size={14} color="card" />}
                </Column>
                {!isLast && <View style={styles.connector} />}
              </Column>
              <Column grow style={!isLast && styles.spacedText}>
                <Text variant="label">{title}</Text>
                <Text variant="small" color="muted">
                  {detail}
                </Text>
              </Column>
            </Row>
          );
        })}
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE / 2 },
  done: { backgroundColor: colors.good },
  disputed: { backgroundColor: colors.warning },
  reversed: { backgroundColor: colors.muted },
  current: { borderWidth: 6, borderColor: colors.avatarFill },
  upcoming: { borderWidth: 2, borderColor: colors.outline },
  connector: { flex: 1, width: 2, backgroundColor: colors.line },
  spacedText: { paddingBottom: spacing.md },
}));
