import { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { BottomFade } from '@/components/ui/bottom-fade';
import { PressTarget } from '@/components/ui/press-target';
import { CORNER_RADIUS, SPACING, TAB_BAR_HEIGHT, TARGET_SIZE } from '@/constants/dimensions';
import { useColors, useElevationStyle } from '@/hooks/use-colors';
import { useTabBarOffset } from '@/hooks/use-content-insets';
import { useContentWidth } from '@/hooks/use-content-width';

const MAX_BAR_WIDTH = 328;
const ICON_SIZE = 22;

/** VoiceOver gives the `tab` role no trait. It announces buttons inside a `tabbar` as tabs. */
const ROLES =
  Platform.OS === 'ios'
    ? ({ list: 'tabbar', item: 'button' } as const)
    : ({ list: 'tablist', item: 'tab' } as const);

export function TabBar({ state, descriptors, navigation }: BottomTabBarProps): ReactNode {
  const colors = useColors();
  const elevationStyle = useElevationStyle();
  const bottom = useTabBarOffset();
  const size = { width: Math.min(useContentWidth(), MAX_BAR_WIDTH), height: TAB_BAR_HEIGHT };
  const solidStyle = { backgroundColor: colors.panel, borderColor: colors.hairline };

  return (
    <>
      <BottomFade height={bottom + TAB_BAR_HEIGHT} />
      <View style={[styles.container, size, { bottom }]}>
        {isLiquidGlassAvailable() ? (
          <GlassView style={[styles.background, size]} />
        ) : (
          <View style={[styles.background, styles.outlined, size, solidStyle, elevationStyle]} />
        )}
        <View accessibilityRole={ROLES.list} style={styles.tabs}>
          {state.routes.map((route, index) => {
            const { title, tabBarIcon } = descriptors[route.key].options;
            const isSelected = index === state.index;
            const color = isSelected ? colors.accent : colors.secondaryText;
            return (
              <PressTarget
                key={route.key}
                role={ROLES.item}
                aria-label={title}
                aria-selected={isSelected}
                onPress={() => {
                  navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
                  navigation.navigate(route.name);
                }}
                style={[
                  styles.tab,
                  isSelected && [styles.selectedTab, { backgroundColor: colors.accentTint }],
                ]}
              >
                {tabBarIcon?.({ focused: isSelected, color, size: ICON_SIZE })}
                {isSelected && (
                  <AppText
                    variant="controlStrong"
                    color="accent"
                    numberOfLines={1}
                    maxFontSizeMultiplier={1.3}
                  >
                    {title}
                  </AppText>
                )}
              </PressTarget>
            );
          })}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', alignSelf: 'center' },
  background: { position: 'absolute', borderRadius: TAB_BAR_HEIGHT / 2 },
  outlined: { borderWidth: 1 },
  tabs: { flex: 1, flexDirection: 'row', padding: SPACING.x2 },
  tab: {
    flexGrow: 1,
    flexBasis: TARGET_SIZE.minimum,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.x2,
    borderRadius: CORNER_RADIUS.full,
  },
  selectedTab: { flexBasis: 122 },
});
