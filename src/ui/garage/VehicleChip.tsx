import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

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

const MAX_PICTURE_WIDTH = 84;
const PICTURE_WINDOW_FRACTION = 0.215;

interface VehicleChipProps {
  vehicle: Vehicle | null;
  onSelect: (vehicleId: string | null) => void;
}

/** Shows the chosen vehicle. A tap switches it, chooses none or adds one. */
export function VehicleChip({ vehicle, onSelect }: VehicleChipProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatVehicle } = useFormatter();
  const windowWidth = useWindowDimensions().width;
  const pictureWidth = Math.min(MAX_PICTURE_WIDTH, windowWidth * PICTURE_WINDOW_FRACTION);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isOnline = useIsOnline();
  const isAddPrompt = useVehicles().data?.items.length === 0 && isOnline;
  const emptyCaption = t(isAddPrompt ? 'garage.chip.addCaption' : 'garage.chip.anyVehicleCaption');
  const emptyTitle = t(isAddPrompt ? 'garage.empty.title' : 'garage.chip.anyVehicle');
  const caption = vehicle ? t('garage.chip.caption') : emptyCaption;
  const title = vehicle ? formatVehicle(vehicle) : emptyTitle;

  function openVehicleForm(): void {
    setIsPickerOpen(false);
    router.navigate({ pathname: '/vehicles/new', params: { origin: 'chip' } });
  }

  return (
    <>
      <Touchable
        aria-label={`${caption} ${title}`}
        onPress={() => (isAddPrompt ? openVehicleForm() : setIsPickerOpen(true))}
        style={styles.chip}
      >
        <View style={!vehicle && styles.faded}>
          <VehicleIllustration bodyType={vehicle?.bodyType ?? null} width={pictureWidth} />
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
          onAdd={openVehicleForm}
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
