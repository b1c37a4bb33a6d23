import uniq from 'lodash/uniq';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePart } from '@/hooks/usePart';
import { NotFoundState } from '@/ui/components/NotFoundState';
import { Notice } from '@/ui/components/Notice';
import { ResourceFallback } from '@/ui/components/ResourceFallback';
import { StackScreen } from '@/ui/components/Screen';
import { ScrollContent } from '@/ui/components/ScrollContent';
import { Skeleton } from '@/ui/components/Skeleton';
import { CompareTable } from '@/ui/offers/CompareTable';
import { MAX_COMPARED_COUNT } from '@/ui/offers/useOfferSelection';
import { PartHeading } from '@/ui/parts/PartHeading';
import { usePartParams } from '@/ui/parts/usePartParams';

export default function CompareRoute(): ReactNode {
  const { t } = useTranslation();
  const { id, ...offerParams } = usePartParams();
  const resource = usePart(id);
  const part = resource.data;
  const offers = uniq(Object.values(offerParams))
    .flatMap((selectedId) => part?.offers.find((offer) => offer.id === selectedId) ?? [])
    .slice(0, MAX_COMPARED_COUNT);

  return (
    <StackScreen title={t('offers.compare.title')} savedAt={resource.savedAt}>
      <ScrollContent onRefresh={resource.refetch}>
        {part && offers.length > 0 ? (
          <>
            <PartHeading part={part} />
            <CompareTable offers={offers} />
            <Notice message={t('parts.checkWithStore')} />
          </>
        ) : (
          <ResourceFallback resource={resource} subject="part">
            {part ? <NotFoundState subject="offers" /> : <Skeleton rowCount={6} lineCount={2} />}
          </ResourceFallback>
        )}
      </ScrollContent>
    </StackScreen>
  );
}
