import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { t } from '@/i18n';
import { TABS } from '../tabs';

export function TabBar({ state, navigation }: BottomTabBarProps) {
  const focusedRouteName = state.routes[state.index]?.name;
  return (
    <View role="tablist" style={styles.bar}>
      {TABS.filter(tab => state.routeNames.includes(tab.routeName)).map(
        ({ routeName, icon, labelKey }) => {
          const isFocused = routeName === focusedRouteName;
          const color = isFocused ? 'primary' : 'onSurfaceVariant';
          return (
            <Touchable
              key={routeName}
              role="tab"
              aria-selected={isFocused}
              onPress={() => navigation.navigate(routeName)}
              style={{ flex: 1, alignItems: 'center', gap: 2, paddingTop: 8 }}
            >
              <View style={[styles.indicator, isFocused && styles.focusedIndicator]}>
                <Icon icon={icon} size={22} color={color} />
              </View>
              <Text
                variant="caption"
                weight={isFocused ? 'semibold' : 'medium'}
                color={color}
                maxFontSizeMultiplier={1.3}
                numberOfLines={1}
              >
                {t(labelKey)}
              </Text>
            </Touchable>
          );
        },
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  bar: {
    flexDirection: 'row',
    paddingBottom: Math.max(runtime.insets.bottom, 8),
    borderTopWidth: 1,
    borderColor: theme.colors.outline,
    backgroundColor: theme.colors.surface,
  },
  indicator: { paddingHorizontal: 17, paddingVertical: 4, borderRadius: 15, overflow: 'hidden' },
  focusedIndicator: { backgroundColor: theme.colors.primaryContainer },
}));
