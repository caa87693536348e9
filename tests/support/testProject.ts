import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { getOrigin, type PortName } from '../../dev/addresses';
import { readStackAddress } from '../../dev/stack/environment';
import { ROOT_DIRECTORY } from '../../dev/stack/paths';
import { assertIndexesDeclared } from './indexUsage';

// The emulators keep each project ID's data apart, and run triggers only for the stack's own ID.

export function createUniqueId(prefix: string): string {
  return `${prefix}-${randomBytes(6).toString('hex')}`;
}

export function readRules(): string {
  return readFileSync(path.join(ROOT_DIRECTORY, 'firestore.rules'), 'utf8');
}

async function requestEmulator(
  name: PortName,
  resource: string,
  init: RequestInit,
): Promise<string> {
  const url = `${getOrigin(readStackAddress(), name)}/emulator/v1/projects/${resource}`;
  const response = await fetch(url, { ...init, headers: { Authorization: 'Bearer owner' } });
  const responseText = await response.text();
  if (!response.ok) {
    throw new Error(`${init.method} ${url} returned status ${response.status}: ${responseText}`);
  }
  return responseText;
}

export async function loadRules(projectId: string): Promise<void> {
  await requestEmulator('firestore', `${projectId}:securityRules`, {
    method: 'PUT',
    body: JSON.stringify({ rules: { files: [{ content: readRules() }] } }),
  });
}

export async function clearDocuments(projectId: string): Promise<void> {
  const deleteDocuments = () =>
    requestEmulator('firestore', `${projectId}/databases/(default)/documents`, {
      method: 'DELETE',
    });
  // The emulator answers 500 when it notifies a listener whose client has just disconnected.
  await deleteDocuments().catch(deleteDocuments).catch(deleteDocuments);
}

export async function clearProject(projectId: string): Promise<void> {
  await Promise.all([
    clearDocuments(projectId),
    requestEmulator('auth', `${projectId}/accounts`, { method: 'DELETE' }),
  ]);
}

/** Throws when a query in the project so far has needed an index that is not declared. */
export async function checkIndexUsage(projectId: string): Promise<void> {
  const resource = `${projectId}:indexUsage?database=projects/${projectId}/databases/(default)`;
  assertIndexesDeclared(
    JSON.parse(await requestEmulator('firestore', resource, { method: 'GET' })),
  );
}
