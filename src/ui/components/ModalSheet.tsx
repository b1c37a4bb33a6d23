import {
  BottomSheetModal,
  BottomSheetScrollView,
  BottomSheetTextInput,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCloseOnBlur } from '@/hooks/useCloseOnBlur';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useRegisterOpenSheet } from '@/providers/OpenSheetsProvider';

import { SPACING } from '../tokens';
import { ActionBar } from './ActionBar';
import { CONTENT_COLUMN_STYLE } from './contentColumn';
import { Column, Row } from './Flex';
import { IconButton } from './IconButton';
import { InputComponentContext } from './Input';
import { SheetBackdrop, SheetBackground, SheetHandle } from './SheetChrome';
import { Text } from './Text';

const TALL_SNAP_POINTS = ['85%'];

interface ModalSheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Pinned below the title. With a toolbar or a footer the sheet is tall, else it fits. */
  toolbar?: ReactNode;
  footer?: ReactNode;
}

/** A bottom sheet that is open while it is mounted. */
export function ModalSheet(props: ModalSheetProps): ReactNode {
  const { title, onClose, children, toolbar, footer } = props;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheetModal>(null);
  const isTall = Boolean(toolbar ?? footer);
  useRegisterOpenSheet();
  useCloseOnBlur(onClose);
  useHardwareBack(onClose);

  useEffect(() => {
    const sheet = sheetRef.current;
    Keyboard.dismiss();
    sheet?.present();
    // The library's own closing on unmount can be interrupted, which leaves the sheet on screen.
    return () => sheet?.dismiss();
  }, []);

  function handleDismiss(): void {
    // onDismiss also follows an unmount, by which time onClose could close another sheet.
    if (sheetRef.current) onClose();
  }

  const header = (
    <Column gap="sm" style={[CONTENT_COLUMN_STYLE, styles.header]}>
      <Row isSpread>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <IconButton icon={X} label={t('common.close')} onPress={onClose} style={styles.close} />
      </Row>
      {toolbar}
    </Column>
  );
  const paddingBottom = SPACING.lg + (footer ? 0 : insets.bottom);

  return (
    <BottomSheetModal
      ref={sheetRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      enableDynamicSizing={!isTall}
      snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
      topInset={insets.top}
      keyboardBlurBehavior="restore"
      onDismiss={handleDismiss}
    >
      <InputComponentContext value={BottomSheetTextInput}>
        {isTall && header}
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          {!isTall && header}
          <Column gap="lg" style={[CONTENT_COLUMN_STYLE, { paddingBottom }]}>
            {children}
          </Column>
        </BottomSheetScrollView>
        {footer ? <ActionBar>{footer}</ActionBar> : null}
      </InputComponentContext>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  close: { marginEnd: -SPACING.sm },
});
