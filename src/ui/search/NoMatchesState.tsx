import Camera from 'lucide-react-native/icons/camera';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SearchMode } from '@/core/schemas/search';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useActiveVehicle } from '@/hooks/useVehicles';
import { isolateLtr } from '@/i18n/text';
import { useSearchController } from '@/providers/SearchProvider';

import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { StatePicture } from '../components/StatePicture';
import { openQuoteForm } from '../quotes/openQuoteForm';

export function NoMatchesState({ suggestedMode }: { suggestedMode?: SearchMode }): ReactNode {
  const { t } = useTranslation();
  const { input, changeInput } = useSearchController();
  const text = input.text.trim();
  const mode = text === '' ? 'category' : input.mode;
  const subject = useActiveVehicle() && mode === 'category' ? 'vehicleCategory' : mode;
  useAnnouncement(t('search.noMatches.title'));

  function requestQuote(): void {
    if (mode === 'name' || mode === 'category') return openQuoteForm({ description: text });
    const description = t(`search.quoteDescriptions.${mode}`, { number: isolateLtr(text) });
    openQuoteForm({ description, oeNumber: mode === 'oe' ? text : '' });
  }

  return (
    <EmptyState
      picture={<StatePicture category={input.category ?? 'brakes'} icon={SearchX} />}
      title={t('search.noMatches.title')}
      message={
        suggestedMode
          ? t(`search.otherMode.${suggestedMode}.message`)
          : t(`search.noMatches.${subject}`)
      }
    >
      {suggestedMode && (
        <Button
          icon={Search}
          label={t(`search.otherMode.${suggestedMode}.action`)}
          onPress={() => changeInput({ mode: suggestedMode })}
        />
      )}
      <Button
        variant={suggestedMode ? 'secondary' : 'primary'}
        icon={Camera}
        label={t('quotes.request')}
        onPress={requestQuote}
      />
    </EmptyState>
  );
}
