import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { parseArgs } from 'node:util';
import { grantAdminByContact } from '../functions/src/admin/grantAdminByContact';

const USAGE = 'Usage: npm run create-admin -- --project <project ID> <phone or email>';

async function runCommand(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { project: { type: 'string' } },
    allowPositionals: true,
  });
  if (!values.project || positionals.length === 0) {
    throw new Error(USAGE);
  }
  const app = initializeApp({ projectId: values.project });
  const name = await grantAdminByContact(
    { firestore: getFirestore(app), auth: getAuth(app) },
    positionals.join(' '),
  );
  console.log(`${name} is now an admin of ${values.project}.`);
}

runCommand().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
