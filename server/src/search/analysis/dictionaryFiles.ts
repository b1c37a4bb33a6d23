import { categorySchema, type Category } from '@/core/schemas/parts';
import { normalizeKey } from '@/core/text';
import once from 'lodash/once';
import { z } from 'zod';

import { readReferenceRows } from '../../referenceData';

const keySchema = z.string().transform(normalizeKey);
const conceptKindSchema = z.enum(['part', 'attribute', 'stopword']);

const conceptRowSchema = z.object({
  concept: z.string().min(1),
  kind: conceptKindSchema,
  category: categorySchema.or(z.literal('')),
  parents: z.string(),
  keywords: z.string(),
  opposite: keySchema,
});
const termRowSchema = z.object({ concept: z.string().min(1), term: z.string().min(1) });
const pluralRowSchema = z.object({ plural: keySchema, singular: keySchema });

export interface Concept {
  id: string;
  /** Only a `part` can be what a part is. A `stopword` is not searched for. */
  kind: z.infer<typeof conceptKindSchema>;
  category: Category;
  /** The more general concepts that this one is a kind of: an oil filter is a filter. */
  parentIds: string[];
  /** English words that find every part of this concept, whatever the part's name. */
  keywords: string;
  /** The position that this one excludes. */
  oppositeId: string | null;
}

export interface Term {
  text: string;
  concept: Concept;
}

export interface Dictionary {
  /** In file order, which puts the most common first. */
  terms: Term[];
  plurals: z.infer<typeof pluralRowSchema>[];
}

function toConcept(row: Partial<z.infer<typeof conceptRowSchema>> & { concept: string }): Concept {
  return {
    id: normalizeKey(row.concept),
    kind: row.kind ?? 'part',
    category: row.category || 'other',
    parentIds: row.parents ? row.parents.split(';').map(normalizeKey) : [],
    keywords: `${row.concept} ${row.keywords ?? ''}`,
    oppositeId: row.opposite || null,
  };
}

/** Reads the dictionary files. A concept that only part-terms.csv names is a part. */
export const readDictionary = once((): Dictionary => {
  const concepts = readReferenceRows('part-concepts.csv', conceptRowSchema).map(toConcept);
  const conceptsById = new Map(concepts.map((concept) => [concept.id, concept]));
  return {
    terms: readReferenceRows('part-terms.csv', termRowSchema).map((row) => ({
      text: row.term,
      concept: conceptsById.get(normalizeKey(row.concept)) ?? toConcept(row),
    })),
    plurals: readReferenceRows('part-plurals.csv', pluralRowSchema),
  };
});
