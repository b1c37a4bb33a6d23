import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { normalizeKey } from '@/core/text';

import { CardList } from './Card';
import { Hint } from './Hint';
import { ListRow } from './ListRow';
import { ModalSheet } from './ModalSheet';
import { SearchField } from './SearchField';

const MAX_TEXT_LENGTH = 60;

export interface PickerOption<Value> {
  value: Value;
  label: string;
  detail?: string;
  /** Other spellings by which the search finds this option. */
  keywords?: string[];
}

interface PickerSheetProps<Value> {
  title: string;
  placeholder: string;
  options: PickerOption<Value>[];
  selectedValue: Value | undefined;
  onSelect: (value: Value) => void;
  /** Offers the typed text as a value of its own when no option has exactly that name. */
  onSelectText?: (text: string) => void;
  onClose: () => void;
}

export function PickerSheet<Value>(props: PickerSheetProps<Value>): ReactNode {
  const { title, placeholder, options, selectedValue, onSelect, onSelectText, onClose } = props;
  const { t } = useTranslation();
  const [text, setText] = useState('');

  const searchKey = normalizeKey(text);
  const listKeys = ({ label, keywords = [] }: PickerOption<Value>): string[] =>
    [label, ...keywords].map(normalizeKey);
  const matches = options.filter((option) =>
    listKeys(option).some((key) => key.includes(searchKey)),
  );
  const isUnlisted = searchKey !== '' && !matches.flatMap(listKeys).includes(searchKey);
  const canUseText = onSelectText !== undefined && isUnlisted;

  return (
    <ModalSheet
      title={title}
      onClose={onClose}
      toolbar={
        <SearchField
          placeholder={placeholder}
          maxLength={MAX_TEXT_LENGTH}
          value={text}
          onChangeText={setText}
        />
      }
    >
      {matches.length === 0 && !canUseText ? (
        <Hint text={t(onSelectText ? 'common.picker.typeName' : 'common.picker.noMatches')} />
      ) : (
        <CardList>
          {matches.map((option) => (
            <ListRow
              key={option.label}
              title={option.label}
              value={option.detail}
              isSelected={option.value === selectedValue}
              onPress={() => {
                onSelect(option.value);
                onClose();
              }}
            />
          ))}
          {canUseText && (
            <ListRow
              icon={Plus}
              title={t('common.picker.useText', { text: text.trim() })}
              onPress={() => {
                onSelectText(text.trim());
                onClose();
              }}
            />
          )}
        </CardList>
      )}
    </ModalSheet>
  );
}
