import { createMemoryStorage } from '../../../../test/support/memoryStorage';
import { openDeviceStore } from '../../storage/deviceStore';
import {
  EMPTY_SESSION_FIELDS,
  findDraft,
  matchesQuote,
  removeDraft,
  saveDraft,
  updateDraft,
} from '../draftStore';

const DRAFT = {
  id: 'draft-1',
  description: 'Left headlight ',
  oeNumber: '',
  photoFileNames: ['a.jpg'],
  radiusKm: 25,
  vehicleId: 'vehicle-1',
  contact: { contactName: 'Noor', contactPhone: '0501234567', contactEmail: '', country: 'SA' },
  photoKeys: { 'a.jpg': 'key-a' },
  failure: { step: 'request', code: 'unreachable' },
};

async function storeDraft(draft = DRAFT) {
  const storage = createMemoryStorage(new Map());
  const store = await openDeviceStore(storage);
  await saveDraft(store, draft);
  return { storage, store };
}

describe('a stored draft', () => {
  it('is read again after a restart', async () => {
    const { storage } = await storeDraft();

    const store = await openDeviceStore(storage);

    expect(findDraft(store, DRAFT.id)).toEqual(DRAFT);
  });

  it('keeps only its content when the session ends', async () => {
    const { store } = await storeDraft();

    await store.removeKeys(store.listKeys('session.'));

    expect(findDraft(store, DRAFT.id)).toEqual({ ...DRAFT, ...EMPTY_SESSION_FIELDS });
  });

  it('stays when another draft is saved', async () => {
    const { store } = await storeDraft();

    await saveDraft(store, { ...DRAFT, id: 'draft-2' });

    expect(findDraft(store, DRAFT.id)).toEqual(DRAFT);
  });

  it('is dropped, if it is empty, when another draft is saved', async () => {
    const { store } = await storeDraft({ ...DRAFT, description: ' ', photoFileNames: [] });

    await saveDraft(store, { ...DRAFT, id: 'draft-2' });

    expect(findDraft(store, DRAFT.id)).toBeUndefined();
  });

  it('is not restored by an update after its removal', async () => {
    const { store } = await storeDraft();
    await removeDraft(store, DRAFT.id);

    await updateDraft(store, DRAFT.id, DRAFT);

    expect(findDraft(store, DRAFT.id)).toBeUndefined();
  });
});

describe('matchesQuote', () => {
  const QUOTE = {
    description: 'Left headlight',
    oeNumber: null,
    photoKeys: ['key-a'],
    radiusKm: 25,
    vehicleId: 'vehicle-1',
    contactName: 'Noor',
    contactPhone: '+966501234567',
  };

  it.each([{}, { failure: null }, { contact: null }])('is true after the change %j', (changes) => {
    expect(matchesQuote({ ...DRAFT, ...changes }, QUOTE)).toBe(true);
  });

  it.each([
    { description: 'Right headlight' },
    { oeNumber: '81150-06D71' },
    { radiusKm: 50 },
    { vehicleId: null },
    { photoFileNames: [] },
    { photoFileNames: ['a.jpg', 'b.jpg'] },
    { contact: { ...DRAFT.contact, contactPhone: '' } },
    { contact: { ...DRAFT.contact, contactPhone: '05' } },
  ])('is false after the change %j', (changes) => {
    expect(matchesQuote({ ...DRAFT, ...changes }, QUOTE)).toBe(false);
  });
});
