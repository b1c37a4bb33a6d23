import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { LocaleProvider } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { EditedFormsProvider } from '@/providers/EditedFormsProvider';
import { LanguageProvider } from '@/providers/LanguageProvider';
import { OpenSheetsProvider } from '@/providers/OpenSheetsProvider';
import { QuoteSubmissionProvider } from '@/providers/QuoteSubmissionProvider';
import { useRuntime } from '@/providers/RuntimeProvider';
import { SearchProvider } from '@/providers/SearchProvider';
import { useServices } from '@/providers/ServicesProvider';
import { SnackbarProvider } from '@/providers/SnackbarProvider';
import { getDirection, readLanguage } from '@/services/language';

export function AppProviders({ children }: { children: ReactNode }): ReactNode {
  const { layoutDirection, locale } = useServices();
  const { store } = useRuntime();
  // The language changes only through a reload.
  const [language] = useState(() => readLanguage(store, locale));
  const direction = getDirection(language);
  useEffect(() => layoutDirection.setNativeDirection(direction), [layoutDirection, direction]);

  return (
    <GestureHandlerRootView>
      <LanguageProvider language={language}>
        <layoutDirection.DirectionView direction={direction}>
          <LocaleProvider direction={direction}>
            <SnackbarProvider>
              <EditedFormsProvider>
                <OpenSheetsProvider>
                  <SearchProvider>
                    <QuoteSubmissionProvider>
                      {/* Sheets render here, so they can read only the providers above. */}
                      <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
                    </QuoteSubmissionProvider>
                  </SearchProvider>
                </OpenSheetsProvider>
              </EditedFormsProvider>
            </SnackbarProvider>
          </LocaleProvider>
        </layoutDirection.DirectionView>
      </LanguageProvider>
    </GestureHandlerRootView>
  );
}
