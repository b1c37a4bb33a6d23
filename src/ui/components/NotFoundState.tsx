import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { StatePicture } from './StatePicture';

export type MissingSubject = 'route' | 'part' | 'offers' | 'vehicle' | 'quote';

export function NotFoundState({ subject }: { subject: MissingSubject }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      picture={<StatePicture category="other" icon={Unlink} />}
      title={t(`errors.notFound.${subject}.title`)}
      message={t(`errors.notFound.${subject}.message`)}
    >
      <Button icon={Search} label={t('common.searchParts')} onPress={() => router.dismissTo('/')} />
    </EmptyState>
  );
}
