import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormatter } from '@/providers/LanguageProvider';
import type { ApiError } from '@/services/api/apiError';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { StatePicture } from './StatePicture';

interface ErrorStateProps {
  error: ApiError;
  onRetry: () => void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  const message = useFormatter().formatError(error.code);
  const isUnreachable = error.code === 'unreachable';
  useAnnouncement(message);

  return (
    <EmptyState
      picture={
        <StatePicture category="electrical" icon={isUnreachable ? WifiOff : TriangleAlert} />
      }
      title={t(isUnreachable ? 'errors.offlineTitle' : 'errors.title')}
      message={message}
    >
      <Button variant="secondary" icon={RotateCw} label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}
