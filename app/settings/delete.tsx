import { router } from 'expo-router';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/providers/RuntimeProvider';
import { useShowSnackbar } from '@/providers/SnackbarProvider';
import { Button } from '@/ui/components/Button';
import { Row } from '@/ui/components/Flex';
import { IconCircle } from '@/ui/components/IconCircle';
import { StackScreen } from '@/ui/components/Screen';
import { ScrollContent } from '@/ui/components/ScrollContent';
import { Text } from '@/ui/components/Text';
import { DeletionSummary } from '@/ui/settings/DeletionSummary';

export default function DeleteDataRoute(): ReactNode {
  const { t } = useTranslation();
  const { sessionManager } = useRuntime();
  const showSnackbar = useShowSnackbar();
  const [isDeleting, setIsDeleting] = useState(false);

  // The session events close this screen and report the outcome.
  function deleteData(): void {
    setIsDeleting(true);
    sessionManager.deleteSessionData().catch(() => {
      setIsDeleting(false);
      showSnackbar({ text: t('settings.deletion.failed') });
    });
  }

  return (
    <StackScreen
      title={t('settings.deletion.title')}
      hasSettingsButton={false}
      footer={
        <Row isWrapping>
          <Button
            variant="secondary"
            label={t('settings.deletion.keep')}
            onPress={router.back}
            isFlexible
          />
          <Button
            variant="danger"
            label={t('common.delete')}
            isBusy={isDeleting}
            onPress={deleteData}
            isFlexible
          />
        </Row>
      }
    >
      <ScrollContent>
        <IconCircle icon={Trash2} tone="danger" />
        <Text role="heading" variant="title">
          {t('settings.deletion.question')}
        </Text>
        <Text variant="label" weight="medium" color="textMuted">
          {t('settings.deletion.warning')}
        </Text>
        <DeletionSummary />
      </ScrollContent>
    </StackScreen>
  );
}
