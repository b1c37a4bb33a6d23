import type { Category } from '@/core/schemas/parts';
import chunk from 'lodash/chunk';

import type { Dependencies } from '../dependencies';
import { getAnalyser } from './analysis/analyser';
import { readDictionary } from './analysis/dictionaryFiles';
import { listHeadConcepts } from './analysis/headPhrase';
import { computeFingerprint } from './fingerprint';
import { createIndexWriter } from './storage/indexWriter';

const BATCH_PART_COUNT = 2000;
/** The index is merged into one segment after a change to more than this share of the parts. */
const MIN_MERGED_CHANGE_RATIO = 0.02;

interface SearchIndexer {
  /**
   * Call inside the transaction that inserted, changed or deleted parts or their Compatibility
   * rows. A row id that no longer exists leaves the index.
   */
  reindexParts(partRowIds: Iterable<number>): void;
  /** Returns the category of what the names say the part is, or 'other'. */
  inferCategory(names: { nameAr: string | null; nameEn: string | null }): Category;
  /**
   * Derives the index and each `compatibility.model_key` again when the analyser, the dictionary
   * or the list of makes changed. Otherwise it only reads.
   */
  rebuildIfOutdated(): void;
}

export function createSearchIndexer({ catalogue, vehicleResolver }: Dependencies): SearchIndexer {
  const client = catalogue.$client;
  const analyser = getAnalyser(vehicleResolver.makes);
  const writeBatch = createIndexWriter(catalogue, analyser);
  const fingerprintQuery = client.prepare('SELECT fingerprint FROM search_state').pluck();

  function reindexParts(partRowIds: Iterable<number>): void {
    // FTS5 writes a new segment each time a row id is lower than the previous one.
    const sortedRowIds = [...new Set(partRowIds)].sort((first, second) => first - second);
    for (const batch of chunk(sortedRowIds, BATCH_PART_COUNT)) writeBatch(batch);
    const partCount = Number(client.prepare('SELECT count(*) FROM parts').pluck().get());
    // A query seeks each of its tokens in every segment, and a large change leaves many segments.
    if (sortedRowIds.length > partCount * MIN_MERGED_CHANGE_RATIO) {
      client.exec("INSERT INTO search_tokens (search_tokens) VALUES ('optimize')");
    }
  }

  function rebuildIndex(fingerprint: string): void {
    client.function('get_model_key', vehicleResolver.getModelKey);
    // Two spellings can become one model, and their rows then merge.
    client.exec(`
      UPDATE OR REPLACE compatibility SET model_key = get_model_key(make, model)
      WHERE model_key <> get_model_key(make, model);
      INSERT INTO search_tokens (search_tokens) VALUES ('delete-all');
      DELETE FROM search_numbers;
      DELETE FROM search_words;
    `);
    reindexParts(client.prepare<[], number>('SELECT row_id FROM parts').pluck().all());
    client.prepare('REPLACE INTO search_state (id, fingerprint) VALUES (1, ?)').run(fingerprint);
  }

  return {
    reindexParts,
    inferCategory({ nameAr, nameEn }) {
      const concepts = listHeadConcepts([nameEn ?? '', nameAr ?? ''].map(analyser.listPhrases));
      return concepts.find((concept) => concept.category !== 'other')?.category ?? 'other';
    },
    rebuildIfOutdated() {
      const fingerprint = computeFingerprint(readDictionary(), vehicleResolver.makes);
      if (fingerprintQuery.get() === fingerprint) return;
      client.transaction(rebuildIndex).immediate(fingerprint);
    },
  };
}
