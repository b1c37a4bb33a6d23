import { useTranslation } from 'react-i18next';

import { DAY_MS } from '@/core/time';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useFormatter } from '@/providers/LanguageProvider';
import type { DraftFailure } from '@/services/quotes/draftStore';

/** Both limits count 24 hours. A clock that is behind the server's would state a longer wait. */
const MAX_WAIT_MS = DAY_MS;

/** Returns why a request was not sent, in the user's words. */
export function useFailureMessage(failure: DraftFailure | null): string | undefined {
  const { t } = useTranslation();
  const { formatWait } = useFormatter();
  const nowMs = useCurrentTime();
  if (!failure) return undefined;

  const waitMs = failure.retryAt ? Date.parse(failure.retryAt) - nowMs : 0;
  if (waitMs > 0) {
    const limit = failure.code === 'upload_limit_reached' ? 'uploadLimit' : 'quoteLimit';
    return t(`quotes.failures.${limit}`, { wait: formatWait(Math.min(waitMs, MAX_WAIT_MS)) });
  }
  if (failure.code === 'invalid_image' || failure.code === 'payload_too_large') {
    return t('quotes.failures.refusedPhoto');
  }
  return t(`quotes.failures.${failure.step}`);
}
