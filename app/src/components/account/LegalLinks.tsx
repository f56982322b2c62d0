import { COMMUNITY_RULES, PRIVACY_NOTICE } from '@quadside/core/legal';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import { Row, Text, Touchable } from '../ui';

const LINKS = [
  { screen: 'CommunityRules', label: COMMUNITY_RULES.title },
  { screen: 'PrivacyNotice', label: PRIVACY_NOTICE.title },
] as const;

export function LegalLinks() {
  const navigation = useAppNavigation();
  return (
    <Row justify="center" wrap>
      {LINKS.map(({ screen, label }) => (
        <Touchable key={screen} onPress={() => navigation.navigate(screen)} style={styles.link}>
          <Text variant="smallLabel" color="brand" style={styles.label}>
            {label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: spacing.md },
  label: { textDecorationLine: 'underline' },
});
