import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Vehicle } from '@/core/schemas/vehicles';
import { abbreviateVin } from '@/core/vin';
import { joinDetails } from '@/i18n/text';
import { useFormatter } from '@/providers/LanguageProvider';

import { CodeTag } from '../components/CodeTag';
import { Column, Row } from '../components/Flex';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { VehicleIllustration } from '../illustrations/VehicleIllustration';
import { createThemedStyles } from '../theme';
import { RADII, SPACING } from '../tokens';
import { VehiclePressable } from './VehiclePressable';

interface ActiveVehicleCardProps {
  vehicle: Vehicle;
  onOpenMenu: () => void;
}

export function ActiveVehicleCard({ vehicle, onOpenMenu }: ActiveVehicleCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatVehicle, getVehicleName } = useFormatter();

  return (
    <VehiclePressable
      vehicle={vehicle}
      isActive
      onPress={() => router.navigate('/')}
      onOpenMenu={onOpenMenu}
      style={styles.card}
    >
      <Row gap="xs" style={styles.badge}>
        <Icon icon={Check} size={14} color="onAccent" />
        <Text variant="caption" weight="bold" color="onAccent">
          {t('garage.active')}
        </Text>
      </Row>
      <VehicleIllustration bodyType={vehicle.bodyType} width={280} />
      <Column gap="xs">
        <Text variant="title" color="onInverse">
          {getVehicleName(vehicle)}
        </Text>
        <Row isSpread isWrapping>
          <Text color="onInverseMuted">
            {joinDetails([vehicle.nickname && formatVehicle(vehicle), vehicle.engine])}
          </Text>
          <Row>
            <Text variant="caption" color="onInverseMuted">
              {t('garage.vin')}
            </Text>
            <CodeTag code={abbreviateVin(vehicle.vin)} />
          </Row>
        </Row>
      </Column>
    </VehiclePressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: colors.surfaceInverse,
  },
  badge: {
    alignSelf: 'flex-start',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADII.pill,
    backgroundColor: colors.onInverse,
  },
}));
