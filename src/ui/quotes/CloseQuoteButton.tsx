import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmAction } from '@/hooks/useConfirmAction';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useCloseQuote } from '@/hooks/useQuotes';
import { useFormatter } from '@/providers/LanguageProvider';

import { Button } from '../components/Button';
import { FieldError } from '../components/FieldError';
import { Hint } from '../components/Hint';

export function CloseQuoteButton({ quoteId }: { quoteId: string }): ReactNode {
  const { t } = useTranslation();
  const { formatError } = useFormatter();
  const confirmAction = useConfirmAction();
  const isOnline = useIsOnline();
  const { mutate: closeQuote, isPending, error } = useCloseQuote(quoteId);

  async function confirmClosing(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('quotes.closing.question'),
      message: t('quotes.closing.warning'),
      confirmLabel: t('quotes.closing.action'),
    });
    if (isConfirmed) closeQuote();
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
