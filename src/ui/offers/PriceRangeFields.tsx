import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PriceRangeError, PriceTexts } from '@/core/priceRange';
import { useFormatter } from '@/providers/LanguageProvider';

import { Chip } from '../components/Chip';
import { FieldError } from '../components/FieldError';
import { Column, Row } from '../components/Flex';
import { FramedInput } from '../components/FramedInput';
import { SectionTitle } from '../components/SectionTitle';
import { Text } from '../components/Text';

const MAX_TEXT_LENGTH = 14;

interface PriceRangeFieldsProps {
  texts: PriceTexts;
  currency: string | undefined;
  /** The choices for `currency`. */
  currencies: string[];
  error: PriceRangeError | undefined;
  onChange: (texts: PriceTexts) => void;
  onSelectCurrency: (currency: string) => void;
}

export function PriceRangeFields(props: PriceRangeFieldsProps): ReactNode {
  const { texts, currency, currencies, error, onChange, onSelectCurrency } = props;
  const { t } = useTranslation();
  const { getCurrencySymbol } = useFormatter();
  const title = currency
    ? t('filters.priceIn', { currency: getCurrencySymbol(currency) })
    : t('offers.fields.price');

  function renderField(field: keyof PriceTexts): ReactNode {
    return (
      <Column isFlexible>
        <FramedInput
          aria-label={t(`filters.${field}.label`)}
          placeholder={t(`filters.${field}.placeholder`)}
          keyboardType="decimal-pad"
          maxLength={MAX_TEXT_LENGTH}
          value={texts[field]}
          onChangeText={(text) => onChange({ ...texts, [field]: text })}
          isInvalid={error?.field === field}
          isLtr
        />
      </Column>
    );
  }

  return (
    <Column gap="sm">
      <SectionTitle title={title}>
        {currencies.length > 1 && (
          <Row>
            {currencies.map((code) => (
              <Chip
                key={code}
                role="checkbox"
                label={getCurrencySymbol(code)}
                isSelected={code === currency}
                onPress={() => onSelectCurrency(code)}
              />
            ))}
          </Row>
        )}
      </SectionTitle>
      <Row>
        {renderField('minPrice')}
        <Text aria-hidden>–</Text>
        {renderField('maxPrice')}
      </Row>
      <FieldError message={error && t(`filters.errors.${error.reason}`)} />
    </Column>
  );
}
