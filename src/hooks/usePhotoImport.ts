import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { MAX_QUOTE_PHOTO_COUNT } from '@/core/schemas/quotes';
import { useRuntime } from '@/providers/RuntimeProvider';
import { useServices } from '@/providers/ServicesProvider';
import { useShowSnackbar } from '@/providers/SnackbarProvider';
import { findDraft, updateDraft } from '@/services/quotes/draftStore';

/** `mutate` takes a function that resolves with image URIs. `data` is the imported count. */
export type PhotoImport = UseMutationResult<number, Error, () => Promise<string[]>>;

/** Compresses images and attaches them to the stored draft with `draftId`. */
export function usePhotoImport(draftId: string): PhotoImport {
  const { t } = useTranslation();
  const { store } = useRuntime();
  const { photos } = useServices();
  const showSnackbar = useShowSnackbar();

  async function attachPhoto(uri: string): Promise<void> {
    const fileName = await photos.importPhoto(uri);
    const fileNames = findDraft(store, draftId)?.photoFileNames;
    if (!fileNames || fileNames.length >= MAX_QUOTE_PHOTO_COUNT)
      return photos.deletePhoto(fileName);
    await updateDraft(store, draftId, { photoFileNames: [...fileNames, fileName], failure: null });
  }

  function reportFailure(): void {
    showSnackbar({ text: t('quotes.photos.failed') });
  }

  return useMutation({
    async mutationFn(getUris) {
      let importedCount = 0;
      // One at a time, because a decoded photo takes tens of megabytes.
      for (const uri of await getUris()) {
        await attachPhoto(uri).then(() => (importedCount += 1), reportFailure);
      }
      return importedCount;
    },
    onError: reportFailure,
  });
}
