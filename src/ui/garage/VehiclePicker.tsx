import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { abbreviateVin } from '@/core/vin';
import { useVehicles } from '@/hooks/useVehicles';
import { isolateLtr, joinDetails } from '@/i18n/text';
import { useFormatter } from '@/providers/LanguageProvider';

import { AddVehicleButton } from './AddVehicleButton';
import { CardList } from '../components/Card';
import { ListRow } from '../components/ListRow';
import { ModalSheet } from '../components/ModalSheet';
import { VehicleIllustration } from '../illustrations/VehicleIllustration';

interface VehiclePickerProps {
  selectedId: string | null;
  onSelect: (vehicleId: string | null) => void;
  onAdd: () => void;
  onClose: () => void;
}

export function VehiclePicker(props: VehiclePickerProps): ReactNode {
  const { selectedId, onSelect, onAdd, onClose } = props;
  const { t } = useTranslation();
  const { formatVehicle } = useFormatter();
  const vehicles = useVehicles().data?.items ?? [];

  function selectVehicle(vehicleId: string | null): void {
    onSelect(vehicleId);
    onClose();
  }

  return (
    <ModalSheet title={t('garage.chip.pickerTitle')} onClose={onClose}>
      <CardList>
        {vehicles.map((vehicle) => (
          <ListRow
            key={vehicle.id}
            picture={<VehicleIllustration bodyType={vehicle.bodyType} width={72} />}
            title={formatVehicle(vehicle)}
            subtitle={joinDetails([isolateLtr(abbreviateVin(vehicle.vin)), vehicle.nickname])}
            isSelected={vehicle.id === selectedId}
            onPress={() => selectVehicle(vehicle.id)}
          />
        ))}
        <ListRow
          title={t('garage.chip.anyVehicle')}
          subtitle={t('garage.chip.anyVehicleHint')}
          isSelected={selectedId === null}
          onPress={() => selectVehicle(null)}
        />
      </CardList>
      <AddVehicleButton onPress={onAdd} />
    </ModalSheet>
  );
}
