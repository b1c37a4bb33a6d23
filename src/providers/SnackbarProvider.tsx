import { useState, type ReactNode } from 'react';

import { createRequiredContext } from './createRequiredContext';

interface SnackbarMessage {
  text: string;
  action?: { label: string; onPress: () => void };
}

/** Replaces the current message. Null hides it. */
type ShowSnackbar = (message: SnackbarMessage | null) => void;

// Two contexts, so that showing a message does not re-render the components that can show one.
const [MessageContext, useSnackbarMessage] = createRequiredContext<SnackbarMessage | null>(
  'SnackbarProvider',
);
const [ShowContext, useShowSnackbar] = createRequiredContext<ShowSnackbar>('SnackbarProvider');
export { useShowSnackbar, useSnackbarMessage };

export function SnackbarProvider({ children }: { children: ReactNode }): ReactNode {
  const [message, setMessage] = useState<SnackbarMessage | null>(null);
  return (
    <ShowContext value={setMessage}>
      <MessageContext value={message}>{children}</MessageContext>
    </ShowContext>
  );
}
