import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { getFavouriteKey } from '@/core/favourites';
import { useFavourites } from '@/hooks/useFavourites';
import { PART_KEY } from '@/hooks/usePart';
import { Button } from '@/ui/components/Button';
import { CardRow } from '@/ui/components/Card';
import { EmptyState } from '@/ui/components/EmptyState';
import { ScreenBody } from '@/ui/components/Screen';
import { useScrollProps } from '@/ui/components/ScrollContent';
import { StatePicture } from '@/ui/components/StatePicture';
import { FavouriteRow } from '@/ui/favourites/FavouriteRow';

export default function FavouritesRoute(): ReactNode {
  const { t } = useTranslation();
  const favourites = useFavourites();
  const queryClient = useQueryClient();

  return (
    <ScreenBody>
      <FlatList
        {...useScrollProps(() => queryClient.invalidateQueries({ queryKey: PART_KEY }))}
        data={favourites}
        keyExtractor={getFavouriteKey}
        // Each mounted row fetches its part.
        windowSize={3}
        renderItem={({ item, index }) => (
          <CardRow isFirst={index === 0} isLast={index === favourites.length - 1}>
            <FavouriteRow favourite={item} />
          </CardRow>
        )}
        ListEmptyComponent={
          <EmptyState
            picture={<StatePicture category="ignition" icon={Star} />}
            title={t('favourites.empty.title')}
            message={t('favourites.empty.message')}
          >
            <Button
              icon={Search}
              label={t('common.searchParts')}
              onPress={() => router.navigate('/')}
            />
          </EmptyState>
        }
      />
    </ScreenBody>
  );
}
