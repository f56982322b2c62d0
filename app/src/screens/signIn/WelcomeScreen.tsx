import { INDEPENDENCE_DISCLAIMER } from '@quadside/core/legal';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LegalLinks } from '../../components/account/LegalLinks';
import { CampusPicker } from '../../components/signIn/CampusPicker';
import { WelcomeHero } from '../../components/signIn/WelcomeHero';
import {
  Banner,
  BrandSurface,
  Column,
  FocusedStatusBar,
  Icon,
  SectionTitle,
  Text,
  Touchable,
} from '../../components/ui';
import { useReturnLinkListener } from '../../hooks/signIn/useReturnLinkListener';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { createStyles, radius, spacing } from '../../theme';

export function WelcomeScreen() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { navigate } = useAppNavigation();
  useReturnLinkListener();

  return (
    <BrandSurface style={[styles.screen, { paddingTop: insets.top }]}>
      <FocusedStatusBar barStyle="light" />
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <WelcomeHero />
        <Column gap="md" style={[styles.panel, { paddingBottom: insets.bottom + spacing.xs }]}>
          <SectionTitle title="Choose your campus" />
          <CampusPicker onSelect={(campus) => navigate('SignIn', { campus })} />
          <Touchable onPress={() => navigate('Contact')}>
            <Banner
              title="Don't see your school?"
              message="It isn't supported yet. Ask us to add it."
              trailing={<Icon name="chevron-forward" size={18} color="brand" />}
            />
          </Touchable>
          <Column>
            <Text variant="caption" color="muted" align="center">
              {INDEPENDENCE_DISCLAIMER}
            </Text>
            <LegalLinks />
          </Column>
        </Column>
      </ScrollView>
    </BrandSurface>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
  panel: {
    paddingHorizontal: spacing.lg,
    paddingTop: 20,
    borderTopLeftRadius: radius.header,
    borderTopRightRadius: radius.header,
    backgroundColor: colors.page,
  },
}));
