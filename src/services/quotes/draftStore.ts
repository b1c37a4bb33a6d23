import isEqual from 'lodash/isEqual';
import { z } from 'zod';

import { contactInputSchema, parseContactInput } from '@/core/contactInput';
import { timestampSchema } from '@/core/schemas/common';
import type { Quote } from '@/core/schemas/quotes';

import type { DeviceStore } from '../storage/deviceStore';
import { readValue, writeValue, type StoredValue } from '../storage/storedValue';

/** What a draft keeps after a log out. `id` is also the Idempotency-Key of its request. */
const contentSchema = z.object({
  id: z.string(),
  description: z.string(),
  oeNumber: z.string(),
  photoFileNames: z.array(z.string()),
  radiusKm: z.int(),
});
type DraftContent = z.infer<typeof contentSchema>;

const failureSchema = z.object({
  step: z.enum(['upload', 'request']),
  code: z.string(),
  retryAt: timestampSchema.optional(),
});
export type DraftFailure = z.infer<typeof failureSchema>;

/** What a draft loses when its session ends. */
const sessionFieldsSchema = z.object({
  vehicleId: z.string().nullable(),
  /** Null follows Settings. */
  contact: contactInputSchema.nullable(),
  /** The media key of each uploaded photo, by file name. */
  photoKeys: z.record(z.string(), z.string()),
  /** When it is set, the draft's status is "failed". */
  failure: failureSchema.nullable(),
});
type SessionFields = z.infer<typeof sessionFieldsSchema>;

export type QuoteDraft = DraftContent & SessionFields;

export const EMPTY_SESSION_FIELDS: SessionFields = {
  vehicleId: null,
  contact: null,
  photoKeys: {},
  failure: null,
};

export const DRAFT_CONTENTS: StoredValue<DraftContent[]> = {
  key: 'device.quoteDrafts',
  schema: z.array(contentSchema),
  defaultValue: [],
};

export const DRAFT_SESSION_FIELDS: StoredValue<Record<string, SessionFields>> = {
  key: 'session.quoteDrafts',
  schema: z.record(z.string(), sessionFieldsSchema),
  defaultValue: {},
};

export function hasContent({ description, oeNumber, photoFileNames }: QuoteDraft): boolean {
  return description.trim() !== '' || oeNumber.trim() !== '' || photoFileNames.length > 0;
}

function hasSameContact(draft: QuoteDraft, quote: Quote): boolean {
  if (!draft.contact) return true;
  const { contact } = parseContactInput(draft.contact);
  return contact?.contactName === quote.contactName && contact.contactPhone === quote.contactPhone;
}

/** Returns false when `draft` was edited after it created `quote`, whose response was lost. */
export function matchesQuote(draft: QuoteDraft, quote: Quote): boolean {
  const photoKeys = draft.photoFileNames.map((fileName) => draft.photoKeys[fileName]);
  return (
    draft.description.trim() === quote.description &&
    draft.oeNumber.trim() === (quote.oeNumber ?? '') &&
    draft.radiusKm === quote.radiusKm &&
    draft.vehicleId === quote.vehicleId &&
    isEqual(photoKeys, quote.photoKeys) &&
    hasSameContact(draft, quote)
  );
}

export function joinDrafts(
  contents: DraftContent[],
  sessionFields: Record<string, SessionFields>,
): QuoteDraft[] {
  return contents.map((content) => ({
    ...content,
    ...(sessionFields[content.id] ?? EMPTY_SESSION_FIELDS),
  }));
}

function readDrafts(store: DeviceStore): QuoteDraft[] {
  return joinDrafts(readValue(store, DRAFT_CONTENTS), readValue(store, DRAFT_SESSION_FIELDS));
}

async function writeDrafts(store: DeviceStore, drafts: QuoteDraft[]): Promise<void> {
  const contents = drafts.map((draft) => contentSchema.parse(draft));
  const sessionFields = drafts.map(
    (draft) => [draft.id, sessionFieldsSchema.parse(draft)] as const,
  );
  await Promise.all([
    writeValue(store, DRAFT_CONTENTS, contents),
    writeValue(store, DRAFT_SESSION_FIELDS, Object.fromEntries(sessionFields)),
  ]);
}

export function findDraft(store: DeviceStore, draftId: string): QuoteDraft | undefined {
  return readDrafts(store).find((draft) => draft.id === draftId);
}

/** Stores `draft` as the first one, and drops the other drafts that were left empty. */
export function saveDraft(store: DeviceStore, draft: QuoteDraft): Promise<void> {
  const otherDrafts = readDrafts(store).filter((other) => other.id !== draft.id);
  return writeDrafts(store, [draft, ...otherDrafts.filter(hasContent)]);
}

/** Does nothing when the draft is gone, so that a late result cannot bring deleted data back. */
export async function updateDraft(
  store: DeviceStore,
  draftId: string,
  changes: Partial<QuoteDraft>,
): Promise<void> {
  if (!findDraft(store, draftId)) return;
  const drafts = readDrafts(store).map((draft) =>
    draft.id === draftId ? { ...draft, ...changes } : draft,
  );
  await writeDrafts(store, drafts);
}

export function removeDraft(store: DeviceStore, draftId: string): Promise<void> {
  const otherDrafts = readDrafts(store).filter((draft) => draft.id !== draftId);
  return writeDrafts(store, otherDrafts);
}
