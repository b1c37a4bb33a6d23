import sumBy from 'lodash/sumBy';
import Car from 'lucide-react-native/icons/car';
import FilePen from 'lucide-react-native/icons/file-pen';
import History from 'lucide-react-native/icons/history';
import ImageIcon from 'lucide-react-native/icons/image';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Star from 'lucide-react-native/icons/star';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFavourites } from '@/hooks/useFavourites';
import { useQuoteDrafts } from '@/hooks/useQuoteDrafts';
import { useQuotes } from '@/hooks/useQuotes';
import { useSearchHistory } from '@/hooks/useSearchHistory';
import { useVehicles } from '@/hooks/useVehicles';
import { MISSING_VALUE } from '@/i18n/text';
import { hasContent } from '@/services/quotes/draftStore';

import { CardList } from '../components/Card';
import { ListRow } from '../components/ListRow';
import { SectionTitle } from '../components/SectionTitle';

function formatCount(count: number | undefined): string {
  return String(count ?? MISSING_VALUE);
}

/** Lists what a deletion removes, with the current counts. */
export function DeletionSummary(): ReactNode {
  const { t } = useTranslation(undefined, { keyPrefix: 'settings.deletion.items' });
  const vehicleCount = useVehicles().data?.items.length;
  const quotes = useQuotes().data?.items;
  const photoCount = quotes && sumBy(quotes, (quote) => quote.photoKeys.length);
  const favouriteCount = useFavourites().length;
  const searchCount = useSearchHistory().entries.length;
  const draftCount = useQuoteDrafts().filter(hasContent).length;

  return (
    <>
      <SectionTitle title={t('server')} />
      <CardList>
        <ListRow icon={Car} title={t('vehicles')} value={formatCount(vehicleCount)} />
        <ListRow icon={MessageSquareText} title={t('quotes')} value={formatCount(quotes?.length)} />
        <ListRow icon={ImageIcon} title={t('photos')} value={formatCount(photoCount)} />
        <ListRow icon={User} title={t('contact')} />
      </CardList>
      <SectionTitle title={t('phone')} />
      <CardList>
        <ListRow icon={Star} title={t('favourites')} value={formatCount(favouriteCount)} />
        <ListRow icon={History} title={t('searches')} value={formatCount(searchCount)} />
        <ListRow icon={FilePen} title={t('drafts')} value={formatCount(draftCount)} />
        <ListRow icon={MapPin} title={t('preferences')} />
      </CardList>
    </>
  );
}
