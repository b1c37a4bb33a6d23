import union from 'lodash/union';
import MapPin from 'lucide-react-native/icons/map-pin';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QUOTE_RADII_KM } from '@/core/schemas/quotes';
import { useLocation } from '@/hooks/useLocation';
import { useQuoteReach } from '@/hooks/useQuoteReach';
import { useFormatter } from '@/providers/LanguageProvider';

import { Column } from '../components/Flex';
import { Hint } from '../components/Hint';
import { Notice } from '../components/Notice';
import { SectionTitle } from '../components/SectionTitle';
import { SegmentedControl } from '../components/SegmentedControl';
import { LocationChip } from '../location/LocationChip';

/** A wider radius is offered only when no store is within this one. */
const MAX_PRESET_RADIUS_KM = 50;
const PRESET_RADII_KM = QUOTE_RADII_KM.filter((radiusKm) => radiusKm <= MAX_PRESET_RADIUS_KM);

interface RadiusFieldProps {
  radiusKm: number;
  onChange: (radiusKm: number) => void;
}

function ReachMessage({ radiusKm, onChange }: RadiusFieldProps): ReactNode {
  const { t } = useTranslation();
  const hasLocation = useLocation() !== null;
  const reaches = useQuoteReach() ?? [];
  const count = reaches.find((reach) => reach.radiusKm === radiusKm)?.storeCount;

  if (!hasLocation) return <Hint icon={MapPin} text={t('quotes.reach.noLocation')} />;
  if (count === undefined) return null;
  if (count > 0) return <Hint icon={Store} text={t('quotes.reach.stores', { count })} />;

  const widerRadiusKm = reaches.find((reach) => reach.storeCount > 0)?.radiusKm;
  if (widerRadiusKm === undefined)
    return <Notice tone="warning" message={t('quotes.reach.noneAtAll')} />;
  return (
    <Notice
      tone="warning"
      message={t('quotes.reach.none', { radiusKm })}
      action={{
        label: t('quotes.reach.widen', { radiusKm: widerRadiusKm }),
        onPress: () => onChange(widerRadiusKm),
      }}
    />
  );
}

export function RadiusField({ radiusKm, onChange }: RadiusFieldProps): ReactNode {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  return (
    <Column gap="sm">
      <SectionTitle title={t('quotes.form.radius')} isHeading={false}>
        <LocationChip />
      </SectionTitle>
      <SegmentedControl
        label={t('quotes.form.radius')}
        options={union(PRESET_RADII_KM, [radiusKm]).map((value) => ({
          value,
          label: String(value),
          spokenLabel: formatDistance(value),
        }))}
        value={radiusKm}
        onChange={onChange}
      />
      <ReachMessage radiusKm={radiusKm} onChange={onChange} />
    </Column>
  );
}
