import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Vehicle } from '@/core/schemas/vehicles';
import { useConfirmAction } from '@/hooks/useConfirmAction';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useDeleteVehicle } from '@/hooks/useVehicleMutations';
import { isolateText } from '@/i18n/text';
import { useFormatter } from '@/providers/LanguageProvider';
import { useShowSnackbar } from '@/providers/SnackbarProvider';
import { toApiError } from '@/services/api/apiError';

import { CardList } from '../components/Card';
import { Hint } from '../components/Hint';
import { ListRow } from '../components/ListRow';
import { ModalSheet } from '../components/ModalSheet';

interface VehicleMenuProps {
  vehicle: Vehicle;
  onClose: () => void;
}

export function VehicleMenu({ vehicle, onClose }: VehicleMenuProps): ReactNode {
  const { t } = useTranslation();
  const { getVehicleName, formatError } = useFormatter();
  const confirmAction = useConfirmAction();
  const showSnackbar = useShowSnackbar();
  const isOnline = useIsOnline();
  const { mutateAsync: deleteVehicle } = useDeleteVehicle();
  const name = getVehicleName(vehicle);

  function openEditor(): void {
    onClose();
    router.navigate({ pathname: '/vehicles/[id]', params: { id: vehicle.id } });
  }

  async function confirmDeletion(): Promise<void> {
    onClose();
    const isConfirmed = await confirmAction({
      title: t('garage.deletion.title', { vehicle: isolateText(name) }),
      message: t('garage.deletion.message'),
      confirmLabel: t('common.delete'),
    });
    if (!isConfirmed) return;
    try {
      await deleteVehicle(vehicle);
      showSnackbar({ text: t('garage.deletion.done') });
    } catch (error) {
      showSnackbar({ text: formatError(toApiError(error).code) });
    }
  }

  return (
    <ModalSheet title={name} onClose={onClose}>
      {!isOnline && <Hint icon={WifiOff} text={t('garage.offline')} />}
      <CardList>
        <ListRow
          icon={Pencil}
          title={t('garage.edit')}
          isDisabled={!isOnline}
          onPress={openEditor}
        />
        <ListRow
          icon={Trash2}
          title={t('garage.delete')}
          isDestructive
          isDisabled={!isOnline}
          onPress={confirmDeletion}
        />
      </CardList>
    </ModalSheet>
  );
}
