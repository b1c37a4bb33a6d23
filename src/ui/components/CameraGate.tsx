import { useIsFocused } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Flashlight from 'lucide-react-native/icons/flashlight';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePermission } from '@/hooks/usePermission';
import { useServices } from '@/providers/ServicesProvider';
import type { ViewfinderProps } from '@/services/types';

import { createThemedStyles } from '../theme';
import { RADII, SPACING } from '../tokens';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { IconButton } from './IconButton';
import { ScrollContent } from './ScrollContent';
import { StatePicture } from './StatePicture';
import { Text } from './Text';

interface CameraGateProps extends Pick<ViewfinderProps, 'ref' | 'onBarcodeScan' | 'onReady'> {
  /** Why the app needs the camera. It is shown before the system asks. */
  rationale: string;
  instruction: string;
  /** The width of the aiming frame divided by its height. */
  frameAspectRatio: number;
  onError?: () => void;
}

/** Shows the camera with an aiming frame and a torch, or the reason why it cannot. */
export function CameraGate(props: CameraGateProps): ReactNode {
  const { rationale, instruction, frameAspectRatio, ...viewfinderProps } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { camera, links } = useServices();
  const permission = usePermission(camera);
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const state = hasFailed ? 'failed' : permission.state;

  if (state === undefined) return null;
  if (state !== 'granted') {
    const actions = {
      undetermined: permission.requestPermission,
      denied: permission.requestPermission,
      blocked: links.openAppSettings,
      failed: () => setHasFailed(false),
    };
    const isFirstRequest = state === 'undetermined';
    return (
      <ScrollContent>
        <EmptyState
          picture={<StatePicture category="filters" icon={isFirstRequest ? Camera : CameraOff} />}
          title={t(`camera.${state}.title`)}
          message={isFirstRequest ? rationale : t(`camera.${state}.message`)}
        >
          <Button label={t(`camera.${state}.action`)} onPress={actions[state]} />
        </EmptyState>
      </ScrollContent>
    );
  }

  return (
    <View style={styles.camera}>
      {isFocused && (
        <camera.Viewfinder
          {...viewfinderProps}
          isTorchOn={isTorchOn}
          onError={() => {
            setHasFailed(true);
            props.onError?.();
          }}
        />
      )}
      <View style={[styles.frame, { aspectRatio: frameAspectRatio }]} />
      <Text variant="label" color="onInverse" isCentered style={styles.instruction}>
        {instruction}
      </Text>
      <IconButton
        icon={Flashlight}
        color={isTorchOn ? 'onAccent' : 'onInverse'}
        label={t(isTorchOn ? 'camera.torchOff' : 'camera.torchOn')}
        onPress={() => setIsTorchOn(!isTorchOn)}
        style={[styles.torch, isTorchOn && styles.torchOn]}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  camera: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.lg,
    backgroundColor: colors.surfaceInverse,
  },
  frame: {
    width: '84%',
    maxWidth: 360,
    maxHeight: '60%',
    pointerEvents: 'none',
    borderWidth: 3,
    borderRadius: RADII.sheet,
    borderColor: colors.onInverse,
  },
  instruction: {
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADII.button,
    backgroundColor: colors.scrim,
  },
  torch: {
    width: 56,
    height: 56,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.scrim,
  },
  torchOn: { backgroundColor: colors.onInverse },
}));
