import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocation, type LocationPreference } from '@/hooks/useLocation';
import { usePositionRequest } from '@/hooks/usePositionRequest';
import { useServices } from '@/providers/ServicesProvider';

import { CardList } from '../components/Card';
import { ListRow } from '../components/ListRow';
import { Notice } from '../components/Notice';

interface PositionOptionsProps {
  onSelect: (location: LocationPreference | null) => void;
}

/** The choices other than a city: the phone's position, or no location. */
export function PositionOptions({ onSelect }: PositionOptionsProps): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const location = useLocation();
  const { isPending, failure, requestPosition } = usePositionRequest((position) =>
    onSelect({ mode: 'gps', ...position }),
  );
  const idleHint = t(location?.mode === 'gps' ? 'location.gps.inUse' : 'location.gps.hint');

  const retryAction = { label: t('common.retry'), onPress: requestPosition };
  const failureActions = {
    denied: undefined,
    blocked: { label: t('common.openSettings'), onPress: services.links.openAppSettings },
    services_off: {
      label: t('common.openSettings'),
      onPress: services.location.openLocationSettings,
    },
    timeout: retryAction,
    unavailable: retryAction,
  };

  return (
    <>
      <CardList>
        <ListRow
          icon={LocateFixed}
          title={t('location.gps.title')}
          subtitle={isPending ? t('location.gps.pending') : idleHint}
          isBusy={isPending}
          hasChevron
          onPress={requestPosition}
        />
        {location && (
          <ListRow icon={MapPinOff} title={t('location.clear')} onPress={() => onSelect(null)} />
        )}
      </CardList>
      {failure && (
        <Notice
          tone="warning"
          message={t(`location.failures.${failure}`)}
          action={failureActions[failure]}
        />
      )}
    </>
  );
}
