import { createEventChannel } from '@/services/eventChannel';
import type { DialogRequest, DialogService } from '@/services/types';
import { Button } from '@/ui/components/Button';
import { Card } from '@/ui/components/Card';
import { Column } from '@/ui/components/Flex';
import { Text } from '@/ui/components/Text';
import { createThemedStyles } from '@/ui/theme';
import { SPACING } from '@/ui/tokens';
import { useEffect, useState, type ReactNode } from 'react';
import { Modal, View } from 'react-native';

interface OpenDialog extends DialogRequest {
  onClose: (actionId: string | null) => void;
}

const requests = createEventChannel<OpenDialog>();

export const dialogs: DialogService = {
  showDialog: (request) =>
    new Promise((resolve) =>
      requests.emit({
        ...request,
        onClose: (actionId) =>
          resolve(request.actions.find(({ id }) => id === actionId)?.id ?? null),
      }),
    ),
};

/** Draws the requests of `dialogs`. */
export function DialogHost(): ReactNode {
  const styles = useStyles();
  const [dialog, setDialog] = useState<OpenDialog>();
  useEffect(() => requests.subscribe(setDialog), []);
  if (!dialog) return null;

  function closeDialog(actionId: string | null): void {
    setDialog(undefined);
    dialog?.onClose(actionId);
  }

  return (
    <Modal transparent aria-label={dialog.title} onRequestClose={() => closeDialog(null)}>
      <View style={styles.scrim}>
        <Card style={styles.dialog}>
          <Text role="heading" variant="heading">
            {dialog.title}
          </Text>
          <Text selectable color="textMuted">
            {dialog.message}
          </Text>
          <Column gap="sm">
            {dialog.actions.map(({ id, label, isDestructive }) => (
              <Button
                key={id}
                variant={isDestructive ? 'danger' : 'primary'}
                label={label}
                onPress={() => closeDialog(id)}
              />
            ))}
            <Button
              variant="secondary"
              label={dialog.cancelLabel}
              onPress={() => closeDialog(null)}
            />
          </Column>
        </Card>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xl,
    backgroundColor: colors.scrim,
  },
  dialog: { width: '100%', maxWidth: 360, padding: 20 },
}));
