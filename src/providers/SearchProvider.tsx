import debounce from 'lodash/debounce';
import { useCallback, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';

import { EMPTY_SEARCH, type SearchInput } from '@/core/searchInput';
import { RELOAD_STATE } from '@/services/reloadState';
import { readValue } from '@/services/storage/storedValue';

import { createRequiredContext } from './createRequiredContext';
import { useRuntime } from './RuntimeProvider';

const DEBOUNCE_MS = 200;

interface SearchController {
  /** What the results are for. Its text follows the query box after the debounce. */
  input: SearchInput;
  /** Returns `input`. It never changes identity, so memoised rows can depend on it. */
  getInput(): SearchInput;
  /** Typed text leaves the open category. */
  typeText(text: string): void;
  /** Applies the typed text and then `changes`, without the debounce. */
  changeInput(changes: Partial<SearchInput>): void;
  /** The query box takes the focus each time that this number grows. */
  focusRequestCount: number;
  requestFocus(): void;
}

// Two contexts, so that a keystroke re-renders only the query box.
const [TextContext, useTypedSearchText] = createRequiredContext<string>('SearchProvider');
const [ControllerContext, useSearchController] =
  createRequiredContext<SearchController>('SearchProvider');
export { useSearchController, useTypedSearchText };

export function SearchProvider({ children }: { children: ReactNode }): ReactNode {
  const { store } = useRuntime();
  const [input, setInput] = useState(() => readValue(store, RELOAD_STATE)?.search ?? EMPTY_SEARCH);
  const [typedText, setTypedText] = useState(input.text);
  const [focusRequestCount, setFocusRequestCount] = useState(0);

  const inputRef = useRef(input);
  useEffect(() => {
    inputRef.current = input;
  }, [input]);
  const getInput = useCallback(() => inputRef.current, []);

  const applyText = useMemo(
    () =>
      debounce(
        (text: string) => setInput((current) => ({ ...current, text, category: null })),
        DEBOUNCE_MS,
      ),
    [],
  );
  useEffect(() => applyText.cancel, [applyText]);

  const controller = useMemo<SearchController>(
    () => ({
      input,
      getInput,
      focusRequestCount,
      requestFocus: () => setFocusRequestCount((count) => count + 1),
      typeText(text) {
        setTypedText(text);
        applyText(text);
      },
      changeInput(changes) {
        applyText.flush();
        if (changes.text !== undefined) setTypedText(changes.text);
        setInput((current) => ({ ...current, ...changes }));
      },
    }),
    [input, getInput, focusRequestCount, applyText],
  );

  return (
    <ControllerContext value={controller}>
      <TextContext value={typedText}>{children}</TextContext>
    </ControllerContext>
  );
}
