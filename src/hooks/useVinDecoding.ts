import { useMachine } from '@xstate/react';
import isMatch from 'lodash/isMatch';
import type { StateValueFrom, ContextFrom, EventFrom } from 'xstate';

import type { DecodedVehicle, NewVehicle } from '@/core/schemas/vehicles';
import { vinDecodeMachine } from '@/machines/vinDecodeMachine';
import { useRuntime } from '@/providers/RuntimeProvider';

interface VinDecoding extends ContextFrom<typeof vinDecodeMachine> {
  step: StateValueFrom<typeof vinDecodeMachine>;
  /** Null until the make, the model and the year are known. */
  newVehicle: NewVehicle | null;
  send(event: EventFrom<typeof vinDecodeMachine>): void;
}

function buildNewVehicle(context: ContextFrom<typeof vinDecodeMachine>): NewVehicle | null {
  const { vin, decodedVehicle } = context;
  const { make, model, year } = context.details;
  if (!make || !model || year === null) return null;
  const decoded = decodedVehicle !== null && isMatch(decodedVehicle, { make, model, year });
  return { vin, make, model, year, decoded, engine: decoded ? decodedVehicle.engine : null };
}

export function useVinDecoding(): VinDecoding {
  const { sessionManager } = useRuntime();

  async function decodeVin(vin: string, signal: AbortSignal): Promise<DecodedVehicle> {
    return (await sessionManager.getApi().post('/vehicles/decode', { vin }, { signal })).data;
  }

  const [{ value, context }, send] = useMachine(vinDecodeMachine, { input: { decodeVin } });
  return { ...context, step: value, newVehicle: buildNewVehicle(context), send };
}
