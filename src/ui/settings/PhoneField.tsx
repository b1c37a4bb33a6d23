import { getCountryCallingCode } from 'libphonenumber-js';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  phoneCountrySchema,
  toPhoneInput,
  type PhoneCountry,
  type PhoneInput,
} from '@/core/contactInput';
import { MAX_PHONE_LENGTH } from '@/core/schemas/contact';
import { isolateLtr, joinSpokenParts } from '@/i18n/text';
import { useFormatter, useIsRtl } from '@/providers/LanguageProvider';

import { Icon } from '../components/Icon';
import { PickerSheet } from '../components/PickerSheet';
import { Text } from '../components/Text';
import { TextField } from '../components/TextField';
import { Touchable } from '../components/Touchable';
import { SIZES, SPACING } from '../tokens';

function formatCallingCode(country: PhoneCountry): string {
  return isolateLtr(`+${getCountryCallingCode(country)}`);
}

interface PhoneFieldProps {
  input: PhoneInput;
  error: string | undefined;
  onChange: (changes: Partial<PhoneInput>) => void;
}

/** A phone number after its calling code, left to right in both languages. */
export function PhoneField({ input, error, onChange }: PhoneFieldProps): ReactNode {
  const { t } = useTranslation();
  const { getCountryName } = useFormatter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { contactPhone, country } = input;
  const hasOwnCallingCode = contactPhone.startsWith('+');

  return (
    <>
      <TextField
        label={t('settings.contact.phone')}
        error={error}
        value={contactPhone}
        onChangeText={(text) => onChange(toPhoneInput(text, country))}
        autoComplete="tel"
        keyboardType="phone-pad"
        maxLength={MAX_PHONE_LENGTH}
        isLtr
        style={styles.input}
        frameStyle={useIsRtl() && styles.reversed}
        prefix={
          !hasOwnCallingCode && (
            <Touchable
              aria-label={joinSpokenParts([t('settings.contact.country'), getCountryName(country)])}
              onPress={() => setIsPickerOpen(true)}
              style={styles.country}
            >
              <Text variant="name" script="latin">
                {formatCallingCode(country)}
              </Text>
              <Icon icon={ChevronDown} size={16} />
            </Touchable>
          )
        }
      />
      {isPickerOpen && (
        <PickerSheet
          title={t('settings.contact.country')}
          placeholder={t('settings.contact.searchCountry')}
          options={phoneCountrySchema.options.map((value) => ({
            value,
            label: getCountryName(value),
            detail: formatCallingCode(value),
            keywords: [getCountryCallingCode(value), t(`countries.${value}`, { lng: 'en' })],
          }))}
          selectedValue={country}
          onSelect={(value) => onChange({ country: value })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  input: { textAlign: 'left' },
  reversed: { flexDirection: 'row-reverse' },
  country: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: SIZES.touchTarget,
  },
});
