import type { QueryClient } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import noop from 'lodash/noop';
import unionBy from 'lodash/unionBy';

import type { NewQuote, Quote } from '@/core/schemas/quotes';

import { updateCachedList } from '../api/listUpdates';
import type { DeviceStore } from '../storage/deviceStore';
import type { PhotoService } from '../types';
import { updateDraft, type DraftFailure, type QuoteDraft } from './draftStore';

const UPLOAD_TIMEOUT_MS = 60_000;

export const QUOTES_KEY = ['quotes'];

type QuoteFields = Omit<NewQuote, 'photoKeys'>;

/** The steps of sending one draft, which `quoteSubmissionMachine` runs. */
export interface QuoteSubmission {
  draftId: string;
  /** Marks the draft as failed in advance, which is what remains if the app is killed. */
  recordStart(): void;
  /** Uploads the photos that have no key yet and resolves with all the keys. */
  uploadPhotos(onProgress: (fraction: number) => void): Promise<string[]>;
  clearPhotoKeys(): void;
  createQuote(photoKeys: string[]): Promise<void>;
  recordFailure(failure: DraftFailure): void;
}

interface SubmissionDependencies {
  /** The client of the session that the draft is sent for. It stops when that session ends. */
  api: AxiosInstance;
  store: DeviceStore;
  queryClient: QueryClient;
  photos: PhotoService;
  onFailure: () => void;
}

export function createQuoteSubmission(
  { api, store, queryClient, photos, onFailure }: SubmissionDependencies,
  draft: QuoteDraft,
  fields: QuoteFields,
): QuoteSubmission {
  let keysByFileName = draft.photoKeys;

  // A full storage must not stop the request: the in-memory copy has the change.
  function recordChanges(changes: Partial<QuoteDraft>): void {
    updateDraft(store, draft.id, changes).catch(noop);
  }

  function recordPhotoKeys(photoKeys: QuoteDraft['photoKeys']): void {
    keysByFileName = photoKeys;
    recordChanges({ photoKeys });
  }

  async function uploadPhoto(
    fileName: string,
    onProgress: (fraction: number) => void,
  ): Promise<string> {
    const form = new FormData();
    form.append('file', await photos.createUploadPart(fileName));
    const { data } = await api.post<{ key: string }>('/media', form, {
      // Without this header, axios labels the body as URL-encoded, which Android refuses.
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout: UPLOAD_TIMEOUT_MS,
      onUploadProgress: (event) => onProgress(Math.min(1, event.progress ?? 0)),
    });
    recordPhotoKeys({ ...keysByFileName, [fileName]: data.key });
    return data.key;
  }

  return {
    draftId: draft.id,
    clearPhotoKeys: () => recordPhotoKeys({}),

    recordStart() {
      // `fields` has no vehicle when that of the draft has been deleted.
      const vehicleId = fields.vehicleId ?? null;
      recordChanges({ vehicleId, failure: { step: 'request', code: 'interrupted' } });
    },

    recordFailure(failure) {
      recordChanges({ failure });
      // The end of a session has a message of its own.
      if (failure.code !== 'unauthorized') onFailure();
    },

    async uploadPhotos(onProgress) {
      const photoKeys: string[] = [];
      for (const [index, fileName] of draft.photoFileNames.entries()) {
        const reportProgress = (fraction: number): void =>
          onProgress((index + fraction) / draft.photoFileNames.length);
        reportProgress(0);
        photoKeys.push(keysByFileName[fileName] ?? (await uploadPhoto(fileName, reportProgress)));
      }
      return photoKeys;
    },

    async createQuote(photoKeys) {
      const headers = { 'Idempotency-Key': draft.id };
      try {
        const { data } = await api.post<Quote>('/quotes', { ...fields, photoKeys }, { headers });
        updateCachedList<Quote>(queryClient, QUOTES_KEY, (quotes) => unionBy([data], quotes, 'id'));
      } catch (error) {
        // If only the response was lost, the list shows that the request was created.
        void queryClient.invalidateQueries({ queryKey: QUOTES_KEY });
        throw error;
      }
    },
  };
}
