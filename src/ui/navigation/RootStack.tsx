import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useReducedMotion } from 'react-native-reanimated';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useNavigationRestore } from '@/hooks/useLanguageSwitch';
import { usePositionRefresh } from '@/hooks/usePositionRefresh';
import { useSentDraftRemoval } from '@/hooks/useQuoteDrafts';
import { useSessionLanguageSync } from '@/hooks/useSession';
import { useSessionNotices } from '@/hooks/useSessionNotices';
import { useIsSheetOpen } from '@/providers/OpenSheetsProvider';

import { Column } from '../components/Flex';
import { useColors } from '../theme';

/** Runs the effects that last as long as the app, without re-rendering the navigator. */
function AppEffects(): null {
  const { t } = useTranslation();
  useAnnouncement(useIsOnline() ? null : t('common.offline'));
  useNavigationRestore();
  useSessionLanguageSync();
  useSessionNotices();
  usePositionRefresh();
  useSentDraftRemoval();
  useEffect(() => hideSplashScreen(), []);
  return null;
}

function SheetUnderlay({ children }: { children: ReactNode }): ReactNode {
  return (
    <Column isFlexible collapsable={false} aria-hidden={useIsSheetOpen()}>
      {children}
    </Column>
  );
}

export function RootStack(): ReactNode {
  const { background } = useColors();
  const animation = useReducedMotion() ? 'fade' : 'default';
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );
  useEffect(() => void setBackgroundColorAsync(background), [background]);

  return (
    <ThemeProvider value={theme}>
      <StatusBar style="auto" />
      <SheetUnderlay>
        <Stack screenOptions={{ headerShown: false, animation }} />
      </SheetUnderlay>
      <AppEffects />
    </ThemeProvider>
  );
}
