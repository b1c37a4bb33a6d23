import type { ReactNode } from 'react';

import type { Services } from '@/services/types';

import { createRequiredContext } from './createRequiredContext';

const [ServicesContext, useServices] = createRequiredContext<Services>('ServicesProvider');
export { useServices };

interface ServicesProviderProps {
  services: Services;
  children: ReactNode;
}

export function ServicesProvider({ services, children }: ServicesProviderProps): ReactNode {
  return <ServicesContext value={services}>{children}</ServicesContext>;
}
