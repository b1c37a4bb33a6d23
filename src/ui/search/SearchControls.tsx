import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getBarcodeError, normalizePartNumber } from '@/core/partNumber';
import { searchModeSchema, type SearchPage } from '@/core/schemas/search';
import type { SearchTerms } from '@/core/searchInput';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { PartSearch } from '@/hooks/usePartSearch';
import { isolateLtr, isolateText } from '@/i18n/text';
import { useSearchController } from '@/providers/SearchProvider';

import { Chip } from '../components/Chip';
import { FieldError } from '../components/FieldError';
import { Column, Row } from '../components/Flex';
import { Hint } from '../components/Hint';
import { Notice } from '../components/Notice';
import { SegmentedControl } from '../components/SegmentedControl';
import { Text } from '../components/Text';
import { LocationChip } from '../location/LocationChip';
import { FilterChip } from '../offers/FilterChip';
import { SPACING } from '../tokens';
import { SearchFilterSheet } from './SearchFilterSheet';

function BarcodeMessage({ text }: { text: string }): ReactNode {
  const { t } = useTranslation();
  const { length } = normalizePartNumber(text);
  const error = getBarcodeError(text);
  if (length === 0 || !error) return null;
  const message = t(`search.barcodeErrors.${error}`, { length });
  // A short barcode is usually one that is still being typed.
  return error === 'too_short' ? <Hint text={message} /> : <FieldError message={message} />;
}

function ResultCount({ page }: { page: SearchPage }): ReactNode {
  const { t } = useTranslation();
  const count = page.items.length;
  const text = page.nextCursor
    ? t('search.partCountOrMore', { minimum: isolateLtr(`${count}+`) })
    : t('search.partCount', { count });
  useAnnouncement(text);
  return (
    <Text variant="caption" color="textMuted" style={styles.count}>
      {text}
    </Text>
  );
}

function QueryNotices({ page }: { page: SearchPage }): ReactNode {
  const { t } = useTranslation();
  const { correctedQuery, omittedWords = [] } = page;
  return (
    <>
      {correctedQuery !== undefined && (
        <Notice message={t('search.corrected', { query: isolateText(correctedQuery) })} />
      )}
      {omittedWords.length > 0 && (
        <Notice
          tone="warning"
          message={t('search.omitted', { words: isolateText(omittedWords.join(' ')) })}
        />
      )}
    </>
  );
}

interface SearchControlsProps {
  terms: SearchTerms | null;
  search: PartSearch;
}

export function SearchControls({ terms, search }: SearchControlsProps): ReactNode {
  const { t } = useTranslation();
  const { input, changeInput } = useSearchController();
  const page = search.data;
  const hasResults = page !== undefined && page.items.length > 0;
  const categoryName = terms && 'category' in terms && t(`parts.categories.${terms.category}`);

  return (
    <Column gap="sm" style={styles.controls}>
      {input.mode === 'barcode' && <BarcodeMessage text={input.text} />}
      <SegmentedControl
        label={t('search.modeLabel')}
        options={searchModeSchema.options.map((mode) => ({
          value: mode,
          label: t(`search.modes.${mode}`),
        }))}
        value={input.mode}
        onChange={(mode) => changeInput({ mode })}
      />
      <Row isWrapping>
        <LocationChip />
        {terms && (
          <FilterChip
            renderSheet={(onClose) => (
              <SearchFilterSheet terms={terms} page={page} onClose={onClose} />
            )}
          />
        )}
        {categoryName ? (
          <Chip
            icon={X}
            label={t('search.category', { category: categoryName })}
            spokenLabel={t('search.leaveCategory', { category: categoryName })}
            onPress={() => changeInput({ category: null })}
            isSelected
          />
        ) : null}
        {hasResults && <ResultCount page={page} />}
      </Row>
      {hasResults && <QueryNotices page={page} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  controls: { paddingBottom: SPACING.md },
  count: { marginStart: 'auto' },
});
