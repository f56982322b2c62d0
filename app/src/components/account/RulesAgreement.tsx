import { COMMUNITY_RULES } from '@quadside/core/legal';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Card, Column, Icon, Row, Text, Touchable } from '../ui';
import { LegalLinks } from './LegalLinks';

const LABEL = 'I agree to the community rules';

interface RulesAgreementProps {
  isChecked: boolean;
  error?: string;
  onChange(isChecked: boolean): void;
}

export function RulesAgreement({ isChecked, error, onChange }: RulesAgreementProps) {
  return (
    <Card style={styles.card}>
      <Touchable
        role="checkbox"
        aria-label={LABEL}
        aria-checked={isChecked}
        onPress={() => onChange(!isChecked)}
      >
        <Row gap="md" align="flex-start">
          <Icon
            name={isChecked ? 'checkbox' : 'square-outline'}
            size={28}
            color={error ? 'danger' : 'brand'}
          />
          <Column grow gap="xs">
            <Text variant="label">{LABEL}</Text>
            <Text variant="small" color="muted">
              {COMMUNITY_RULES.summary}
            </Text>
          </Column>
        </Row>
      </Touchable>
      {error ? (
        <Text role="alert" variant="small" color="danger" align="center">
          {error}
        </Text>
      ) : null}
      <LegalLinks />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.xs, paddingBottom: spacing.xs } });
