import { useTranslation } from 'react-i18next';

import type { Offer, Part } from '@/core/schemas/parts';
import { buildShareMessage } from '@/i18n/shareMessage';
import { useFormatter } from '@/providers/LanguageProvider';
import { useServices } from '@/providers/ServicesProvider';
import { useShowSnackbar } from '@/providers/SnackbarProvider';

/** Returns a function that opens the system share sheet for a part, or for one of its offers. */
export function useSharePart(): (part: Part, offer: Offer | null) => Promise<void> {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { share } = useServices();
  const showSnackbar = useShowSnackbar();
  return (part, offer) =>
    share
      .shareMessage(buildShareMessage(t, formatter, part, offer))
      .catch(() => showSnackbar({ text: t('parts.shareFailed') }));
}
