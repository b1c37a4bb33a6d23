import Camera from 'lucide-react-native/icons/camera';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Part } from '@/core/schemas/parts';
import { useFormatter } from '@/providers/LanguageProvider';

import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { StatePicture } from '../components/StatePicture';
import { openQuoteForm } from '../quotes/openQuoteForm';

export function NoOffersState({ part }: { part: Part }): ReactNode {
  const { t } = useTranslation();
  const { getName } = useFormatter();
  return (
    <EmptyState
      picture={<StatePicture category={part.category} icon={Store} />}
      title={t('offers.none.title')}
      message={t('offers.none.message')}
    >
      <Button
        icon={Camera}
        label={t('quotes.request')}
        onPress={() => openQuoteForm({ description: getName(part), oeNumber: part.oeNumbers[0] })}
      />
    </EmptyState>
  );
}
