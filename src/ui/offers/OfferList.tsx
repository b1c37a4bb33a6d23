import { useMemo, type ReactNode } from 'react';
import { FlatList } from 'react-native';

import { listCheapest } from '@/core/offerPrices';
import type { Part } from '@/core/schemas/parts';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useFavourites } from '@/hooks/useFavourites';

import { HiddenByFiltersState } from './HiddenByFiltersState';
import { NoOffersState } from './NoOffersState';
import { OfferListHeader } from './OfferListHeader';
import { OfferRow } from './OfferRow';
import type { OfferSelection } from './useOfferSelection';
import type { VisibleOffers } from './useVisibleOffers';
import { CardRow } from '../components/Card';
import { useScrollProps } from '../components/ScrollContent';

interface OfferListProps extends VisibleOffers {
  part: Part;
  selection: OfferSelection;
  onRefresh: () => Promise<unknown>;
}

export function OfferList(props: OfferListProps): ReactNode {
  const { part, offers, order, pinnedOfferId, setOrder, selection, onRefresh } = props;
  const nowMs = useCurrentTime();
  const savedOfferIds = useFavourites().map((favourite) => favourite.offerId);
  const cheapestOffers = useMemo(() => listCheapest(offers), [offers]);
  const isPinMissing = offers.length > 0 && offers[0]?.id !== pinnedOfferId;

  return (
    <FlatList
      {...useScrollProps(onRefresh)}
      data={offers}
      initialNumToRender={4}
      windowSize={7}
      ListHeaderComponent={
        <OfferListHeader
          part={part}
          visibleCount={offers.length}
          missingOfferId={isPinMissing ? pinnedOfferId : undefined}
          order={order}
          onSelectOrder={setOrder}
        />
      }
      ListEmptyComponent={
        part.offers.length > 0 ? <HiddenByFiltersState /> : <NoOffersState part={part} />
      }
      renderItem={({ item: offer, index }) => (
        <CardRow isFirst={index === 0} isLast={index === offers.length - 1}>
          <OfferRow
            part={part}
            offer={offer}
            nowMs={nowMs}
            isLowest={cheapestOffers.includes(offer)}
            isPinned={offer.id === pinnedOfferId}
            isSaved={savedOfferIds.includes(offer.id)}
            isSelected={selection.selectedIds.includes(offer.id)}
            onToggleSelection={selection.toggleSelection}
          />
        </CardRow>
      )}
    />
  );
}
