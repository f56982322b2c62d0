import { messageBodySchema, type Thread } from '@quadside/core/chat';
import { useState } from 'react';
import { TextInput } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDraft, useQueueMessage } from '../../hooks/chat/useOutbox';
import { createStyles, fonts, MIN_TOUCH_SIZE, spacing, useTheme } from '../../theme';
import { Column, IconButton, Row, Text } from '../ui';
import { AttachmentMenu } from './AttachmentMenu';
import type { ChatSheetName } from './ChatSheets';

interface ComposerProps {
  thread: Thread;
  onOpenSheet(name: ChatSheetName): void;
}

export function Composer({ thread, onOpenSheet }: ComposerProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const queueMessage = useQueueMessage(thread.id);
  const [draft, setDraft] = useDraft(thread.id);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { data: body, error } = messageBodySchema.safeParse(draft);
  const errorMessage = draft.trim() ? error?.issues[0]?.message : undefined;

  function sendDraft() {
    if (!body) return;
    queueMessage({ kind: 'text', body });
    setDraft('');
  }

  return (
    <Column gap="sm" style={[styles.bar, { paddingBottom: insets.bottom + 10 }]}>
      {errorMessage ? (
        <Text role="alert" variant="small" color="danger">
          {errorMessage}
        </Text>
      ) : null}
      <Row gap="sm" align="flex-end">
        <IconButton
          variant="tinted"
          icon="add"
          label="Add to chat"
          onPress={() => setIsMenuOpen(true)}
        />
        <TextInput
          multiline
          aria-label="Message"
          placeholder="Message"
          placeholderTextColor={colors.muted}
          maxFontSizeMultiplier={1.6}
          value={draft}
          onChangeText={setDraft}
          style={styles.input}
        />
        <IconButton
          variant="filled"
          icon="arrow-up"
          label="Send"
          disabled={!body}
          onPress={sendDraft}
        />
      </Row>
      <AttachmentMenu
        isOpen={isMenuOpen}
        thread={thread}
        onOpenSheet={onOpenSheet}
        onClose={() => setIsMenuOpen(false)}
      />
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    paddingHorizontal: spacing.md,
    paddingTop: 10,
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.card,
  },
  input: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    maxHeight: 124,
    paddingHorizontal: 14,
    paddingTop: 11,
    paddingBottom: 11,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: 14,
    backgroundColor: colors.page,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
  },
}));
