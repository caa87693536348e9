import { getOrigin } from '../../dev/addresses';
import { readStackAddress } from '../../dev/stack/environment';
import type { Backend } from './backend';

/** A query without a collection ID, which the SDK cannot express, returns every subcollection too. */
async function listAllDocuments(projectId: string): Promise<{ path: string; content: unknown }[]> {
  const root = `projects/${projectId}/databases/(default)/documents`;
  const response = await fetch(
    `${getOrigin(readStackAddress(), 'firestore')}/v1/${root}:runQuery`,
    {
      method: 'POST',
      headers: { Authorization: 'Bearer owner' },
      body: JSON.stringify({ structuredQuery: { from: [{ allDescendants: true }] } }),
    },
  );
  if (!response.ok) {
    throw new Error(`runQuery returned status ${response.status}`);
  }
  const results = (await response.json()) as { document?: { name: string; fields: unknown } }[];
  return results.flatMap(({ document }) =>
    document ? [{ path: document.name.slice(root.length + 1), content: document.fields }] : [],
  );
}

/** Returns the path of every document and Auth account whose ID or content has any of `values`. */
export async function findTraces(
  { projectId, auth }: Backend,
  values: string[],
): Promise<string[]> {
  const { users } = await auth.listUsers();
  const accounts = users.map(account => ({ path: `auth/${account.uid}`, content: account }));
  return [...(await listAllDocuments(projectId)), ...accounts]
    .filter(entry => {
      const text = JSON.stringify(entry);
      return values.some(value => text.includes(value));
    })
    .map(entry => entry.path);
}
