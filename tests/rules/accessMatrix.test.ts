import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { deleteDoc, doc, getDoc, getDocs, setDoc, updateDoc } from 'firebase/firestore';
import { ROOT_DIRECTORY } from '../../dev/stack/paths';
import { setUpRules } from '../support/rules';
import { readRules } from '../support/testProject';
import { ACCESS_MATRIX, PROFILES } from './accessMatrix';

const rules = setUpRules();

const COLLECTION_IN_SOURCE = /\b(?:collection|doc)\(\s*(?:firestore,\s*)?['`](\w+)/g;
const COLLECTION_IN_RULES = /(\w+)\/\{\w+\} \{/g;

const OPERATIONS = {
  get: reference => getDoc(reference),
  list: reference => getDocs(reference.parent),
  update: (reference, entry) => updateDoc(reference, entry.changes ?? { title: 'changed' }),
  delete: reference => deleteDoc(reference),
  create: (reference, entry) => setDoc(reference, entry.data ?? {}),
};

async function createClients() {
  const profileClients = await Promise.all(
    Object.entries(PROFILES).map(async ([name, { role, ...profile }]) => [
      name,
      await rules.signInAs(role, profile),
    ]),
  );
  return [
    ['signedOut', rules.getSignedOutClient()],
    ['withoutProfile', rules.signInWithoutProfile('new')],
    ...profileClients,
  ];
}

/** Leaves the entry's document absent for `create`, and present otherwise. */
async function resetDocument({ path: documentPath, data = {} }, operation) {
  if (data !== null) {
    await (operation === 'create'
      ? rules.deleteDocument(documentPath)
      : rules.seedDocument(documentPath, data));
  }
}

async function listAllowedCallers(clients, entry, operation) {
  const allowedCallers = [];
  await resetDocument(entry, operation);
  for (const [name, firestore] of clients) {
    try {
      await OPERATIONS[operation](doc(firestore, entry.path), entry);
      allowedCallers.push(name);
      await resetDocument(entry, operation);
    } catch (error) {
      expect(error.code).toBe('permission-denied');
    }
  }
  return allowedCallers.sort();
}

function listSourceCollections(directory) {
  return readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true })
    .filter(name => /(?<!\.test)\.ts$/.test(name))
    .map(name => readFileSync(path.join(ROOT_DIRECTORY, directory, name), 'utf8'))
    .flatMap(source => [...source.matchAll(COLLECTION_IN_SOURCE)].map(match => match[1]));
}

it('has an entry for every collection in the rules and the source', () => {
  const usedCollections = new Set([
    ...[...readRules().matchAll(COLLECTION_IN_RULES)].map(match => match[1]),
    ...listSourceCollections('functions/src'),
    ...listSourceCollections('src/services/firebase'),
  ]);
  const coveredCollections = new Set(ACCESS_MATRIX.map(entry => entry.path.split('/').at(-2)));
  expect(coveredCollections).toEqual(usedCollections);
});

it.each(ACCESS_MATRIX)('allows only the listed callers on $path', async entry => {
  const clients = await createClients();
  for (const [relatedPath, data] of Object.entries(entry.related ?? {})) {
    await rules.seedDocument(relatedPath, data);
  }

  const actualAccess = {};
  const expectedAccess = {};
  for (const operation of Object.keys(OPERATIONS)) {
    actualAccess[operation] = await listAllowedCallers(clients, entry, operation);
    expectedAccess[operation] = [...(entry[operation] ?? [])].sort();
  }

  expect(actualAccess).toEqual(expectedAccess);
});
