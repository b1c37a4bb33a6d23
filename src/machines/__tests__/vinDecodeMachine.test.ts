import { createActor, SimulatedClock, waitFor } from 'xstate';

import { ApiError } from '@/services/api/apiError';

import { vinDecodeMachine } from '../vinDecodeMachine';

const VIN = '4T1B11HK1JU512048';

function submitVin(decodeVin = () => new Promise(() => {}), text = VIN) {
  const clock = new SimulatedClock();
  const actor = createActor(vinDecodeMachine, { clock, input: { decodeVin } }).start();
  actor.send({ type: 'vin.change', text });
  actor.send({ type: 'vin.submit' });
  return { actor, clock };
}

it('never sends an invalid VIN', () => {
  const decodeVin = jest.fn();

  submitVin(decodeVin, VIN.slice(1));

  expect(decodeVin).not.toHaveBeenCalled();
});

it.each([
  [7999, 'decoding'],
  [8000, 'manual'],
])('after %d ms without an answer, the state is %s', (elapsedMs, expected) => {
  const { actor, clock } = submitVin();

  clock.increment(elapsedMs);

  expect(actor.getSnapshot().value).toBe(expected);
});

it('aborts the request when the VIN changes', () => {
  const decodeVin = jest.fn(() => new Promise(() => {}));
  const { actor } = submitVin(decodeVin);

  actor.send({ type: 'vin.change', text: '4T1' });

  expect(decodeVin.mock.lastCall[1].aborted).toBe(true);
});

it.each([
  [{}, 'unknown'],
  [{ make: 'Toyota', year: 2017 }, 'partial'],
  [{ make: 'Toyota', model: 'Yaris', year: 2017 }, 'uncertain'],
])('prefills the suggestion %j with the reason %s', async (suggestion, manualReason) => {
  const error = new ApiError('vin_not_decoded', { error: {}, suggestion });
  const { actor } = submitVin(() => Promise.reject(error));

  const { context } = await waitFor(actor, (snapshot) => snapshot.matches('manual'));

  expect(context).toMatchObject({ details: suggestion, manualReason });
});
