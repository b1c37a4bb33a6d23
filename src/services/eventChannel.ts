interface EventChannel<Event> {
  emit(event: Event): void;
  /** Returns the unsubscriber. */
  subscribe(listener: (event: Event) => void): () => void;
}

export function createEventChannel<Event = void>(): EventChannel<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    emit(event) {
      for (const listener of [...listeners]) listener(event);
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
