import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { Vehicle } from '@/core/schemas/vehicles';
import { abbreviateVin } from '@/core/vin';
import { useFormatter } from '@/providers/LanguageProvider';

import { CodeTag } from '../components/CodeTag';
import { Column, Row } from '../components/Flex';
import { Hint } from '../components/Hint';
import { Text } from '../components/Text';
import { VehicleIllustration } from '../illustrations/VehicleIllustration';
import { SIZES, SPACING } from '../tokens';
import { VehiclePressable } from './VehiclePressable';

const MAX_PICTURE_WIDTH = 100;
const PICTURE_WINDOW_FRACTION = 0.25;

interface VehicleRowProps {
  vehicle: Vehicle;
  onPress: () => void;
  onOpenMenu: () => void;
}

export function VehicleRow(props: VehicleRowProps): ReactNode {
  const { vehicle } = props;
  const { formatVehicle, getVehicleName } = useFormatter();
  const windowWidth = useWindowDimensions().width;
  const pictureWidth = Math.min(MAX_PICTURE_WIDTH, windowWidth * PICTURE_WINDOW_FRACTION);
  return (
    <VehiclePressable {...props} isActive={false} style={styles.row}>
      <VehicleIllustration bodyType={vehicle.bodyType} width={pictureWidth} />
      <Column gap="xs" isFlexible>
        <Column>
          <Text variant="name">{getVehicleName(vehicle)}</Text>
          {vehicle.nickname !== null && <Hint text={formatVehicle(vehicle)} />}
        </Column>
        <Row>
          <CodeTag code={abbreviateVin(vehicle.vin)} />
        </Row>
      </Column>
    </VehiclePressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACING.md,
    padding: SPACING.md,
    paddingEnd: SIZES.touchTarget,
  },
});
