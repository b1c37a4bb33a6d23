import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/hooks/useIsOnline';
import { useCloseQuote } from '@/hooks/useQuotes';
import { useFormatter } from '@/providers/LanguageProvider';
import { useServices } from '@/providers/ServicesProvider';

import { Button } from '../components/Button';
import { FieldError } from '../components/FieldError';
import { Hint } from '../components/Hint';

export function CloseQuoteButton({ quoteId }: { quoteId: string }): ReactNode {
  const { t } = useTranslation();
  const { formatError } = useFormatter();
  const { dialogs } = useServices();
  const isOnline = useIsOnline();
  const { mutate: closeQuote, isPending, error } = useCloseQuote(quoteId);

  async function confirmClosing(): Promise<void> {
    const actionId = await dialogs.showDialog({
      title: t('quotes.closing.question'),
      message: t('quotes.closing.warning'),
      cancelLabel: t('common.cancel'),
      actions: [{ id: 'close', label: t('quotes.closing.action'), isDestructive: true }],
    });
    if (actionId) closeQuote();
  }

  return (
    <>
      {!isOnline && <Hint text={t('quotes.closing.offline')} isCentered />}
      {isOnline && error && <FieldError message={formatError(error.code)} />}
      <Button
        variant="secondary"
        label={t('quotes.closing.action')}
        isDisabled={!isOnline}
        isBusy={isPending}
        onPress={confirmClosing}
      />
    </>
  );
}
