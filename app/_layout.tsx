import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';

import { RuntimeProvider } from '@/providers/RuntimeProvider';
import { FONT_SOURCES } from '@/ui/fonts';
import { AppProviders } from '@/ui/navigation/AppProviders';
import { RootStack } from '@/ui/navigation/RootStack';

export { CrashScreen as ErrorBoundary } from '@/ui/navigation/CrashScreen';

/** Puts the tabs beneath a screen that a deep link opens. */
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  return (
    <RuntimeProvider>
      {(areFontsLoaded || fontError !== null) && (
        <AppProviders>
          <RootStack />
        </AppProviders>
      )}
    </RuntimeProvider>
  );
}
