import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { ServicesProvider } from '@/providers/ServicesProvider';
import type { Services } from '@/services/types';

const routes = require.context('../app');

export function App({ services }: { services: Services }): ReactNode {
  return (
    <ServicesProvider services={services}>
      <ExpoRoot context={routes} />
    </ServicesProvider>
  );
}
