import { createActorContext } from '@xstate/react';

import { quoteSubmissionMachine } from '@/machines/quoteSubmissionMachine';

// The actor lives above the screens, so that a request continues after its form has closed.
export const {
  Provider: QuoteSubmissionProvider,
  useActorRef: useSubmissionActor,
  useSelector: useSubmissionSelector,
} = createActorContext(quoteSubmissionMachine);
