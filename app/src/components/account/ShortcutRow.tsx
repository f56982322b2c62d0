import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { spacing } from '../../theme';
import { Card, IconTile, Text, Touchable } from '../ui';

const SHORTCUTS = [
  { screen: 'Orders', label: 'Orders', icon: 'receipt-outline', tone: 'brand' },
  { screen: 'MyListings', label: 'My listings', icon: 'pricetags-outline', tone: 'good' },
  { screen: 'Favourites', label: 'Favourites', icon: 'heart-outline', tone: 'accent' },
  { screen: 'SavedSearches', label: 'Saved searches', icon: 'bookmark-outline', tone: 'warning' },
] as const;

/** The destinations under Me that members open most. */
export function ShortcutRow() {
  const navigation = useAppNavigation();
  return (
    <Card style={styles.row}>
      {SHORTCUTS.map(({ screen, label, icon, tone }) => (
        <Touchable key={screen} onPress={() => navigation.navigate(screen)} style={styles.shortcut}>
          <IconTile name={icon} tone={tone} size={48} />
          <Text variant="smallLabel" align="center" maxFontSizeMultiplier={1.15}>
            {label}
          </Text>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 0, paddingHorizontal: spacing.xs, paddingBottom: spacing.md },
  shortcut: { flex: 1, alignItems: 'center', gap: spacing.sm },
});
