import type { Thread } from '@quadside/core/chat';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useNextActions } from '../../hooks/chat/useNextActions';
import { useCampusFormat } from '../../hooks/useCampusFormat';
import { useOpenTarget } from '../../navigation/useOpenTarget';
import { createStyles, spacing } from '../../theme';
import { Thumbnail } from '../photos';
import { Button, Column, Icon, Pill, Row, Text, Touchable } from '../ui';
import type { ChatSheetName } from './ChatSheets';
import { formatSubjectPrice, getSubjectPill, SUBJECT_ICONS } from './subjectAppearance';

interface PinnedSubjectProps {
  thread: Thread;
  onOpenSheet(name: ChatSheetName): void;
}

/** The post that the thread is about, with its current status and the next step of the trade. */
export function PinnedSubject({ thread, onOpenSheet }: PinnedSubjectProps) {
  const styles = useStyles();
  const { formatTimestamp } = useCampusFormat();
  // While the user types, the bar shows only the post and leaves the space to messages.
  const isExpanded = useKeyboardState((state) => !state.isVisible);
  const actions = useNextActions(thread, onOpenSheet);
  const meetup = thread.meetupPlan?.agreed;

  return (
    <Column style={styles.bar}>
      <Row wrap gap="sm">
        <SubjectLink thread={thread} />
        {isExpanded && actions.length > 0 && (
          <Row gap="sm" style={styles.actions}>
            {actions.map((action) => (
              <Button key={action.label} isCompact grow {...action} />
            ))}
          </Row>
        )}
      </Row>
      {isExpanded && meetup && (
        <Row gap="sm">
          <Icon name="calendar" size={15} color="good" />
          <Text variant="smallLabel" color="good" numberOfLines={1}>
            {`${formatTimestamp(meetup.startsAt)} · ${meetup.spot}`}
          </Text>
        </Row>
      )}
    </Column>
  );
}

function SubjectLink({ thread: { subject } }: { thread: Thread }) {
  const styles = useStyles();
  const openTarget = useOpenTarget();
  const price = formatSubjectPrice(subject, useCampusFormat());
  const type = subject.type === 'sale' || subject.type === 'rental' ? 'listing' : subject.type;
  return (
    <Touchable
      disabled={subject.status === 'removed'}
      onPress={() => openTarget({ type, id: subject.id })}
      style={styles.link}
    >
      <Thumbnail photo={subject.photo} fallbackIcon={SUBJECT_ICONS[subject.type]} size={46} />
      <Column grow>
        <Text variant="smallMedium" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {subject.title}
        </Text>
        <Row wrap style={styles.priceRow}>
          {price ? (
            <Text variant="label" maxFontSizeMultiplier={1.4}>
              {price}
            </Text>
          ) : null}
          <Pill {...getSubjectPill(subject)} />
        </Row>
      </Column>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  bar: {
    zIndex: 1,
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  // Buttons that do not fit beside the link wrap to a row of their own, and fill it.
  actions: { flexGrow: 1, maxWidth: '100%' },
  link: { flexGrow: 100, flexBasis: 190, flexDirection: 'row', alignItems: 'center', gap: 10 },
  priceRow: { columnGap: 6, paddingTop: 2 },
}));
