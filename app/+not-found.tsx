import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NotFoundState } from '@/ui/components/NotFoundState';
import { StackScreen } from '@/ui/components/Screen';
import { ScrollContent } from '@/ui/components/ScrollContent';

export default function NotFoundRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('common.appName')}>
      <ScrollContent>
        <NotFoundState subject="route" />
      </ScrollContent>
    </StackScreen>
  );
}
