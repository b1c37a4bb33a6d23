import type { ErrorBoundaryProps } from 'expo-router';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { I18nManager, View } from 'react-native';

import { LanguageProvider } from '@/providers/LanguageProvider';

import { Button } from '../components/Button';
import { CONTENT_COLUMN_STYLE } from '../components/contentColumn';
import { EmptyState } from '../components/EmptyState';
import { StatePicture } from '../components/StatePicture';
import { createThemedStyles } from '../theme';

function CrashMessage({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={useStyles().screen}>
      <View style={CONTENT_COLUMN_STYLE}>
        <EmptyState
          picture={<StatePicture category="engine" icon={TriangleAlert} />}
          title={t('errors.title')}
          message={t('errors.crash')}
        >
          <Button icon={RotateCw} label={t('common.retry')} onPress={onRetry} />
        </EmptyState>
      </View>
    </View>
  );
}

/** Replaces the whole app, device storage included, so the native direction gives the language. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <LanguageProvider language={I18nManager.isRTL ? 'ar' : 'en'}>
      <CrashMessage onRetry={retry} />
    </LanguageProvider>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, justifyContent: 'center', backgroundColor: colors.background },
}));
