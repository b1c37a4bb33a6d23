import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useVehicles } from '@/hooks/useVehicles';
import { EmptyState } from '@/ui/components/EmptyState';
import { ResourceFallback } from '@/ui/components/ResourceFallback';
import { ScreenBody } from '@/ui/components/Screen';
import { ScrollContent } from '@/ui/components/ScrollContent';
import { Skeleton } from '@/ui/components/Skeleton';
import { AddVehicleButton } from '@/ui/garage/AddVehicleButton';
import { VehicleList } from '@/ui/garage/VehicleList';
import { VehicleIllustration } from '@/ui/illustrations/VehicleIllustration';

export default function GarageRoute(): ReactNode {
  const { t } = useTranslation();
  const resource = useVehicles();
  const vehicles = resource.data?.items;
  const hasVehicles = vehicles !== undefined && vehicles.length > 0;
  const addButton = <AddVehicleButton onPress={() => router.navigate('/vehicles/new')} />;

  return (
    <ScreenBody footer={hasVehicles && addButton}>
      <ScrollContent onRefresh={resource.refetch}>
        {hasVehicles && <VehicleList vehicles={vehicles} />}
        {vehicles?.length === 0 && (
          <EmptyState
            picture={<VehicleIllustration bodyType="suv" width={250} />}
            title={t('garage.empty.title')}
            message={t('garage.empty.message')}
          >
            {addButton}
          </EmptyState>
        )}
        {!vehicles && (
          <ResourceFallback resource={resource}>
            <Skeleton rowCount={2} pictureSize={72} />
          </ResourceFallback>
        )}
      </ScrollContent>
    </ScreenBody>
  );
}
