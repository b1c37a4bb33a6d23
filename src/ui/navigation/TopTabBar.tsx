import type { MaterialTopTabNavigationOptions } from 'expo-router/js-top-tabs';
import type {
  NavigationHelpers,
  ParamListBase,
  TabNavigationState,
} from 'expo-router/react-navigation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, View, type ViewProps } from 'react-native';

import { useUnreadQuoteIds } from '@/hooks/useUnreadQuotes';
import { joinSpokenParts } from '@/i18n/text';

import { Row } from '../components/Flex';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { createThemedStyles } from '../theme';
import { RADII, SIZES, SPACING } from '../tokens';

/** iOS has no trait for the roles tablist and tab. VoiceOver names the tabs of a tabbar. */
const TAB_LIST_PROPS: ViewProps =
  Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' };

/** The library's MaterialTopTabBarProps resolves to `any`. */
export interface TopTabBarProps {
  state: TabNavigationState<ParamListBase>;
  descriptors: Record<string, { options: MaterialTopTabNavigationOptions }>;
  navigation: NavigationHelpers<ParamListBase>;
}

export function TopTabBar({ state, descriptors, navigation }: TopTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasUnreadQuotes = useUnreadQuoteIds().length > 0;

  return (
    <View style={styles.bar}>
      <View {...TAB_LIST_PROPS} collapsable={false} style={styles.tabs}>
        {state.routes.map((route, index) => {
          const title = descriptors[route.key]?.options.title;
          const isSelected = index === state.index;
          const isMarked = route.name === 'quotes' && hasUnreadQuotes;
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={joinSpokenParts([title, isMarked && t('quotes.status.unread')])}
              aria-selected={isSelected}
              style={styles.tab}
              onPress={() => {
                Keyboard.dismiss();
                navigation.navigate(route.name);
              }}
            >
              <Row gap="xs" style={styles.label}>
                <Text
                  weight={isSelected ? 'bold' : 'semibold'}
                  color={isSelected ? 'text' : 'textMuted'}
                  isCompact
                >
                  {title}
                </Text>
                {isMarked && <View style={styles.dot} />}
              </Row>
              {isSelected && <View style={styles.indicator} />}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { alignItems: 'center', borderBottomWidth: 1, borderColor: colors.border },
  tabs: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: SIZES.maxContentWidth,
    paddingHorizontal: SPACING.sm,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: SIZES.touchTarget,
  },
  label: { maxWidth: '100%' },
  dot: { width: 8, height: 8, borderRadius: RADII.pill, backgroundColor: colors.success },
  indicator: {
    position: 'absolute',
    bottom: -1,
    width: 56,
    height: 3,
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
  },
}));
