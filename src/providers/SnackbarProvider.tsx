import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { createRequiredContext } from './createRequiredContext';

const DURATION_MS = 6000;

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

  useEffect(() => {
    if (!message) return;
    AccessibilityInfo.announceForAccessibility(message.text);
    const timer = setTimeout(() => setMessage(null), DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <ShowContext value={setMessage}>
      <MessageContext value={message}>{children}</MessageContext>
    </ShowContext>
  );
}
