import type { ReactNode } from 'react';

import type { Resource } from '@/hooks/useResource';

import { ErrorState } from './ErrorState';
import { NotFoundState, type MissingSubject } from './NotFoundState';

interface ResourceFallbackProps {
  resource: Resource<unknown>;
  /** What to report as missing when the server answers 404. */
  subject?: MissingSubject;
  /** The skeleton. */
  children: ReactNode;
}

/** What a screen shows while its resource has no data. */
export function ResourceFallback({
  resource,
  subject,
  children,
}: ResourceFallbackProps): ReactNode {
  const { error, refetch } = resource;
  if (subject && error?.code === 'not_found') return <NotFoundState subject={subject} />;
  return error ? <ErrorState error={error} onRetry={refetch} /> : children;
}
