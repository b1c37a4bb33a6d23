import { assign, fromPromise, setup } from 'xstate';

import type { DecodedVehicle } from '@/core/schemas/vehicles';
import { getVinError, normalizeVin } from '@/core/vin';
import { toApiError } from '@/services/api/apiError';

const DECODE_TIMEOUT_MS = 8000;

/** The fields of the manual form. They are empty until they are known. */
export interface VehicleDetails {
  make: string;
  model: string;
  year: number | null;
}

type DecodeVin = (vin: string, signal: AbortSignal) => Promise<DecodedVehicle>;

interface VinDecodeContext {
  decodeVin: DecodeVin;
  vin: string;
  decodedVehicle: DecodedVehicle | null;
  details: VehicleDetails;
  /** Why the manual form is shown. */
  manualReason: 'unavailable' | 'unknown' | 'partial' | 'uncertain' | 'rejected';
}

type VinDecodeEvent =
  | { type: 'vin.change'; text: string }
  | { type: 'vin.submit' }
  | { type: 'result.reject' }
  | { type: 'details.change'; details: VehicleDetails };

const NO_RESULT = {
  decodedVehicle: null,
  details: { make: '', model: '', year: null },
  manualReason: 'unavailable',
} as const;

function readSuggestion(error: unknown): Partial<VinDecodeContext> {
  const { code, response } = toApiError(error);
  if (code !== 'vin_not_decoded') return NO_RESULT;
  const details = { ...NO_RESULT.details, ...response?.suggestion };
  if (details.model) return { details, manualReason: 'uncertain' };
  return { details, manualReason: details.make ? 'partial' : 'unknown' };
}

export const vinDecodeMachine = setup({
  types: {
    context: {} as VinDecodeContext,
    events: {} as VinDecodeEvent,
    input: {} as { decodeVin: DecodeVin },
  },
  actors: {
    decodeVin: fromPromise<DecodedVehicle, VinDecodeContext>(({ input, signal }) =>
      input.decodeVin(input.vin, signal),
    ),
  },
}).createMachine({
  id: 'vinDecode',
  context: ({ input }) => ({ ...input, ...NO_RESULT, vin: '' }),
  initial: 'editing',
  on: {
    'vin.change': {
      guard: ({ context, event }) => normalizeVin(event.text) !== context.vin,
      target: '.editing',
      actions: assign(({ event }) => ({ ...NO_RESULT, vin: normalizeVin(event.text) })),
    },
  },
  states: {
    editing: {
      on: {
        'vin.submit': [
          { guard: ({ context }) => getVinError(context.vin) === null, target: 'decoding' },
          { target: 'invalid' },
        ],
      },
    },
    invalid: {},
    decoding: {
      after: { [DECODE_TIMEOUT_MS]: 'manual' },
      invoke: {
        src: 'decodeVin',
        input: ({ context }) => context,
        onDone: {
          target: 'decoded',
          actions: assign(({ event }) => ({ decodedVehicle: event.output, details: event.output })),
        },
        onError: { target: 'manual', actions: assign(({ event }) => readSuggestion(event.error)) },
      },
    },
    decoded: {
      on: { 'result.reject': { target: 'manual', actions: assign({ manualReason: 'rejected' }) } },
    },
    manual: {
      on: { 'details.change': { actions: assign({ details: ({ event }) => event.details }) } },
    },
  },
});
