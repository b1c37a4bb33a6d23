import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_VEHICLE_COUNT } from '@/core/schemas/vehicles';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useVehicles } from '@/hooks/useVehicles';

import { Button } from '../components/Button';
import { Column } from '../components/Flex';
import { Hint } from '../components/Hint';

export function AddVehicleButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isFull = (useVehicles().data?.items.length ?? 0) >= MAX_VEHICLE_COUNT;
  const isDisabled = isFull || !isOnline;

  return (
    <Column gap="sm">
      {isDisabled && (
        <Hint
          text={t(isFull ? 'errors.codes.vehicle_limit_reached' : 'garage.offline')}
          isCentered
        />
      )}
      <Button icon={Plus} label={t('garage.add')} isDisabled={isDisabled} onPress={onPress} />
    </Column>
  );
}
