import type { Tier } from '../storage/indexReader';

/** What a query is understood to ask for. It does not depend on the filters or on the page. */
export interface SearchPlan {
  /** Disjoint, in rank order. */
  tiers: Tier[];
  /** The tokens whose words are highlighted in the names. */
  highlightTokens?: Set<string>;
  correctedQuery?: string;
  omittedWords?: string[];
}
