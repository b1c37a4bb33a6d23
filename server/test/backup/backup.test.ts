import assert from 'node:assert/strict';
import fs from 'node:fs';
import { join } from 'node:path';
import { describe, it } from 'node:test';

import { createBackup } from '../../src/backup/createBackup';
import { restoreData } from '../../src/backup/restoreData';
import { parts } from '../../src/db/catalogueSchema';
import { getDatabasePath, runOnDatabaseFile } from '../../src/db/database';
import { closeDependencies } from '../../src/dependencies';
import { runAdmin } from '../cli/support';
import { createImportFixture } from '../imports/support';
import { uploadPhoto } from '../quotes/support';
import {
  createClient,
  createGuestClient,
  createTemporaryDirectory,
  createTestServer,
} from '../support/testServer';

/** Returns a running server with three parts and a guest who has one photo. */
async function createBackupFixture() {
  const server = await createImportFixture('parts');
  const guest = await createGuestClient(server);
  return {
    server,
    guest,
    photoKey: await uploadPhoto(guest),
    dataDirectory: server.dependencies.config.dataDirectory,
    backupDirectory: createTemporaryDirectory(),
  };
}

/** Returns a stopped server with a backup, and a guest who was created after the backup. */
async function createRestoreFixture() {
  const { server, dataDirectory, backupDirectory } = await createBackupFixture();
  createBackup(dataDirectory, backupDirectory);
  const laterGuest = await createGuestClient(server);
  closeDependencies(server.dependencies);
  return { server, laterGuest, dataDirectory, backupDirectory };
}

function openServer(dataDirectory) {
  return createTestServer({ environment: { DATA_DIRECTORY: dataDirectory } });
}

function restoreToNewServer(backupDirectory) {
  const dataDirectory = join(createTemporaryDirectory(), 'restored');
  restoreData(backupDirectory, dataDirectory);
  return openServer(dataDirectory);
}

async function hasSession({ app }, { token }) {
  return (await createClient(app, token).get('/sessions/me')).status === 200;
}

function removePhotoFiles(directory) {
  for (const name of fs.readdirSync(join(directory, 'media'))) {
    fs.rmSync(join(directory, 'media', name));
  }
}

describe('backup', () => {
  it('copies the photos of a running server', async () => {
    const { server, guest, photoKey, backupDirectory } = await createBackupFixture();
    const expectedPhoto = (await guest.get(`/media/${photoKey}`)).body;

    await runAdmin(server, ['backup', backupDirectory]);

    const restoredGuest = createClient(restoreToNewServer(backupDirectory).app, guest.token);
    assert.deepEqual((await restoredGuest.get(`/media/${photoKey}`)).body, expectedPhoto);
  });

  it('leaves out an import that is not committed', async () => {
    const { server, dataDirectory, backupDirectory } = await createBackupFixture();
    server.dependencies.catalogue.$client.exec('BEGIN IMMEDIATE; DELETE FROM parts');

    createBackup(dataDirectory, backupDirectory);

    const { catalogue } = restoreToNewServer(backupDirectory).dependencies;
    assert.equal(catalogue.select().from(parts).all().length, 3);
  });

  it('leaves out a session that is deleted while its photo is copied', async ({ mock }) => {
    const { server, guest, dataDirectory, backupDirectory } = await createBackupFixture();
    function deleteSessionDuringRead() {
      server.dependencies.guests.$client.exec('DELETE FROM sessions');
      removePhotoFiles(dataDirectory);
      return Buffer.alloc(1);
    }
    mock.method(fs, 'readFileSync', deleteSessionDuringRead, { times: 1 });

    createBackup(dataDirectory, backupDirectory);

    assert.equal(await hasSession(restoreToNewServer(backupDirectory), guest), false);
  });

  it('counts a photo whose files are missing', async () => {
    const { dataDirectory, backupDirectory } = await createBackupFixture();
    removePhotoFiles(dataDirectory);

    const summary = createBackup(dataDirectory, backupDirectory);

    assert.deepEqual(summary, { photoCount: 0, missingPhotoCount: 1 });
  });

  it('refuses a directory that is not empty', async () => {
    const { dataDirectory, backupDirectory } = await createRestoreFixture();

    assert.throws(() => createBackup(dataDirectory, backupDirectory), /must be empty or new/);
  });

  it('refuses a data directory without databases', () => {
    const directory = createTemporaryDirectory();

    assert.throws(() => createBackup(directory, join(directory, 'backup')), /DATA_DIRECTORY/);
  });
});

describe('restore', () => {
  it('refuses to overwrite data unasked', async () => {
    const { dataDirectory, backupDirectory } = await createRestoreFixture();

    assert.throws(() => restoreData(backupDirectory, dataDirectory), /Pass --overwrite/);
  });

  it('replaces the data with --overwrite', async () => {
    const { server, laterGuest, dataDirectory, backupDirectory } = await createRestoreFixture();

    await runAdmin(server, ['restore', backupDirectory, '--overwrite']);

    assert.equal(await hasSession(openServer(dataDirectory), laterGuest), false);
  });

  it('replaces a damaged database', async () => {
    const { dataDirectory, backupDirectory } = await createRestoreFixture();
    fs.writeFileSync(getDatabasePath(dataDirectory, 'guests'), 'damaged');

    restoreData(backupDirectory, dataDirectory, { overwrite: true });

    assert.equal((await createClient(openServer(dataDirectory).app).post('/sessions')).status, 201);
  });

  it('refuses the data directory of a running server', async () => {
    const { dataDirectory, backupDirectory } = await createRestoreFixture();
    const runningServer = openServer(dataDirectory);

    const { stderr } = await runAdmin(runningServer, ['restore', backupDirectory, '--overwrite']);

    assert.match(stderr, /is in use. Stop the server/);
    closeDependencies(runningServer.dependencies);
  });

  for (const [defect, damageBackup, expectedMessage] of [
    ['no manifest', (directory) => fs.rmSync(join(directory, 'backup.json')), /not a complete/],
    ['a missing photo', removePhotoFiles, /must hold 2 photo files, found 0/],
    [
      'a truncated database',
      (directory) => fs.truncateSync(getDatabasePath(directory, 'guests'), 8192),
      /guests database is damaged/,
    ],
    [
      'an empty database file',
      (directory) => fs.truncateSync(getDatabasePath(directory, 'guests'), 0),
      /guests database is damaged/,
    ],
    [
      'the schema of a newer release',
      (directory) =>
        runOnDatabaseFile(directory, 'guests', (client) =>
          client.exec('UPDATE __drizzle_migrations SET created_at = created_at + 1'),
        ),
      /newer release/,
    ],
  ]) {
    it(`keeps the data when the backup has ${defect}`, async () => {
      const { laterGuest, dataDirectory, backupDirectory } = await createRestoreFixture();
      damageBackup(backupDirectory);

      assert.throws(
        () => restoreData(backupDirectory, dataDirectory, { overwrite: true }),
        expectedMessage,
      );

      assert.equal(await hasSession(openServer(dataDirectory), laterGuest), true);
    });
  }
});
