import {
  COMMUNITY_RULES,
  type LegalDocument,
  type LegalSection,
  PRIVACY_NOTICE,
} from '@quadside/core/legal';
import { StyleSheet } from 'react-native';
import {
  BrandSurface,
  Card,
  Icon,
  type IconName,
  ListRow,
  Row,
  RowGroup,
  Screen,
  ScrollBody,
  SectionTitle,
  Text,
} from '../../components/ui';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { radius, spacing } from '../../theme';

export function CommunityRulesScreen() {
  return <LegalScreen icon="people" document={COMMUNITY_RULES} />;
}

export function PrivacyNoticeScreen() {
  return <LegalScreen icon="lock-closed" document={PRIVACY_NOTICE} />;
}

function LegalScreen({ icon, document }: { icon: IconName; document: LegalDocument }) {
  const navigation = useAppNavigation();
  return (
    <Screen title={document.title}>
      <ScrollBody>
        <BrandSurface style={styles.summary}>
          <Icon name={icon} size={28} color="onFillMuted" />
          <Text variant="heading" color="onFill">
            {document.summary}
          </Text>
        </BrandSurface>
        {document.sections.map((section) => (
          <SectionCard key={section.heading} {...section} />
        ))}
        <RowGroup>
          <ListRow
            icon="mail-outline"
            title="Questions? Contact us"
            onPress={() => navigation.navigate('Contact')}
          />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}

function SectionCard({ heading, items }: LegalSection) {
  return (
    <Card>
      <SectionTitle title={heading} />
      {items.map((item) => (
        <Row key={item} gap="sm" align="flex-start">
          <Text aria-hidden color="accent" style={styles.bullet}>
            •
          </Text>
          <Text>{item}</Text>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, padding: 20, borderRadius: radius.card },
  bullet: { flexShrink: 0 },
});
