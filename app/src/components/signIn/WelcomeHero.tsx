import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import logo from '../../../assets/logo.png';
import { radius, spacing, type Tone, useTheme } from '../../theme';
import { Card, Column, Icon, type IconName, Row, Text } from '../ui';

interface Highlight {
  title: string;
  detail: string;
  icon: IconName;
  tone: Tone;
  tiltDegrees: number;
}

const HIGHLIGHTS: Highlight[] = [
  {
    title: 'Buy & sell',
    detail: 'Money is held until pickup',
    icon: 'library',
    tone: 'accent',
    tiltDegrees: -5,
  },
  {
    title: 'Rent',
    detail: 'Deposits return by themselves',
    icon: 'bicycle',
    tone: 'good',
    tiltDegrees: 0,
  },
  {
    title: 'Move in',
    detail: 'Sublets and roommates',
    icon: 'home',
    tone: 'warning',
    tiltDegrees: 5,
  },
];

/** The logo, the pitch and what Quadside offers. It sits on a `BrandSurface`. */
export function WelcomeHero() {
  return (
    <View style={styles.hero}>
      <Image source={logo} alt="" aria-hidden style={styles.watermark} />
      <Row gap="sm" style={styles.text}>
        <Image source={logo} alt="" aria-hidden style={styles.logo} />
        <Text variant="title" color="onFill" maxFontSizeMultiplier={1.3}>
          Quadside
        </Text>
      </Row>
      <Column gap="sm" style={styles.text}>
        <Text
          role="heading"
          variant="display"
          color="onFill"
          maxFontSizeMultiplier={1.2}
          style={styles.headline}
        >
          What you need is{'\n'}across the quad.
        </Text>
        <Text color="onFillMuted">The marketplace where everyone is a student at your school.</Text>
      </Column>
      <Row gap="md" align="stretch">
        {HIGHLIGHTS.map((highlight) => (
          <HighlightCard key={highlight.title} {...highlight} />
        ))}
      </Row>
    </View>
  );
}

function HighlightCard({ title, detail, icon, tone, tiltDegrees }: Highlight) {
  const { colors, shadows } = useTheme();
  const transform = [{ translateY: Math.abs(tiltDegrees) }, { rotate: `${tiltDegrees}deg` }];
  return (
    <Card style={[styles.card, { transform, boxShadow: shadows.floating }]}>
      <Column
        align="center"
        justify="center"
        style={[styles.picture, { backgroundColor: colors[`${tone}Tint`] }]}
      >
        <Icon name={icon} size={36} color={tone} />
      </Column>
      <View accessible>
        <Text variant="smallLabel" align="center" maxFontSizeMultiplier={1.2}>
          {title}
        </Text>
        <Text variant="caption" color="muted" align="center" maxFontSizeMultiplier={1.2}>
          {detail}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.lg,
    overflow: 'hidden',
    paddingHorizontal: 20,
    paddingTop: 20,
    paddingBottom: spacing.xxl,
  },
  watermark: { position: 'absolute', top: 8, right: -72, width: 260, height: 260, opacity: 0.08 },
  logo: { width: 30, height: 30 },
  text: { paddingHorizontal: spacing.xs },
  headline: { fontSize: 34, lineHeight: 38, letterSpacing: -1 },
  card: { flex: 1, gap: spacing.sm, padding: 6, paddingBottom: spacing.md },
  picture: { aspectRatio: 1.4, borderRadius: radius.control - 2 },
});
