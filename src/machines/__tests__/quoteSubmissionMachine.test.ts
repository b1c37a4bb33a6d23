import { createActor, waitFor } from 'xstate';

import { ApiError } from '@/services/api/apiError';

import { quoteSubmissionMachine } from '../quoteSubmissionMachine';

let actor, submission;
beforeEach(() => {
  actor = createActor(quoteSubmissionMachine).start();
  submission = {
    draftId: 'draft-1',
    recordStart: jest.fn(),
    uploadPhotos: jest.fn(async () => ['key-a']),
    clearPhotoKeys: jest.fn(),
    createQuote: jest.fn(async () => {}),
    recordFailure: jest.fn(),
  };
});

/** Resolves with the state in which the attempt ends. */
async function sendDraft() {
  actor.send({ type: 'draft.send', submission });
  return (await waitFor(actor, (snapshot) => !snapshot.matches('sending'))).value;
}

it('goes from draft through uploading and creating to sent', async () => {
  const states = [actor.getSnapshot().value];
  actor.subscribe((snapshot) => states.push(snapshot.value));

  await sendDraft();

  expect(states).toEqual(['draft', { sending: 'uploading' }, { sending: 'creating' }, 'sent']);
});

it('creates the quote with the uploaded keys', async () => {
  await sendDraft();

  expect(submission.createQuote).toHaveBeenCalledWith(['key-a']);
});

it('exposes the progress of the upload', async () => {
  submission.uploadPhotos.mockImplementation(async (onProgress) => onProgress(0.4));

  await sendDraft();

  expect(actor.getSnapshot().context.uploadProgress).toBe(0.4);
});

it('ignores a second draft.send while it is sending', async () => {
  await Promise.all([sendDraft(), sendDraft()]);

  expect(submission.uploadPhotos).toHaveBeenCalledTimes(1);
});

it('creates no quote when an upload fails', async () => {
  submission.uploadPhotos.mockRejectedValue(new ApiError('unreachable'));

  await sendDraft();

  expect(submission.createQuote).not.toHaveBeenCalled();
});

it.each([
  ['uploadPhotos', 'upload', 'upload_limit_reached'],
  ['createQuote', 'request', 'quote_limit_reached'],
])('records a failure of %s with its step, code and retry time', async (method, step, code) => {
  const retryAt = '2027-01-02T08:00:00.000Z';
  submission[method].mockRejectedValue(new ApiError(code, { error: { code }, retryAt }));

  await sendDraft();

  expect(submission.recordFailure).toHaveBeenCalledWith({ step, code, retryAt });
});

it('sends a failed draft again', async () => {
  submission.createQuote.mockRejectedValueOnce(new ApiError('unreachable'));

  const finalStates = [await sendDraft(), await sendDraft()];

  expect(finalStates).toEqual(['failed', 'sent']);
});

it('renews the photo keys once when the server no longer has them', async () => {
  submission.createQuote.mockRejectedValue(new ApiError('photo_not_found'));

  await sendDraft();

  expect(submission.clearPhotoKeys).toHaveBeenCalledTimes(1);
});
