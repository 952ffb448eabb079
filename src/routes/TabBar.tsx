import { TabBarLayoutCallbackContext, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { use, useCallback, useState } from 'react';
import { Platform, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { FittedTextGroup } from '../components/text/FittedTextGroup';
import { defineStyles } from '../theme/defineStyles';
import { ANIMATION_DURATION_MS, RADII, SIZES, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { TabButton, type TabName } from './TabButton';

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { colors, isRtl } = useTheme();
  const styles = useStyles();
  const reportLayout = use(TabBarLayoutCallbackContext);
  const [tabWidth, setTabWidth] = useState(0);
  const selectTab = useCallback((name: TabName) => navigation.navigate(name), [navigation]);

  const indicatorOffset = state.index * (isRtl ? -tabWidth : tabWidth);
  const indicatorStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(indicatorOffset, { duration: ANIMATION_DURATION_MS }) }],
  }));

  return (
    <View
      style={[styles.container, { paddingBottom: Math.max(insets.bottom, SPACING.gap) }]}
      onLayout={(event) => reportLayout?.(event.nativeEvent.layout)}
    >
      <LinearGradient
        colors={[`${colors.background}00`, colors.background]}
        locations={[0, 0.5]}
        style={styles.fade}
      />
      <View style={styles.bar}>
        <View
          // VoiceOver announces tabs only inside a `tabbar`, a role that Android lacks.
          accessibilityRole={Platform.OS === 'ios' ? 'tabbar' : 'tablist'}
          collapsable={false}
          style={styles.tabs}
          onLayout={(event) => setTabWidth(event.nativeEvent.layout.width / state.routes.length)}
        >
          <Animated.View style={[styles.indicator, { width: tabWidth }, indicatorStyle]} />
          <FittedTextGroup>
            {state.routes.map((route, index) => (
              <TabButton
                key={route.key}
                name={route.name as TabName}
                isSelected={index === state.index}
                onSelect={selectTab}
              />
            ))}
          </FittedTextGroup>
        </View>
      </View>
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  container: { position: 'absolute', start: 0, end: 0, bottom: 0, paddingHorizontal: 14 },
  fade: {
    position: 'absolute',
    start: 0,
    end: 0,
    top: -SPACING.card,
    bottom: 0,
    pointerEvents: 'none',
  },
  bar: {
    minHeight: SIZES.tabBar,
    padding: 5,
    borderRadius: RADII.pill,
    backgroundColor: colors.tabBar,
    boxShadow: '0 10px 24px rgba(12, 10, 9, 0.22)',
  },
  tabs: { flexGrow: 1, flexDirection: 'row' },
  indicator: {
    position: 'absolute',
    start: 0,
    top: 0,
    bottom: 0,
    borderRadius: RADII.pill,
    backgroundColor: colors.onDarkOverlay,
  },
}));
