import type { CameraService, ViewfinderProps } from '@/services/types';
import { Text } from '@/ui/components/Text';
import { Touchable } from '@/ui/components/Touchable';
import { LIGHT_COLORS, RADII, SPACING } from '@/ui/tokens';
import { Image } from 'expo-image';
import { useEffect, useEffectEvent, useImperativeHandle, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { readSettings } from '../settings';
import { getStrings } from '../strings';
import { createPermission } from './permissions';

const SUBJECT: { uri: string } = require('../../../assets/illustrations/headlight.svg');

function BarcodeLabel({ onScan }: { onScan: (barcode: string) => void }): ReactNode {
  const { barcode } = readSettings();
  const barWidths = [...barcode.repeat(3)].map((digit, index) => 1 + ((Number(digit) + index) % 4));
  return (
    <Touchable onPress={() => onScan(barcode)} style={styles.label}>
      <View style={styles.bars}>
        {barWidths.map((width, index) => (
          <View key={index} style={[styles.bar, { width }]} />
        ))}
      </View>
      <Text variant="caption" color="onAccent">
        {getStrings().scan}
      </Text>
    </Touchable>
  );
}

/** Shows a barcode that is scanned by a tap, or a part to photograph. */
function Viewfinder({
  ref,
  isTorchOn,
  onBarcodeScan,
  onReady,
  onError,
}: ViewfinderProps): ReactNode {
  useImperativeHandle(ref, () => ({ takePhoto: async () => SUBJECT.uri }));
  const reportStart = useEffectEvent(() =>
    readSettings().isCameraBroken ? onError() : onReady?.(),
  );
  useEffect(() => reportStart(), []);

  return (
    <View style={[StyleSheet.absoluteFill, styles.scene, isTorchOn && styles.lit]}>
      {onBarcodeScan ? (
        <BarcodeLabel onScan={onBarcodeScan} />
      ) : (
        <Image source={SUBJECT} accessibilityLabel="" style={styles.subject} />
      )}
    </View>
  );
}

export const camera: CameraService = { ...createPermission('cameraPermission'), Viewfinder };

const styles = StyleSheet.create({
  // The padding centres the subject in the app's aiming frame, which lies above its controls.
  scene: { alignItems: 'center', justifyContent: 'center', paddingBottom: 122 },
  lit: { backgroundColor: LIGHT_COLORS.textMuted },
  subject: { width: 200, height: 200 },
  label: {
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.button,
    backgroundColor: LIGHT_COLORS.surfaceMuted,
  },
  bars: { flexDirection: 'row', gap: 2, paddingTop: SPACING.xs },
  bar: { height: 64, backgroundColor: LIGHT_COLORS.text },
});
