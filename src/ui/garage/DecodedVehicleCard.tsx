import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { DecodedVehicle } from '@/core/schemas/vehicles';
import type { VehicleResolver } from '@/core/vehicleResolver';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { MISSING_VALUE } from '@/i18n/text';
import { useLanguage } from '@/providers/LanguageProvider';

import { Badge } from '../components/Badge';
import { Button } from '../components/Button';
import { CardList } from '../components/Card';
import { Column, Row } from '../components/Flex';
import { LabelledValue } from '../components/LabelledValue';
import { TableRow } from '../components/TableRow';
import { VehicleIllustration } from '../illustrations/VehicleIllustration';
import { SPACING } from '../tokens';

interface DecodedVehicleCardProps {
  vehicle: DecodedVehicle;
  resolver: VehicleResolver;
  onReject: () => void;
}

export function DecodedVehicleCard(props: DecodedVehicleCardProps): ReactNode {
  const { vehicle, resolver, onReject } = props;
  const { t } = useTranslation();
  const language = useLanguage();
  const { makeName, modelName, bodyType } = resolver.getNames(vehicle.make, vehicle.model);
  useAnnouncement(t('garage.form.found'));

  return (
    <CardList>
      <Column style={styles.header}>
        <Row isSpread isWrapping>
          <Badge tone="success" icon={CircleCheck} label={t('garage.form.found')} />
          <Button variant="plain" label={t('garage.form.reject')} onPress={onReject} />
        </Row>
        <VehicleIllustration bodyType={bodyType} width={240} />
      </Column>
      <TableRow>
        <LabelledValue label={t('garage.form.make')} value={makeName[language]} />
        <LabelledValue label={t('garage.form.model')} value={modelName[language]} />
      </TableRow>
      <TableRow>
        <LabelledValue label={t('garage.form.year')} value={String(vehicle.year)} />
        <LabelledValue label={t('garage.form.engine')} value={vehicle.engine ?? MISSING_VALUE} />
      </TableRow>
    </CardList>
  );
}

const styles = StyleSheet.create({ header: { padding: SPACING.md, paddingTop: SPACING.sm } });
