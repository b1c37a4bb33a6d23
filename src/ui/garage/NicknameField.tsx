import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_VEHICLE_TEXT_LENGTH } from '@/core/schemas/vehicles';

import { TextField } from '../components/TextField';

interface NicknameFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function NicknameField(props: NicknameFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      {...props}
      label={t('garage.form.nickname')}
      placeholder={t('garage.form.nicknamePlaceholder')}
      maxLength={MAX_VEHICLE_TEXT_LENGTH}
      returnKeyType="done"
      isOptional
    />
  );
}
