import { TopTabs } from 'expo-router/js-top-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useReducedMotion } from 'react-native-reanimated';

import { HeaderLayout } from '@/ui/components/Screen';
import { TopTabBar, type TopTabBarProps } from '@/ui/navigation/TopTabBar';

export default function TabsLayout(): ReactNode {
  const { t } = useTranslation();
  return (
    <HeaderLayout>
      <TopTabs
        tabBar={(props: TopTabBarProps) => <TopTabBar {...props} />}
        screenOptions={{ lazy: true, animationEnabled: !useReducedMotion() }}
      >
        <TopTabs.Screen name="index" options={{ title: t('search.title') }} />
        <TopTabs.Screen name="garage" options={{ title: t('garage.title') }} />
        <TopTabs.Screen name="quotes" options={{ title: t('quotes.title') }} />
        <TopTabs.Screen name="favourites" options={{ title: t('favourites.title') }} />
      </TopTabs>
    </HeaderLayout>
  );
}
