import { assign, fromPromise, setup } from 'xstate';

import { toApiError } from '@/services/api/apiError';
import type { DraftFailure } from '@/services/quotes/draftStore';
import type { QuoteSubmission } from '@/services/quotes/submission';

interface SubmissionContext {
  submission: QuoteSubmission | null;
  /** From 0 to 1, across all the photos. */
  uploadProgress: number;
  photoKeys: string[];
  hasRenewedPhotoKeys: boolean;
}

type SubmissionEvent =
  | { type: 'draft.send'; submission: QuoteSubmission }
  | { type: 'upload.progress'; fraction: number };

interface UploadInput {
  submission: QuoteSubmission;
  onProgress: (fraction: number) => void;
}

const INITIAL_CONTEXT: SubmissionContext = {
  submission: null,
  uploadProgress: 0,
  photoKeys: [],
  hasRenewedPhotoKeys: false,
};

function getSubmission({ submission }: SubmissionContext): QuoteSubmission {
  if (!submission) throw new Error('context.submission must be set by a draft.send event');
  return submission;
}

function recordError(context: SubmissionContext, step: DraftFailure['step'], error: unknown): void {
  const { code, response } = toApiError(error);
  getSubmission(context).recordFailure({ step, code, retryAt: response?.retryAt });
}

/** Sends one draft at a time. A second `draft.send` is ignored until the first has ended. */
export const quoteSubmissionMachine = setup({
  types: { context: {} as SubmissionContext, events: {} as SubmissionEvent },
  actors: {
    uploadPhotos: fromPromise<string[], UploadInput>(({ input }) =>
      input.submission.uploadPhotos(input.onProgress),
    ),
    createQuote: fromPromise<void, SubmissionContext>(({ input }) =>
      getSubmission(input).createQuote(input.photoKeys),
    ),
  },
}).createMachine({
  id: 'quoteSubmission',
  context: INITIAL_CONTEXT,
  initial: 'draft',
  on: {
    'draft.send': {
      target: '.sending',
      actions: assign(({ event }) => ({ ...INITIAL_CONTEXT, submission: event.submission })),
    },
  },
  states: {
    draft: {},
    sending: {
      entry: ({ context }) => getSubmission(context).recordStart(),
      on: { 'draft.send': {} },
      initial: 'uploading',
      states: {
        uploading: {
          on: {
            'upload.progress': {
              actions: assign({ uploadProgress: ({ event }) => event.fraction }),
            },
          },
          invoke: {
            src: 'uploadPhotos',
            input: ({ context, self }) => ({
              submission: getSubmission(context),
              onProgress: (fraction: number) => self.send({ type: 'upload.progress', fraction }),
            }),
            onDone: {
              target: 'creating',
              actions: assign({ photoKeys: ({ event }) => event.output }),
            },
            onError: {
              target: '#quoteSubmission.failed',
              actions: ({ context, event }) => recordError(context, 'upload', event.error),
            },
          },
        },
        creating: {
          invoke: {
            src: 'createQuote',
            input: ({ context }) => context,
            onDone: '#quoteSubmission.sent',
            onError: [
              {
                // The server removes an upload that no request has used within 24 hours.
                guard: ({ context, event }) =>
                  toApiError(event.error).code === 'photo_not_found' &&
                  !context.hasRenewedPhotoKeys,
                target: 'uploading',
                actions: [
                  ({ context }) => getSubmission(context).clearPhotoKeys(),
                  assign({ hasRenewedPhotoKeys: true }),
                ],
              },
              {
                target: '#quoteSubmission.failed',
                actions: ({ context, event }) => recordError(context, 'request', event.error),
              },
            ],
          },
        },
      },
    },
    sent: {},
    failed: {},
  },
});
