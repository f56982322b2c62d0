import { Image } from 'expo-image';
import { View } from 'react-native';
import logo from '../../../assets/logo.png';
import bicycle from '../../../assets/welcome/bicycle.svg';
import books from '../../../assets/welcome/books.svg';
import house from '../../../assets/welcome/house.svg';
import { createStyles, radius, spacing } from '../../theme';
import { Column, Row, Text } from '../ui';

interface Feature {
  title: string;
  detail: string;
  image: number;
  rotationDegrees: number;
}

const FEATURES: Feature[] = [
  { title: 'Buy & sell', detail: 'Money held until pickup', image: books, rotationDegrees: -5 },
  { title: 'Rent', detail: 'By the day, from nearby', image: bicycle, rotationDegrees: 0 },
  { title: 'Move in', detail: 'Sublets and roommates', image: house, rotationDegrees: 5 },
];

/** The logo, the pitch and what Quadside offers. It sits on a `BrandSurface`. */
export function WelcomeHero() {
  const styles = useStyles();
  return (
    <View style={styles.hero}>
      <Image source={logo} accessibilityLabel="" aria-hidden style={styles.watermark} />
      <Row gap="sm" style={styles.wordmark}>
        <Image source={logo} accessibilityLabel="" aria-hidden style={styles.logo} />
        <Text variant="title" color="onFill" maxFontSizeMultiplier={1.3}>
          Quadside
        </Text>
      </Row>
      <Column gap="sm" style={styles.pitch}>
        <Text
          role="heading"
          variant="display"
          color="onFill"
          maxFontSizeMultiplier={1.2}
          style={styles.headline}
        >
          What you need is across the quad.
        </Text>
        <Text color="onFillMuted">The marketplace where everyone is a student at your school.</Text>
      </Column>
      <Row gap="md" align="stretch">
        {FEATURES.map((feature) => (
          <FeatureCard key={feature.title} {...feature} />
        ))}
      </Row>
    </View>
  );
}

/** It is white in both themes, like the other content of the violet surface. */
function FeatureCard({ title, detail, image, rotationDegrees }: Feature) {
  const styles = useStyles();
  const transform = [
    { translateY: Math.abs(rotationDegrees) },
    { rotate: `${rotationDegrees}deg` },
  ];
  return (
    <View accessible style={[styles.card, { transform }]}>
      <Image source={image} accessibilityLabel="" aria-hidden style={styles.image} />
      <Text variant="smallLabel" color="headerStart" align="center" maxFontSizeMultiplier={1.2}>
        {title}
      </Text>
      <Text variant="caption" color="headerStart" align="center" maxFontSizeMultiplier={1.2}>
        {detail}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  hero: {
    flexGrow: 1,
    gap: spacing.lg,
    overflow: 'hidden',
    paddingHorizontal: 20,
    paddingTop: 20,
    paddingBottom: spacing.xxl,
  },
  watermark: { position: 'absolute', top: 0, right: -40, width: 200, height: 200, opacity: 0.08 },
  wordmark: { paddingHorizontal: spacing.xs },
  logo: { width: 30, height: 30 },
  pitch: { flexGrow: 1, justifyContent: 'center', maxWidth: 320, paddingHorizontal: spacing.xs },
  headline: { fontSize: 36, lineHeight: 40, letterSpacing: -1.2 },
  card: {
    flex: 1,
    padding: 6,
    paddingBottom: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.onFill,
    boxShadow: shadows.floating,
  },
  image: { width: '100%', aspectRatio: 1.2, marginBottom: spacing.sm, borderRadius: 14 },
}));
