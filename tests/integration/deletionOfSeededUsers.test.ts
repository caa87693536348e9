import { formatLeaderboardName, MINUTE_MS, type Attempt, type Material } from '@lamplight/domain';
import express from 'express';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { LOOPBACK_HOST } from '../../dev/addresses';
import { getFakeUrl } from '../../dev/fakes/getFakeUrl';
import { createMediaControls } from '../../dev/fakes/media/controls';
import { toStoredUrl } from '../../dev/fakes/media/urls';
import { createFakesRouter } from '../../dev/fakes/server';
import { seedDatabase } from '../../dev/seed';
import { readStackAddress } from '../../dev/stack/environment';
import { TEST_LOGINS, type TestLogin } from '../../dev/testLogins';
import { sweeps } from '../../functions/src/areas';
import { listDocuments } from '../../functions/src/common/documents';
import { createIsolatedBackend } from '../support/backend';
import { listInvoices } from '../support/fees';
import { deliverPendingEvents } from '../support/messaging';
import { findTraces } from '../support/userTraces';

// The seed's media paths are those of the stack's own seed, so this file serves its own fakes.
jest.mock('../../dev/fakes/getFakeUrl');
// The seed's duration grows with the number of classmates, none of whom is deleted here.
jest.mock('../../dev/seed/studentNames.json', () =>
  jest.requireActual<string[]>('../../dev/seed/studentNames.json').slice(0, 12),
);
jest.setTimeout(5 * MINUTE_MS);

const { asha, sunita, meera, kavita } = TEST_LOGINS;
const dataDirectory = mkdtempSync(path.join(tmpdir(), 'lamplight-deletion-'));
const fakesController = new AbortController();
let server, backend, media;
let initialRanks, initialInvoices, initialMaterialUrls;

function listIdentifiers({ id, name, email, phone }: TestLogin) {
  return [id, name, formatLeaderboardName(name), email, ...(phone ? [phone.slice(-10)] : [])];
}

async function findUserTraces(user) {
  const files = await media.listFiles(`users/${user.id}/`);
  return [
    ...(await findTraces(backend, listIdentifiers(user))),
    ...files.map(file => `media/${file.path}`),
  ];
}

async function listClassmateRanks() {
  const attempts = await listDocuments<Attempt>(backend.firestore.collection('attempts'));
  return attempts
    .filter(({ studentId, rank }) => studentId !== asha.id && rank !== null)
    .map(({ id, rank, percentile, attemptCount }) => ({ id, rank, percentile, attemptCount }));
}

async function listMaterialUrls() {
  const materials = await listDocuments<Material>(backend.firestore.collection('materials'));
  return materials.flatMap(({ url }) => url ?? []);
}

async function runBackgroundWork() {
  for (const name of Object.keys(sweeps)) {
    await backend.runSweep(name);
  }
  await deliverPendingEvents(backend);
}

beforeAll(async () => {
  const app = express();
  server = app.listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  const origin = `http://${LOOPBACK_HOST}:${server.address().port}`;
  jest.mocked(getFakeUrl).mockImplementation((_address, name) => `${origin}/${name}`);

  backend = createIsolatedBackend({ getCurrentTime: Date.now });
  app.use(
    createFakesRouter({
      dataDirectory,
      address: readStackAddress(),
      dependencies: backend,
      stopSignal: fakesController.signal,
    }),
  );
  media = createMediaControls({ baseUrl: `${origin}/media` });
  await seedDatabase(backend);
  initialRanks = await listClassmateRanks();
  initialInvoices = await listInvoices(backend);
  initialMaterialUrls = await listMaterialUrls();
});

afterAll(async () => {
  fakesController.abort();
  server.close();
  await backend.close();
  rmSync(dataDirectory, { recursive: true });
});

// Each deletion is scanned before the next, which could otherwise remove what it left behind.
describe.each([
  [
    'student',
    asha,
    ['auth', 'attempts', 'attendance', 'chatThreads', 'doubts', 'invoices', 'media', 'submissions'],
  ],
  ['parent', sunita, ['auth', 'chatThreads', 'messages', 'parentLinks', 'notifications']],
  [
    'teacher',
    meera,
    ['auth', 'batches', 'sessions', 'tests', 'announcements', 'materials', 'media'],
  ],
])('the seeded %s', (_role, user, expectedLocations) => {
  it('is found by the scan before deletion', async () => {
    const locations = (await findUserTraces(user)).map(trace => trace.split('/')[0]);
    expect(locations).toEqual(expect.arrayContaining(expectedLocations));
  });

  it('is not found after deletion and a run of every sweep', async () => {
    await backend.invokeAs(user, 'requestDeletion', {});
    await backend.invokeAs(kavita, 'completeDeletion', { userId: user.id });
    await runBackgroundWork();
    expect(await findUserTraces(user)).toEqual([]);
  });
});

it("keeps the other students' ranks", async () => {
  expect(initialRanks.length).toBeGreaterThan(0);
  const rankedIds = new Set(initialRanks.map(({ id }) => id));
  expect((await listClassmateRanks()).filter(({ id }) => rankedIds.has(id))).toEqual(initialRanks);
});

it('keeps every invoice', async () => {
  const summarize = invoices =>
    invoices
      .map(({ issueId, amountPaise, status }) => [issueId, amountPaise, status].join())
      .sort();
  expect(summarize(await listInvoices(backend))).toEqual(summarize(initialInvoices));
});

it('keeps the file of every material', async () => {
  const storedUrls = (await media.listFiles('institute/'))
    .concat(await media.listFiles('users/'))
    .map(file => toStoredUrl(file.path));
  const materialUrls = await listMaterialUrls();
  expect(materialUrls).toHaveLength(initialMaterialUrls.length);
  expect(storedUrls).toEqual(expect.arrayContaining(materialUrls));
});
