import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Vehicle } from '@/core/schemas/vehicles';
import { getVinSuffix } from '@/core/vin';
import { useFormatter } from '@/providers/LanguageProvider';

import { CodeTag } from '../components/CodeTag';
import { Column, Row } from '../components/Flex';
import { Hint } from '../components/Hint';
import { Text } from '../components/Text';
import { VehicleIllustration } from '../illustrations/VehicleIllustration';
import { SIZES, SPACING } from '../tokens';
import { VehiclePressable } from './VehiclePressable';

interface VehicleRowProps {
  vehicle: Vehicle;
  onPress: () => void;
  onOpenMenu: () => void;
}

export function VehicleRow(props: VehicleRowProps): ReactNode {
  const { vehicle } = props;
  const fullName = useFormatter().formatVehicle(vehicle);
  return (
    <VehiclePressable {...props} isActive={false} style={styles.row}>
      <VehicleIllustration bodyType={vehicle.bodyType} width={100} />
      <Column gap="xs" isFlexible>
        <Column>
          <Text variant="name">{vehicle.nickname ?? fullName}</Text>
          {vehicle.nickname !== null && <Hint text={fullName} />}
        </Column>
        <Row>
          <CodeTag code={`…${getVinSuffix(vehicle.vin)}`} />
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
