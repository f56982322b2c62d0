import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { CountBadge, Icon, Row, Text, Touchable } from '../components/ui';
import { useUnreadThreadCount } from '../hooks/chat/useInbox';
import { useUnreadNotificationCount } from '../hooks/notifications/useActivity';
import { createStyles, fonts, MIN_TOUCH_SIZE, radius, spacing, useTheme } from '../theme';
import type { TabName } from './types';

const TAB_ICONS = {
  Marketplace: 'storefront',
  Rentals: 'calendar',
  Housing: 'home',
  Requests: 'megaphone',
  Inbox: 'chatbubbles',
  Me: 'person',
} as const satisfies Record<TabName, string>;

/** The floating tab bar. It reports its height, so that lists can scroll clear of it. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const unreadCount = useUnreadThreadCount() + useUnreadNotificationCount();

  return (
    <View
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={[styles.position, { paddingBottom: insets.bottom + spacing.sm }]}
    >
      <LinearGradient
        colors={[colors.transparentPage, colors.page]}
        locations={[0, 0.6]}
        style={styles.fade}
      />
      <Row role="tablist" style={styles.bar}>
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            name={route.name as TabName}
            isSelected={index === state.index}
            badgeCount={route.name === 'Inbox' ? unreadCount : 0}
            onPress={() => {
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              navigation.navigate(route.name);
            }}
          />
        ))}
      </Row>
    </View>
  );
}

interface TabButtonProps {
  name: TabName;
  isSelected: boolean;
  badgeCount: number;
  onPress(): void;
}

function TabButton({ name, isSelected, badgeCount, onPress }: TabButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={badgeCount > 0 ? `${name}, ${badgeCount} unread` : name}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.iconTile, isSelected && styles.selectedTile]}>
        <Icon
          name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
          color={isSelected ? 'onFill' : 'muted'}
        />
        <CountBadge count={badgeCount} style={styles.badge} />
      </View>
      <Text color={isSelected ? 'brand' : 'muted'} allowFontScaling={false} style={styles.label}>
        {name}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  position: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
  fade: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  bar: {
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: 24,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  // Each tab grows from its label's width, so "Marketplace" stays whole on a 360-point screen.
  tab: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
  },
  iconTile: {
    width: 38,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
    backgroundColor: colors.card,
  },
  selectedTile: { backgroundColor: colors.brandFill },
  badge: { position: 'absolute', top: -3, right: -5 },
  label: { fontFamily: fonts.semiBold, fontSize: 11, lineHeight: 14 },
}));
