import { useLocationPrompt } from '../../hooks/search/useLocationPrompt';
import { createStyles, radius, spacing } from '../../theme';
import { Button, Column, Icon, IconButton, Row, Text } from '../ui';

/** Offers distance bands until the member answers or dismisses the offer. */
export function LocationPrompt() {
  const styles = useStyles();
  const { isVisible, requestPermission, dismissPrompt } = useLocationPrompt();
  if (!isVisible) return null;
  return (
    <Row style={styles.prompt}>
      <Icon name="navigate" size={16} color="brand" />
      <Column grow style={styles.text}>
        <Text variant="smallMedium" color="brand">
          See what’s near you
        </Text>
      </Column>
      <Button
        variant="plain"
        isCompact
        label="Turn on"
        accessibilityLabel="Turn on distances"
        onPress={requestPermission}
      />
      <IconButton
        variant="plain"
        icon="close"
        label="No distances, thanks"
        onPress={dismissPrompt}
      />
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  prompt: {
    marginHorizontal: spacing.lg,
    paddingLeft: spacing.lg,
    borderRadius: radius.control,
    backgroundColor: colors.brandTint,
  },
  text: { paddingLeft: spacing.sm, paddingVertical: spacing.xs },
}));
