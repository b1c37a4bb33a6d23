import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';

import { addPersonalData, listValuesOnDisk } from './support';
import { openDatabase } from '../../src/db/database';
import { createMediaRepository } from '../../src/media/repository';
import { createSessionEraser } from '../../src/sessions/eraser';
import {
  buildQuote,
  buildUploadForm,
  createImage,
  createQuoteFixture,
  listMediaFiles,
} from '../quotes/support';
import { createGuestClient } from '../support/testServer';
import { buildVehicle } from '../support/vehicles';

const LATE_TEXT = 'Saved too late';

describe('a deletion that races', () => {
  let server, buyer, najd;
  beforeEach(async () => {
    ({ server, buyer, najd } = await createQuoteFixture());
  });

  /** Sends the headers of `content`, deletes the session, then sends its body. */
  async function sendAroundDeletion(method, path, content) {
    const bytes = new Uint8Array(await content.arrayBuffer());
    const body = new ReadableStream(
      {
        async pull(controller) {
          await buyer.delete('/sessions/me');
          controller.enqueue(bytes);
          controller.close();
        },
      },
      // The stream is pulled only when the route, already authenticated, reads it.
      { highWaterMark: 0 },
    );
    const headers = {
      Authorization: `Bearer ${buyer.token}`,
      'Content-Type': content.headers.get('Content-Type'),
      'Content-Length': bytes.length,
    };
    return server.app.request(path, { method, headers, body, duplex: 'half' });
  }

  for (const [method, path, body] of [
    ['PATCH', '/sessions/me', { contactName: LATE_TEXT }],
    ['POST', '/vehicles', buildVehicle({ nickname: LATE_TEXT })],
    ['POST', '/quotes', buildQuote({ description: LATE_TEXT })],
  ]) {
    it(`makes ${method} ${path} answer 401 and save nothing`, async () => {
      const { status } = await sendAroundDeletion(method, path, Response.json(body));

      assert.deepEqual([status, listValuesOnDisk(server, [LATE_TEXT])], [401, []]);
    });
  }

  it('makes an upload in transfer answer 401 and save nothing', async () => {
    const form = buildUploadForm(await createImage().toBuffer());

    const { status } = await sendAroundDeletion('POST', '/media', new Response(form));

    assert.deepEqual([status, listMediaFiles(server)], [401, []]);
  });

  it('makes an upload that is being encoded fail as unauthorized and save nothing', async () => {
    const { saveUpload } = createMediaRepository(server.dependencies);
    const { eraseSession } = createSessionEraser(server.dependencies);
    const bytes = await createImage().toBuffer();

    const [upload] = await Promise.allSettled([
      saveUpload(buyer.sessionId, bytes),
      eraseSession(buyer.sessionId),
    ]);

    assert.deepEqual([upload.reason.code, listMediaFiles(server)], ['unauthorized', []]);
  });

  it('waits for a reader that holds the write-ahead log', async (context) => {
    const personalValues = await addPersonalData({ buyer, najd });
    const { guests, config } = server.dependencies;
    const reader = openDatabase(config.dataDirectory, 'guests').$client;
    reader.exec('BEGIN; SELECT * FROM sessions');
    const runPragma = guests.$client.pragma.bind(guests.$client);
    // The reader finishes only after it has blocked the first checkpoint.
    context.mock.method(guests.$client, 'pragma', (source, options) => {
      const result = runPragma(source, options);
      if (source.startsWith('wal_checkpoint') && reader.inTransaction) reader.exec('COMMIT');
      return result;
    });

    await buyer.delete('/sessions/me');

    assert.deepEqual(listValuesOnDisk(server, personalValues), []);
  });

  it('answers a repeated request only once the data is gone', async () => {
    const personalValues = await addPersonalData({ buyer, najd });
    const firstDeletion = buyer.delete('/sessions/me');
    await buyer.get('/sessions/me');

    const { status } = await buyer.delete('/sessions/me');

    assert.deepEqual([status, listValuesOnDisk(server, personalValues)], [401, []]);
    await firstDeletion;
  });

  it('repeats a failed compaction before it answers a repeated request', async (context) => {
    const personalValues = await addPersonalData({ buyer, najd });
    const { mock } = context.mock.method(server.dependencies.guests.$client, 'exec');
    mock.mockImplementationOnce(() => assert.fail('Injected VACUUM failure'));
    await buyer.delete('/sessions/me');

    const { status } = await buyer.delete('/sessions/me');

    assert.deepEqual([status, listValuesOnDisk(server, personalValues)], [401, []]);
  });

  it('erases both of two sessions that are deleted together', async () => {
    const clients = [buyer, await createGuestClient(server)];
    const sessionIds = clients.map((client) => client.sessionId);

    await Promise.all(clients.map((client) => client.delete('/sessions/me')));

    assert.deepEqual(listValuesOnDisk(server, sessionIds), []);
  });
});
