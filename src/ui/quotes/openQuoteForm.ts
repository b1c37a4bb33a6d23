import { router } from 'expo-router';
import pickBy from 'lodash/pickBy';

/** `draftId` reopens a draft. The other fields prefill a new one. */
export type QuoteFormParams = { draftId?: string; description?: string; oeNumber?: string };

export function openQuoteForm(params: QuoteFormParams = {}): void {
  router.navigate({ pathname: '/quotes/new', params: pickBy(params) });
}
