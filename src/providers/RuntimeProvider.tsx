import { QueryClientProvider } from '@tanstack/react-query';
import noop from 'lodash/noop';
import { useEffect, useState, type ReactNode } from 'react';

import { startRuntime, type Runtime } from '@/services/runtime';

import { createRequiredContext } from './createRequiredContext';
import { useServices } from './ServicesProvider';

const [RuntimeContext, useRuntime] = createRequiredContext<Runtime>('RuntimeProvider');
export { useRuntime };

/** Renders nothing, behind the splash screen, until the device storage has been read. */
export function RuntimeProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const [runtime, setRuntime] = useState<Runtime>();
  const [startError, setStartError] = useState<Error>();

  useEffect(() => {
    const pendingRuntime = startRuntime(services);
    pendingRuntime.then(setRuntime, setStartError);
    return () => void pendingRuntime.then((startedRuntime) => startedRuntime.dispose(), noop);
  }, [services]);

  if (startError) throw startError;
  if (!runtime) return null;
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>{children}</QueryClientProvider>
    </RuntimeContext>
  );
}
