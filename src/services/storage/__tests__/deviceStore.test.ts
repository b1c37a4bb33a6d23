import { createMemoryStorage } from '../../../../test/support/memoryStorage';
import { openDeviceStore } from '../deviceStore';

async function openStoreWithUnreadableRow() {
  const storage = createMemoryStorage(
    new Map(Object.entries({ 'device.bad': '1', 'device.good': '2' })),
  );
  jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('Row too big to fit'));
  return openDeviceStore(storage);
}

it('reads the other rows when one is unreadable', async () => {
  const store = await openStoreWithUnreadableRow();

  expect(store.getText('device.good')).toBe('2');
});

it('lists an unreadable row, so that a deletion removes it', async () => {
  const store = await openStoreWithUnreadableRow();

  expect(store.listKeys('device.')).toContain('device.bad');
});
