import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';

import type { Vehicle } from '@/core/schemas/vehicles';
import { abbreviateVin } from '@/core/vin';
import { joinSpokenParts, toSpokenCode } from '@/i18n/text';
import { useFormatter } from '@/providers/LanguageProvider';

import { IconButton } from '../components/IconButton';
import { OPACITIES, SPACING } from '../tokens';

interface VehiclePressableProps {
  vehicle: Vehicle;
  isActive: boolean;
  onPress: () => void;
  onOpenMenu: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A vehicle whose menu opens by long press, by a visible button and by a screen reader action. */
export function VehiclePressable(props: VehiclePressableProps): ReactNode {
  const { vehicle, isActive, onPress, onOpenMenu, style, children } = props;
  const { t } = useTranslation();
  const { formatVehicle, getVehicleName } = useFormatter();

  return (
    <View>
      <Pressable
        role="button"
        accessibilityLabel={joinSpokenParts([
          vehicle.nickname,
          formatVehicle(vehicle),
          t('garage.vinEnding', { characters: toSpokenCode(abbreviateVin(vehicle.vin)) }),
          isActive && t('garage.active'),
        ])}
        accessibilityActions={[{ name: 'longpress', label: t('garage.editOrDelete') }]}
        onAccessibilityAction={onOpenMenu}
        onPress={onPress}
        onLongPress={onOpenMenu}
        style={({ pressed }) => pressed && { opacity: OPACITIES.pressed }}
      >
        <View style={style}>{children}</View>
      </Pressable>
      <IconButton
        icon={EllipsisVertical}
        color={isActive ? 'onInverse' : 'textMuted'}
        label={t('garage.menu', { vehicle: getVehicleName(vehicle) })}
        onPress={onOpenMenu}
        style={styles.menuButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  menuButton: { position: 'absolute', top: SPACING.sm, end: SPACING.xs },
});
