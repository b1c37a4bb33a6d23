import { phoneCountrySchema, toContactInput, type ContactInput } from '@/core/contactInput';
import { useServices } from '@/providers/ServicesProvider';

import { useLocation } from './useLocation';
import { useSession } from './useSession';

/**
 * Returns the contact details from Settings as form values. Without a saved phone, the country is
 * that of the chosen city, else the device's region, else Saudi Arabia.
 */
export function useSavedContact(): ContactInput {
  const location = useLocation();
  const { regionCode } = useServices().locale;
  const countryCode =
    location?.mode === 'manual' ? location.manualLocation.countryCode : regionCode;
  const defaultCountry = phoneCountrySchema.safeParse(countryCode).data ?? 'SA';
  return toContactInput(useSession().data ?? {}, defaultCountry);
}
