import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Vehicle } from '@/core/schemas/vehicles';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useVehicles } from '@/hooks/useVehicles';
import { useFormatter } from '@/providers/LanguageProvider';

import { Column } from '../components/Flex';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { VehicleIllustration } from '../illustrations/VehicleIllustration';
import { createThemedStyles } from '../theme';
import { OPACITIES, RADII, SPACING } from '../tokens';
import { VehiclePicker } from './VehiclePicker';

interface VehicleChipProps {
  vehicle: Vehicle | null;
  onSelect: (vehicleId: string | null) => void;
}

/** Shows the chosen vehicle. A tap switches it, chooses none or adds one. */
export function VehicleChip({ vehicle, onSelect }: VehicleChipProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatVehicle } = useFormatter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isOnline = useIsOnline();
  const isAddPrompt = useVehicles().data?.items.length === 0 && isOnline;
  const caption = t(isAddPrompt ? 'garage.chip.addCaption' : 'garage.chip.caption');
  const emptyTitle = t(isAddPrompt ? 'garage.empty.title' : 'garage.chip.anyVehicle');
  const title = vehicle ? formatVehicle(vehicle) : emptyTitle;

  return (
    <>
      <Touchable
        aria-label={`${caption} ${title}`}
        onPress={() => (isAddPrompt ? router.navigate('/vehicles/new') : setIsPickerOpen(true))}
        style={styles.chip}
      >
        <View style={!vehicle && styles.faded}>
          <VehicleIllustration bodyType={vehicle?.bodyType ?? null} width={84} />
        </View>
        <Column isFlexible>
          <Text variant="caption" color="onInverseMuted">
            {caption}
          </Text>
          <Text variant="label" weight="bold" color="onInverse" numberOfLines={2}>
            {title}
          </Text>
        </Column>
        <Icon icon={isAddPrompt ? Plus : ChevronDown} color="onInverse" />
      </Touchable>
      {isPickerOpen && (
        <VehiclePicker
          selectedId={vehicle?.id ?? null}
          onSelect={onSelect}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 54,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADII.card,
    backgroundColor: colors.surfaceInverse,
  },
  faded: { opacity: OPACITIES.disabled },
}));
