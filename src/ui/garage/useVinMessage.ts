import { useTranslation } from 'react-i18next';

import { getVinError, VIN_LENGTH } from '@/core/vin';
import { useVehicles } from '@/hooks/useVehicles';
import { isolateText } from '@/i18n/text';
import { useFormatter } from '@/providers/LanguageProvider';

interface VinMessageOptions {
  /** A VIN that is too short is an error only once it is submitted. */
  isSubmitted: boolean;
  /** The vehicle that this VIN belongs to, which is not its own duplicate. */
  vehicleId: string | undefined;
}

/** Returns why `vin` cannot be saved, in the user's words, or undefined. */
export function useVinMessage(vin: string, options: VinMessageOptions): string | undefined {
  const { t } = useTranslation();
  const { getVehicleName } = useFormatter();
  const vehicles = useVehicles().data?.items ?? [];

  const error = getVinError(vin);
  if (error) {
    const isIncomplete = error.kind === 'invalid_length' && error.length < VIN_LENGTH;
    if (isIncomplete && !options.isSubmitted) return undefined;
    return t(`garage.vinErrors.${error.kind}`, { replace: error });
  }
  const duplicate = vehicles.find((vehicle) => vehicle.vin === vin);
  if (!duplicate || duplicate.id === options.vehicleId) return undefined;
  const vehicle = isolateText(getVehicleName(duplicate));
  return t('garage.vinErrors.duplicate', { vehicle });
}
