import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/providers/LanguageProvider';
import type { ApiError } from '@/services/api/apiError';

import { Button } from '../components/Button';
import { FieldError } from '../components/FieldError';
import { Hint } from '../components/Hint';

interface SaveVehicleButtonProps {
  /** False while the make, the model or the year is missing. */
  isComplete: boolean;
  mutation: { isPending: boolean; error: ApiError | null };
  onPress: () => void;
}

export function SaveVehicleButton(props: SaveVehicleButtonProps): ReactNode {
  const { isComplete, mutation, onPress } = props;
  const { t } = useTranslation();
  const { formatError } = useFormatter();
  return (
    <>
      {mutation.error && <FieldError message={formatError(mutation.error.code)} />}
      {!isComplete && <Hint text={t('garage.form.incomplete')} isCentered />}
      <Button
        label={t('garage.form.save')}
        isDisabled={!isComplete}
        isBusy={mutation.isPending}
        onPress={onPress}
      />
    </>
  );
}
