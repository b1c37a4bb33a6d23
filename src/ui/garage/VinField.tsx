import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { VIN_LENGTH } from '@/core/vin';

import { CODE_KEYBOARD_PROPS } from '../components/Input';
import { Text } from '../components/Text';
import { TextField } from '../components/TextField';

/** Leaves room for the spaces and dashes of a pasted VIN. */
const MAX_TEXT_LENGTH = 60;

interface VinFieldProps {
  vin: string;
  error: string | undefined;
  autoFocus?: boolean;
  onChangeText: (text: string) => void;
  onSubmitEditing?: () => void;
}

export function VinField({ vin, ...rest }: VinFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      {...CODE_KEYBOARD_PROPS}
      {...rest}
      label={t('garage.form.vin')}
      value={vin}
      maxLength={MAX_TEXT_LENGTH}
      returnKeyType="done"
      isLtr
      weight="bold"
      style={styles.input}
      suffix={
        <Text variant="caption" color="textMuted" script="latin" isCompact style={styles.counter}>
          {`${vin.length}/${VIN_LENGTH}`}
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({ input: { letterSpacing: 1 }, counter: { flexShrink: 0 } });
