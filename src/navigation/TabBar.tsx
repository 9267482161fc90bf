import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import IconCalendarHeart from '@tabler/icons-react-native/IconCalendarHeart';
import IconChecklist from '@tabler/icons-react-native/IconChecklist';
import IconHome from '@tabler/icons-react-native/IconHome';
import IconMessageCircle from '@tabler/icons-react-native/IconMessageCircle';
import IconYoga from '@tabler/icons-react-native/IconYoga';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon, type IconGlyph } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { colors, radii, shadows, sizes } from '../theme';
import type { TabRoutes } from './routes';

const TAB_ICONS: Record<keyof TabRoutes, IconGlyph> = {
  Home: IconHome,
  Plan: IconChecklist,
  Ask: IconMessageCircle,
  Cycle: IconCalendarHeart,
  Library: IconYoga,
};

/** How far the centre disc rises above the bar. */
const DISC_RISE = 20;

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  if (useIsKeyboardVisible()) {
    return null;
  }

  return (
    <View
      role="tablist"
      style={[styles.container, { bottom: insets.bottom + 8 }]}
    >
      <View style={styles.bar} />
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabRoutes;
        const isSelected = index === state.index;
        const isRaised = name === 'Ask';
        const color = isSelected ? colors.primary : colors.hint;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View
              style={
                isRaised
                  ? styles.disc
                  : [styles.icon, isSelected && styles.selectedIcon]
              }
            >
              <Icon
                icon={TAB_ICONS[name]}
                size={isRaised ? 26 : 22}
                color={isRaised ? colors.white : color}
              />
            </View>
            <AppText
              variant="caption"
              weight={isSelected ? 'semiBold' : 'medium'}
              color={color}
              maxFontSizeMultiplier={1.3}
            >
              {t(`common.tabs.${name}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 12,
    right: 12,
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingHorizontal: 4,
    pointerEvents: 'box-none',
  },
  bar: {
    position: 'absolute',
    top: DISC_RISE,
    left: 0,
    right: 0,
    bottom: 0,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  tab: { flex: 1, alignItems: 'center', paddingBottom: 6 },
  icon: {
    width: 46,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: 2,
    borderRadius: 15,
  },
  selectedIcon: { backgroundColor: colors.primaryTint14 },
  disc: {
    width: sizes.tabDisc,
    height: sizes.tabDisc,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 4,
    borderColor: colors.card,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
    boxShadow: shadows.card,
  },
});
