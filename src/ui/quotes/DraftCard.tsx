import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useConfirmAction } from '@/hooks/useConfirmAction';
import { useDraftPhotoSources } from '@/hooks/useImageSources';
import { useDeleteDraft } from '@/hooks/useQuoteDrafts';
import { useQuoteSubmission } from '@/hooks/useQuoteSubmission';
import { joinSpokenParts } from '@/i18n/text';
import type { QuoteDraft } from '@/services/quotes/draftStore';

import { openQuoteForm } from './openQuoteForm';
import { QuoteHeading } from './QuoteHeading';
import { Thumbnails } from './Thumbnails';
import { UploadProgress } from './UploadProgress';
import { useFailureMessage } from './useFailureMessage';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { Row } from '../components/Flex';
import { Hint } from '../components/Hint';
import { IconButton } from '../components/IconButton';
import { Touchable } from '../components/Touchable';

export function DraftCard({ draft }: { draft: QuoteDraft }): ReactNode {
  const { t } = useTranslation();
  const confirmAction = useConfirmAction();
  const deleteDraft = useDeleteDraft();
  const { isSending, uploadPercent, blocker, sendDraft } = useQuoteSubmission(draft);
  const sources = useDraftPhotoSources(draft.photoFileNames);
  const failureMessage = useFailureMessage(isSending ? null : draft.failure);

  const idleStatus = draft.failure ? 'failed' : 'draft';
  const status = isSending ? 'sending' : idleStatus;
  const description =
    draft.description.trim() || draft.oeNumber.trim() || t('quotes.draft.untitled');
  const details = failureMessage ?? t('quotes.draft.notSent');
  const openDraft = (): void => openQuoteForm({ draftId: draft.id });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('quotes.draft.deleteQuestion'),
      message: t('quotes.draft.deleteWarning'),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed) deleteDraft(draft);
  }

  return (
    <Card>
      <Touchable
        aria-label={joinSpokenParts([description, t(`quotes.status.${status}`), details])}
        onPress={openDraft}
      >
        <QuoteHeading
          description={description}
          status={status}
          details={details}
          maxLineCount={2}
        />
      </Touchable>
      <Row isWrapping>
        <Thumbnails sources={sources} />
        {!isSending && (
          <Row style={styles.actions}>
            <IconButton
              icon={Trash2}
              color="textMuted"
              label={t('quotes.draft.delete')}
              onPress={confirmDeletion}
            />
            {status === 'failed' ? (
              <Button
                variant="secondary"
                icon={RotateCw}
                label={t('common.retry')}
                isDisabled={blocker !== null}
                onPress={sendDraft}
                isCompact
              />
            ) : (
              <Button
                variant="secondary"
                label={t('quotes.draft.resume')}
                onPress={openDraft}
                isCompact
              />
            )}
          </Row>
        )}
      </Row>
      <UploadProgress percent={uploadPercent} />
      {status === 'failed' && blocker && <Hint text={t(`quotes.blockers.${blocker}`)} />}
    </Card>
  );
}

const styles = StyleSheet.create({ actions: { marginStart: 'auto' } });
