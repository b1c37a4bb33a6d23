import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Vehicle } from '@/core/schemas/vehicles';
import { normalizeVin } from '@/core/vin';
import { useUpdateVehicle } from '@/hooks/useVehicleMutations';
import { useVehicleResolver } from '@/hooks/useVehicleResolver';
import type { VehicleDetails } from '@/machines/vinDecodeMachine';

import { NicknameField } from './NicknameField';
import { SaveVehicleButton } from './SaveVehicleButton';
import { useVehicleFormExit } from './useVehicleFormExit';
import { useVinMessage } from './useVinMessage';
import { VehicleDetailsFields } from './VehicleDetailsFields';
import { VinField } from './VinField';
import { StackScreen } from '../components/Screen';
import { ScrollContent } from '../components/ScrollContent';

interface VehicleValues extends VehicleDetails {
  vin: string;
  nickname: string;
}

export function VehicleEditor({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const { t } = useTranslation();
  const resolver = useVehicleResolver();
  const savedValues: VehicleValues = {
    ...pick(vehicle, 'vin', 'make', 'model', 'year'),
    nickname: vehicle.nickname ?? '',
  };
  const [values, setValues] = useState(savedValues);
  const update = useUpdateVehicle(vehicle.id);
  const vinMessage = useVinMessage(values.vin, { isSubmitted: true, vehicleId: vehicle.id });
  useVehicleFormExit({ hasEdits: !isEqual(values, savedValues), isSaved: update.isSuccess });

  function changeValues(changes: Partial<VehicleValues>): void {
    setValues({ ...values, ...changes });
  }

  function saveVehicle(): void {
    if (!vinMessage) update.mutate({ ...values, year: values.year ?? undefined });
  }

  return (
    <StackScreen
      title={t('garage.edit')}
      footer={
        <SaveVehicleButton
          isComplete={values.model !== ''}
          mutation={update}
          onPress={saveVehicle}
        />
      }
    >
      <ScrollContent>
        <VinField
          vin={values.vin}
          error={vinMessage}
          onChangeText={(text) => changeValues({ vin: normalizeVin(text) })}
        />
        <VehicleDetailsFields details={values} resolver={resolver} onChange={changeValues} />
        <NicknameField
          value={values.nickname}
          onChangeText={(nickname) => changeValues({ nickname })}
        />
      </ScrollContent>
    </StackScreen>
  );
}
