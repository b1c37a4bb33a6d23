import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePart } from '@/hooks/usePart';
import { ResourceFallback } from '@/ui/components/ResourceFallback';
import { StackScreen } from '@/ui/components/Screen';
import { ScrollContent } from '@/ui/components/ScrollContent';
import { Skeleton } from '@/ui/components/Skeleton';
import { CompareButton } from '@/ui/offers/CompareButton';
import { OfferList } from '@/ui/offers/OfferList';
import { useOfferSelection } from '@/ui/offers/useOfferSelection';
import { useVisibleOffers } from '@/ui/offers/useVisibleOffers';
import { usePartParams } from '@/ui/parts/usePartParams';

export default function PartRoute(): ReactNode {
  const { t } = useTranslation();
  const { id, offerId } = usePartParams();
  const resource = usePart(id);
  const part = resource.data;
  const visibleOffers = useVisibleOffers(part?.offers, offerId);
  const selection = useOfferSelection(visibleOffers.offers);

  return (
    <StackScreen
      title={t('parts.title')}
      savedAt={resource.savedAt}
      footer={
        selection.selectedIds.length > 0 && <CompareButton partId={id} selection={selection} />
      }
    >
      {part ? (
        <OfferList
          {...visibleOffers}
          part={part}
          selection={selection}
          onRefresh={resource.refetch}
        />
      ) : (
        <ScrollContent>
          <ResourceFallback resource={resource} subject="part">
            <Skeleton rowCount={1} pictureSize={116} />
            <Skeleton rowCount={4} />
          </ResourceFallback>
        </ScrollContent>
      )}
    </StackScreen>
  );
}
