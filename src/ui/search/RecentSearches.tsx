import ChevronDown from 'lucide-react-native/icons/chevron-down';
import History from 'lucide-react-native/icons/history';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { getHistoryKey, type HistoryEntry } from '@/core/searchHistory';
import { useRecordSearch, useSearchHistory } from '@/hooks/useSearchHistory';
import { isolateLtr, isolateText, joinSpokenParts } from '@/i18n/text';
import { useSearchController } from '@/providers/SearchProvider';

import { Badge } from '../components/Badge';
import { Button } from '../components/Button';
import { CardList } from '../components/Card';
import { Column } from '../components/Flex';
import { Icon } from '../components/Icon';
import { SectionTitle } from '../components/SectionTitle';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { SIZES, SPACING } from '../tokens';

const COLLAPSED_ENTRY_COUNT = 4;

function RecentSearchRow({ entry }: { entry: HistoryEntry }): ReactNode {
  const { t } = useTranslation();
  const { changeInput } = useSearchController();
  const recordSearch = useRecordSearch();
  const { query: text, mode } = entry;
  const modeName = t(`search.modes.${mode}`);

  return (
    <Touchable
      aria-label={joinSpokenParts([text, modeName])}
      style={styles.row}
      onPress={() => {
        Keyboard.dismiss();
        changeInput({ text, mode });
        recordSearch({ text, mode });
      }}
    >
      <Icon icon={History} size={18} color="textMuted" />
      <Column isFlexible>
        <Text variant="label" weight="medium" numberOfLines={2}>
          {mode === 'name' ? isolateText(text) : isolateLtr(text)}
        </Text>
      </Column>
      <Badge label={modeName} />
    </Touchable>
  );
}

export function RecentSearches(): ReactNode {
  const { t } = useTranslation();
  const { entries, clearHistory } = useSearchHistory();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleEntries = isExpanded ? entries : entries.slice(0, COLLAPSED_ENTRY_COUNT);
  if (entries.length === 0) return null;

  return (
    <Column>
      <SectionTitle title={t('search.recent')}>
        <Button
          variant="plain"
          label={t('search.clear')}
          spokenLabel={t('search.clearRecent')}
          onPress={clearHistory}
        />
      </SectionTitle>
      <CardList>
        {visibleEntries.map((entry) => (
          <RecentSearchRow key={getHistoryKey(entry)} entry={entry} />
        ))}
        {visibleEntries.length < entries.length && (
          <Button
            variant="plain"
            icon={ChevronDown}
            label={t('search.showAll', { total: entries.length })}
            isCompact={false}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </CardList>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
});
