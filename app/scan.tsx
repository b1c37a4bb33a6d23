import { router } from 'expo-router';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getBarcodeError } from '@/core/partNumber';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useRecordSearch } from '@/hooks/useSearchHistory';
import { useSearchController } from '@/providers/SearchProvider';
import { useServices } from '@/providers/ServicesProvider';
import { Button } from '@/ui/components/Button';
import { CameraGate } from '@/ui/components/CameraGate';
import { StackScreen } from '@/ui/components/Screen';

export default function ScanRoute(): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { changeInput, requestFocus } = useSearchController();
  const recordSearch = useRecordSearch();
  // The camera reports the same barcode in every frame until this screen has closed.
  const hasScannedRef = useRef(false);
  const [hasSeenOtherCode, setHasSeenOtherCode] = useState(false);
  useAnnouncement(hasSeenOtherCode ? t('search.scanner.otherCode') : null);

  function searchBarcode(text: string): void {
    if (hasScannedRef.current) return;
    if (getBarcodeError(text)) return setHasSeenOtherCode(true);
    hasScannedRef.current = true;
    haptics.playSuccess();
    changeInput({ text, mode: 'barcode', category: null });
    recordSearch({ text, mode: 'barcode' });
    router.dismissTo('/');
  }

  function startTyping(): void {
    changeInput({ text: '', mode: 'barcode', category: null });
    requestFocus();
    router.dismissTo('/');
  }

  return (
    <StackScreen
      title={t('search.scanner.title')}
      footer={
        <Button
          variant="secondary"
          icon={Keyboard}
          label={t('search.scanner.typeInstead')}
          onPress={startTyping}
        />
      }
    >
      <CameraGate
        rationale={t('search.scanner.rationale')}
        instruction={t(hasSeenOtherCode ? 'search.scanner.otherCode' : 'search.scanner.aim')}
        frameAspectRatio={16 / 9}
        onBarcodeScan={searchBarcode}
      />
    </StackScreen>
  );
}
