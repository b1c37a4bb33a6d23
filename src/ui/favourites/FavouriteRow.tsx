import { useIsFocused } from 'expo-router';
import type { TFunction } from 'i18next';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getFavouriteStatus, type Favourite, type FavouriteStatus } from '@/core/favourites';
import type { Money } from '@/core/schemas/common';
import { useToggleFavourite } from '@/hooks/useFavourites';
import { usePart } from '@/hooks/usePart';
import { formatAmount } from '@/i18n/formatter';
import { useFormatter } from '@/providers/LanguageProvider';

import type { BadgeProps } from '../components/Badge';
import { IconButton } from '../components/IconButton';
import { Text } from '../components/Text';
import { openPart } from '../parts/openPart';
import { PartRow } from '../parts/PartRow';
import { SPACING } from '../tokens';

function listBadges(t: TFunction, status: FavouriteStatus, savedPrice: Money | null): BadgeProps[] {
  const { availability, priceChange } = status;
  if (availability === 'unlisted') return [{ tone: 'danger', label: t('favourites.unlisted') }];
  if (availability === 'outOfStock') return [{ label: t('offers.outOfStock') }];
  if (!priceChange || !savedPrice) return [];
  const label = t('favourites.previousPrice', { amount: formatAmount(savedPrice) });
  return priceChange === 'lower'
    ? [{ tone: 'success', icon: ArrowDown, label }]
    : [{ tone: 'warning', icon: ArrowUp, label }];
}

export function FavouriteRow({ favourite }: { favourite: Favourite }): ReactNode {
  const { t } = useTranslation();
  const { getName } = useFormatter();
  const toggleFavourite = useToggleFavourite();
  const { data, error } = usePart(favourite.partId, useIsFocused());
  const currentPart = error?.code === 'not_found' ? null : data;
  const status = currentPart === undefined ? null : getFavouriteStatus(favourite, currentPart);

  const { offer, snapshotPrice } = favourite;
  const part = currentPart ?? favourite.part;
  const name = getName(part);
  const details = offer
    ? [getName(offer.store), getName(offer.branch)]
    : [status && t('offers.count', { count: status.offerCount })];

  return (
    <View>
      <PartRow
        part={part}
        oeNumber={part.oeNumbers[0]}
        badges={status ? listBadges(t, status, snapshotPrice) : []}
        details={[...details, !status && t('favourites.savedPrice')]}
        price={status ? status.price : snapshotPrice}
        isStartingPrice={!offer && status?.offerCount !== 1}
        onPress={() => openPart(favourite.partId, favourite.offerId)}
      >
        <Text variant="name" numberOfLines={3} style={styles.name}>
          {name}
        </Text>
      </PartRow>
      <IconButton
        icon={Star}
        isFilled
        label={t('favourites.remove', { name })}
        onPress={() => toggleFavourite(favourite)}
        style={styles.star}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  name: { marginEnd: 32 },
  star: { position: 'absolute', top: SPACING.xs, end: SPACING.xs },
});
