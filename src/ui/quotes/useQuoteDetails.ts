import type { Quote } from '@/core/schemas/quotes';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { joinDetails } from '@/i18n/text';
import { useFormatter } from '@/providers/LanguageProvider';

/** Returns the line under a sent request's description: its vehicle and its age. */
export function useQuoteDetails({ vehicle, createdAt }: Quote): string {
  const { formatVehicle, formatAge } = useFormatter();
  const ageMs = useCurrentTime() - Date.parse(createdAt);
  return joinDetails([vehicle && formatVehicle(vehicle), formatAge(ageMs)]);
}
