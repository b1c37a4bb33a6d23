import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DraftSubmission } from '@/hooks/useQuoteSubmission';
import type { DraftFailure } from '@/services/quotes/draftStore';

import { UploadProgress } from './UploadProgress';
import { useFailureMessage } from './useFailureMessage';
import { Button } from '../components/Button';
import { FieldError } from '../components/FieldError';
import { Hint } from '../components/Hint';

interface SendQuoteButtonProps {
  submission: DraftSubmission;
  failure: DraftFailure | null;
  isAddingPhotos: boolean;
  onPress: () => void;
}

export function SendQuoteButton(props: SendQuoteButtonProps): ReactNode {
  const { submission, failure, isAddingPhotos, onPress } = props;
  const { t } = useTranslation();
  const failureMessage = useFailureMessage(failure);
  const blocker = isAddingPhotos ? 'photos' : submission.blocker;

  if (submission.isSending) {
    return (
      <>
        <UploadProgress percent={submission.uploadPercent} />
        <Button label={t('quotes.status.sending')} isBusy onPress={onPress} />
      </>
    );
  }
  return (
    <>
      {blocker ? (
        <Hint text={t(`quotes.blockers.${blocker}`)} isCentered />
      ) : (
        <FieldError message={failureMessage} />
      )}
      <Button
        icon={failure ? RotateCw : Send}
        label={t(failure ? 'common.retry' : 'quotes.form.send')}
        isDisabled={blocker !== null}
        onPress={onPress}
      />
    </>
  );
}
