import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useVehicles } from '@/hooks/useVehicles';
import { NotFoundState } from '@/ui/components/NotFoundState';
import { ResourceFallback } from '@/ui/components/ResourceFallback';
import { StackScreen } from '@/ui/components/Screen';
import { ScrollContent } from '@/ui/components/ScrollContent';
import { Skeleton } from '@/ui/components/Skeleton';
import { VehicleEditor } from '@/ui/garage/VehicleEditor';

export default function EditVehicleRoute(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const resource = useVehicles();
  const vehicle = resource.data?.items.find((item) => item.id === id);
  if (vehicle) return <VehicleEditor vehicle={vehicle} />;

  return (
    <StackScreen title={t('garage.edit')}>
      <ScrollContent>
        <ResourceFallback resource={resource}>
          {resource.data ? (
            <NotFoundState subject="vehicle" />
          ) : (
            <Skeleton rowCount={4} lineCount={2} />
          )}
        </ResourceFallback>
      </ScrollContent>
    </StackScreen>
  );
}
