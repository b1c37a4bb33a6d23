import { useLocalSearchParams } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useCreateVehicle } from '@/hooks/useVehicleMutations';
import { useVehicleResolver } from '@/hooks/useVehicleResolver';
import { useActiveVehicle, useSetActiveVehicleId } from '@/hooks/useVehicles';
import { useVinDecoding } from '@/hooks/useVinDecoding';
import { Button } from '@/ui/components/Button';
import { Notice } from '@/ui/components/Notice';
import { StackScreen } from '@/ui/components/Screen';
import { ScrollContent } from '@/ui/components/ScrollContent';
import { DecodedVehicleCard } from '@/ui/garage/DecodedVehicleCard';
import { NicknameField } from '@/ui/garage/NicknameField';
import { SaveVehicleButton } from '@/ui/garage/SaveVehicleButton';
import { useVehicleFormExit } from '@/ui/garage/useVehicleFormExit';
import { useVinMessage } from '@/ui/garage/useVinMessage';
import { VehicleDetailsFields } from '@/ui/garage/VehicleDetailsFields';
import { VinField } from '@/ui/garage/VinField';

export default function NewVehicleRoute(): ReactNode {
  const { t } = useTranslation();
  const resolver = useVehicleResolver();
  const { step, vin, decodedVehicle, details, manualReason, newVehicle, send } = useVinDecoding();
  const [nickname, setNickname] = useState('');
  const creation = useCreateVehicle();
  // A second tap can arrive before `isPending` has disabled the button.
  const hasSentRef = useRef(false);
  const savedVehicleId = creation.savedVehicle?.id;
  const { origin } = useLocalSearchParams<{ origin?: 'chip' }>();
  const shouldActivate = useActiveVehicle() === null || origin === 'chip';
  const setActiveVehicleId = useSetActiveVehicleId();
  const vinMessage = useVinMessage(vin, {
    isSubmitted: step === 'invalid',
    vehicleId: savedVehicleId,
  });
  const hasResult = step === 'decoded' || step === 'manual';
  useVehicleFormExit({ hasEdits: vin !== '', isSaved: savedVehicleId !== undefined });

  useEffect(() => {
    if (savedVehicleId && shouldActivate) setActiveVehicleId(savedVehicleId);
  }, [savedVehicleId, shouldActivate, setActiveVehicleId]);

  function submitVin(): void {
    if (vinMessage) return;
    Keyboard.dismiss();
    send({ type: 'vin.submit' });
  }

  function saveVehicle(): void {
    if (!newVehicle || hasSentRef.current) return;
    hasSentRef.current = true;
    creation.mutate({ ...newVehicle, nickname }, { onError: () => (hasSentRef.current = false) });
  }

  return (
    <StackScreen
      title={t('garage.add')}
      footer={
        hasResult ? (
          <SaveVehicleButton
            isComplete={newVehicle !== null}
            mutation={creation}
            onPress={saveVehicle}
          />
        ) : (
          <Button
            icon={Search}
            label={t(step === 'decoding' ? 'garage.form.decoding' : 'garage.form.decode')}
            isBusy={step === 'decoding'}
            onPress={submitVin}
          />
        )
      }
    >
      <ScrollContent>
        <VinField
          vin={vin}
          error={vinMessage}
          autoFocus
          onChangeText={(text) => send({ type: 'vin.change', text })}
          onSubmitEditing={submitVin}
        />
        {step === 'manual' ? (
          <>
            <Notice tone="warning" message={t(`garage.manualReasons.${manualReason}`)} />
            <VehicleDetailsFields
              details={details}
              resolver={resolver}
              onChange={(newDetails) => send({ type: 'details.change', details: newDetails })}
            />
          </>
        ) : (
          <Notice message={t('garage.form.vinLocation')} />
        )}
        {step === 'decoded' && decodedVehicle && (
          <DecodedVehicleCard
            vehicle={decodedVehicle}
            resolver={resolver}
            onReject={() => send({ type: 'result.reject' })}
          />
        )}
        {hasResult && <NicknameField value={nickname} onChangeText={setNickname} />}
      </ScrollContent>
    </StackScreen>
  );
}
