import type { Database } from '../../db/database';
import { createPartRepository, type PartRow } from '../../parts/repository';
import type { Analyser } from '../analysis/analyser';
import { listNumberEntries } from '../analysis/numberKeys';
import { analysePart } from '../analysis/partTokens';

/** Returns a function that replaces the index rows of `partRowIds`, given in ascending order. */
export function createIndexWriter(
  catalogue: Database,
  analyser: Analyser,
): (partRowIds: number[]) => void {
  const client = catalogue.$client;
  const repository = createPartRepository(catalogue);
  const tokenDeletion = client.prepare('DELETE FROM search_tokens WHERE rowid = ?');
  const tokenInsertion = client.prepare('INSERT INTO search_tokens (rowid, tokens) VALUES (?, ?)');
  const wordInsertion = client.prepare('INSERT OR IGNORE INTO search_words VALUES (?, ?)');
  const numberDeletion = client.prepare('DELETE FROM search_numbers WHERE part_row_id = ?');
  const numberInsertion = client.prepare(
    'INSERT OR IGNORE INTO search_numbers (key, part_row_id, kind, value) VALUES (?, ?, ?, ?)',
  );

  function insertTokens(parts: PartRow[]): void {
    const rulesByPart = repository.groupRules(parts.map((part) => part.rowId));
    const spellings = new Map<string, string>();
    for (const part of parts) {
      const { tokens, words } = analysePart(analyser, part, rulesByPart[part.rowId] ?? []);
      tokenInsertion.run(part.rowId, [...tokens].join(' '));
      for (const word of words) spellings.set(word.forms.normalized, word.text);
    }
    // A word outlives its last part. That is harmless: search checks each suggestion for matches.
    for (const [normalized, spelling] of spellings) wordInsertion.run(normalized, spelling);
  }

  function insertNumbers(part: PartRow): void {
    for (const { key, kind, value } of listNumberEntries(part)) {
      numberInsertion.run(key, part.rowId, kind, value);
    }
  }

  return (partRowIds) => {
    for (const partRowId of partRowIds) {
      tokenDeletion.run(partRowId);
      numberDeletion.run(partRowId);
    }
    const parts = repository.listParts(partRowIds);
    insertTokens(parts);
    parts.forEach(insertNumbers);
  };
}
