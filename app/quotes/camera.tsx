import { router, useLocalSearchParams } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePhotoImport } from '@/hooks/usePhotoImport';
import { useServices } from '@/providers/ServicesProvider';
import type { ViewfinderHandle } from '@/services/types';
import { Button } from '@/ui/components/Button';
import { CameraGate } from '@/ui/components/CameraGate';
import { StackScreen } from '@/ui/components/Screen';

export default function QuoteCameraRoute(): ReactNode {
  const { t } = useTranslation();
  const { draftId } = useLocalSearchParams<{ draftId: string }>();
  const { photos } = useServices();
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [isCameraReady, setIsCameraReady] = useState(false);
  const photoImport = usePhotoImport(draftId);

  async function takePhoto(): Promise<string[]> {
    return viewfinderRef.current ? [await viewfinderRef.current.takePhoto()] : [];
  }

  function addPhoto(): void {
    photoImport.mutate(isCameraReady ? takePhoto : () => photos.pickFromGallery(1), {
      onSuccess: (photoCount) => photoCount > 0 && router.back(),
    });
  }

  return (
    <StackScreen
      title={t('quotes.photos.add')}
      footer={
        <Button
          variant={isCameraReady ? 'primary' : 'secondary'}
          icon={isCameraReady ? Camera : Images}
          label={t(isCameraReady ? 'quotes.photos.take' : 'quotes.photos.pick')}
          isBusy={photoImport.isPending}
          onPress={addPhoto}
        />
      }
    >
      <CameraGate
        ref={viewfinderRef}
        rationale={t('quotes.photos.rationale')}
        instruction={t('quotes.photos.aim')}
        frameAspectRatio={1}
        onReady={() => setIsCameraReady(true)}
        onError={() => setIsCameraReady(false)}
      />
    </StackScreen>
  );
}
