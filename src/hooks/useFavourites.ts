import differenceBy from 'lodash/differenceBy';
import intersectionBy from 'lodash/intersectionBy';
import orderBy from 'lodash/orderBy';
import unionBy from 'lodash/unionBy';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { favouriteSchema, getFavouriteKey, type Favourite } from '@/core/favourites';
import { useRuntime } from '@/providers/RuntimeProvider';
import { useServices } from '@/providers/ServicesProvider';
import { useShowSnackbar } from '@/providers/SnackbarProvider';
import { readValue, type StoredValue } from '@/services/storage/storedValue';

import { useSetStoredValue, useStoredValue } from './useStoredValue';

const FAVOURITES: StoredValue<Favourite[]> = {
  key: 'device.favourites',
  schema: z.array(favouriteSchema),
  defaultValue: [],
};

/** Returns the favourites, newest first. */
export function useFavourites(): Favourite[] {
  return useStoredValue(FAVOURITES);
}

/** Returns a function that saves a favourite or, if it is saved, removes it and offers Undo. */
export function useToggleFavourite(): (favourite: Favourite) => void {
  const { t } = useTranslation();
  const { store } = useRuntime();
  const { haptics } = useServices();
  const setFavourites = useSetStoredValue(FAVOURITES);
  const showSnackbar = useShowSnackbar();

  function addFavourite(favourite: Favourite): void {
    haptics.playSuccess();
    setFavourites((items) =>
      orderBy(unionBy([favourite], items, getFavouriteKey), 'savedAt', 'desc'),
    );
  }

  return (favourite) => {
    const [savedFavourite] = intersectionBy(
      readValue(store, FAVOURITES),
      [favourite],
      getFavouriteKey,
    );
    if (!savedFavourite) return addFavourite(favourite);
    setFavourites((items) => differenceBy(items, [favourite], getFavouriteKey));
    showSnackbar({
      text: t('favourites.removed'),
      action: { label: t('favourites.undo'), onPress: () => addFavourite(savedFavourite) },
    });
  };
}
