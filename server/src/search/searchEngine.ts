import type { Part } from '@/core/schemas/parts';
import {
  MAX_QUERY_LENGTH,
  type SearchPage,
  type SearchQuery,
  type SearchResult,
} from '@/core/schemas/search';
import { normalizeText } from '@/core/text';
import compact from 'lodash/compact';
import map from 'lodash/map';

import type { Dependencies } from '../dependencies';
import { HttpError } from '../http/errors';
import { createPartLoader } from '../parts/partLoader';
import type { PartScope } from '../parts/partScope';
import { getAnalyser } from './analysis/analyser';
import { listHighlights } from './highlights';
import { decodeCursor, FIRST_PAGE, readHitPage } from './paging';
import { planListing, planSearch, suggestMode } from './query/planner';
import type { SearchPlan } from './query/searchPlan';
import { createCategoryCondition } from './storage/conditions';
import { createIndexReader } from './storage/indexReader';
import { createOfferConditionBuilder } from './storage/offerCondition';
import { createVocabulary } from './storage/vocabulary';

type SearchParts = (query: SearchQuery, scope: PartScope) => SearchPage;

/** Normalisation expands a ligature to as many as 18 letters, so the limit is checked again. */
function normalizeQueryText(q: string): string {
  const query = normalizeText(q);
  if (query.length > MAX_QUERY_LENGTH) {
    const message = `q: must be at most ${MAX_QUERY_LENGTH} characters, received ${query.length}`;
    throw new HttpError('invalid_input', message);
  }
  return query;
}

export function createSearchEngine({ catalogue, vehicleResolver }: Dependencies): SearchParts {
  const analyser = getAnalyser(vehicleResolver.makes);
  const index = createIndexReader(catalogue);
  const context = { analyser, index, vocabulary: createVocabulary(catalogue, analyser.lexicon) };
  const partLoader = createPartLoader(catalogue);
  const buildOfferCondition = createOfferConditionBuilder(catalogue);

  function getHighlights(part: Part, { highlightTokens }: SearchPlan): SearchResult['highlights'] {
    if (!highlightTokens) return undefined;
    return {
      nameAr: listHighlights(analyser, part.nameAr, highlightTokens),
      nameEn: listHighlights(analyser, part.nameEn, highlightTokens),
    };
  }

  function searchParts({ q, mode, category, cursor }: SearchQuery, scope: PartScope): SearchPage {
    const start = cursor ? decodeCursor(cursor) : FIRST_PAGE;
    const query = normalizeQueryText(q);
    const plan = query
      ? planSearch(context, query, mode, scope.vehicle)
      : planListing(category, scope.vehicle);
    if (!plan) return { items: [], stores: [], suggestedMode: suggestMode(context, query, mode) };

    const categoryConditions = category ? [createCategoryCondition(category)] : [];
    const offerCondition = buildOfferCondition(scope.filters, scope.origin);
    const conditions = compact([...categoryConditions, offerCondition]);
    const { hits, nextCursor } = readHitPage(index, plan.tiers, conditions, start);
    if (hits.length === 0 && offerCondition && !cursor) {
      const hiddenHits = readHitPage(index, plan.tiers, categoryConditions, start).hits;
      const { stores } = partLoader.loadPage(map(hiddenHits, 'partRowId'), scope);
      return { items: [], stores, isHiddenByFilters: hiddenHits.length > 0 };
    }

    const { parts, stores } = partLoader.loadPage(map(hits, 'partRowId'), scope);
    const items = parts.map((part, partIndex) => ({
      highlights: getHighlights(part, plan),
      matchedNumber: hits[partIndex]?.matchedNumber,
      ...part,
    }));
    const { correctedQuery, omittedWords } = plan;
    return { items, nextCursor, stores, correctedQuery, omittedWords };
  }

  // One read transaction, so that an import cannot commit between two statements of a search.
  return catalogue.$client.transaction(searchParts);
}
