import { useEffect, useState, type Dispatch, type ReactNode, type SetStateAction } from 'react';

import { createRequiredContext } from './createRequiredContext';

const [IsOpenContext, useIsSheetOpen] = createRequiredContext<boolean>('OpenSheetsProvider');
const [SetCountContext, useSetOpenCount] =
  createRequiredContext<Dispatch<SetStateAction<number>>>('OpenSheetsProvider');
export { useIsSheetOpen };

/** Counts the open sheets, so that the screens behind them can be hidden from screen readers. */
export function OpenSheetsProvider({ children }: { children: ReactNode }): ReactNode {
  const [openCount, setOpenCount] = useState(0);
  return (
    <SetCountContext value={setOpenCount}>
      <IsOpenContext value={openCount > 0}>{children}</IsOpenContext>
    </SetCountContext>
  );
}

/** Counts the caller as an open sheet while it is mounted. */
export function useRegisterOpenSheet(): void {
  const setOpenCount = useSetOpenCount();
  useEffect(() => {
    setOpenCount((count) => count + 1);
    return () => setOpenCount((count) => count - 1);
  }, [setOpenCount]);
}
