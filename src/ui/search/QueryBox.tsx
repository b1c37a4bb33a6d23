import { router } from 'expo-router';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_QUERY_LENGTH, type SearchMode } from '@/core/schemas/search';
import { useRecordSearch } from '@/hooks/useSearchHistory';
import { useSearchController, useTypedSearchText } from '@/providers/SearchProvider';

import { IconButton } from '../components/IconButton';
import { CODE_KEYBOARD_PROPS, type InputProps } from '../components/Input';
import { SearchField } from '../components/SearchField';
import { createThemedStyles } from '../theme';
import { SPACING } from '../tokens';

const MODE_PROPS: Record<SearchMode, InputProps> = {
  name: {},
  oe: { ...CODE_KEYBOARD_PROPS, isLtr: true },
  sku: { ...CODE_KEYBOARD_PROPS, isLtr: true },
  barcode: { keyboardType: 'number-pad', isLtr: true },
};

export function QueryBox(): ReactNode {
  const { t } = useTranslation();
  const text = useTypedSearchText();
  const { input, typeText, changeInput, focusRequestCount } = useSearchController();
  const recordSearch = useRecordSearch();

  return (
    <View style={useStyles().box}>
      <SearchField
        {...MODE_PROPS[input.mode]}
        // Unlike focus(), autoFocus waits until a screen that is opening has reached the window.
        key={focusRequestCount}
        autoFocus={focusRequestCount > 0}
        placeholder={t(`search.placeholders.${input.mode}`)}
        maxLength={MAX_QUERY_LENGTH}
        value={text}
        onChangeText={typeText}
        onSubmitEditing={() => {
          changeInput({ text });
          recordSearch({ text, mode: input.mode });
        }}
        suffix={
          <IconButton
            icon={ScanBarcode}
            label={t('search.scanner.title')}
            onPress={() => router.navigate('/scan')}
          />
        }
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: { paddingVertical: SPACING.sm, backgroundColor: colors.background },
}));
