import type { CollectionReference } from 'firebase-admin/firestore';
import type { Backend } from './backend';

/** Maps each document's path to its JSON. It also descends below documents that no longer exist. */
async function dumpCollections(collections: CollectionReference[]): Promise<[string, string][]> {
  const dumps = await Promise.all(
    collections.map(async collection => {
      const { docs } = await collection.get();
      const subcollections: CollectionReference[] = [];
      for (const reference of await collection.listDocuments()) {
        subcollections.push(...(await reference.listCollections()));
      }
      return [
        ...docs.map((snapshot): [string, string] => [
          snapshot.ref.path,
          JSON.stringify(snapshot.data()),
        ]),
        ...(await dumpCollections(subcollections)),
      ];
    }),
  );
  return dumps.flat();
}

/** Returns the path of every document and Auth account whose ID or content has any of `values`. */
export async function findTraces(
  { firestore, auth }: Backend,
  values: string[],
): Promise<string[]> {
  const documents = await dumpCollections(await firestore.listCollections());
  const accounts = (await auth.listUsers()).users.map(account => [
    `auth/${account.uid}`,
    JSON.stringify(account),
  ]);
  return [...documents, ...accounts]
    .filter(entry => values.some(value => entry.join().includes(value)))
    .map(([path]) => path!);
}
