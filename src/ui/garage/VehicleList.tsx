import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_VEHICLE_COUNT, type Vehicle } from '@/core/schemas/vehicles';
import { useActiveVehicle, useSetActiveVehicleId } from '@/hooks/useVehicles';
import { useFormatter } from '@/providers/LanguageProvider';
import { useServices } from '@/providers/ServicesProvider';
import { useShowSnackbar } from '@/providers/SnackbarProvider';

import { ActiveVehicleCard } from './ActiveVehicleCard';
import { VehicleMenu } from './VehicleMenu';
import { VehicleRow } from './VehicleRow';
import { CardList } from '../components/Card';
import { Hint } from '../components/Hint';

export function VehicleList({ vehicles }: { vehicles: Vehicle[] }): ReactNode {
  const { t } = useTranslation();
  const { formatVehicle } = useFormatter();
  const { haptics } = useServices();
  const showSnackbar = useShowSnackbar();
  const activeVehicle = useActiveVehicle();
  const setActiveVehicleId = useSetActiveVehicleId();
  const [menuVehicleId, setMenuVehicleId] = useState<string>();
  const menuVehicle = vehicles.find((vehicle) => vehicle.id === menuVehicleId);
  const otherVehicles = vehicles.filter((vehicle) => vehicle.id !== activeVehicle?.id);

  function activateVehicle(vehicle: Vehicle): void {
    haptics.playSelection();
    setActiveVehicleId(vehicle.id);
    showSnackbar({ text: t('garage.activated', { vehicle: formatVehicle(vehicle) }) });
  }

  return (
    <>
      {activeVehicle && (
        <ActiveVehicleCard
          vehicle={activeVehicle}
          onOpenMenu={() => setMenuVehicleId(activeVehicle.id)}
        />
      )}
      {otherVehicles.length > 0 && (
        <CardList>
          {otherVehicles.map((vehicle) => (
            <VehicleRow
              key={vehicle.id}
              vehicle={vehicle}
              onPress={() => activateVehicle(vehicle)}
              onOpenMenu={() => setMenuVehicleId(vehicle.id)}
            />
          ))}
        </CardList>
      )}
      <Hint text={t('garage.hint', { used: vehicles.length, limit: MAX_VEHICLE_COUNT })} />
      {menuVehicle && (
        <VehicleMenu vehicle={menuVehicle} onClose={() => setMenuVehicleId(undefined)} />
      )}
    </>
  );
}
