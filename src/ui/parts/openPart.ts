import { router } from 'expo-router';

/** Opens Part Detail. The offer with `offerId` is listed first. */
export function openPart(partId: string, offerId?: string | null): void {
  router.navigate({ pathname: '/parts/[id]', params: { id: partId, ...(offerId && { offerId }) } });
}
