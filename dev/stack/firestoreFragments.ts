import { existsSync, readdirSync, readFileSync, watch, writeFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from './paths';

const RULES_DIRECTORY = path.join(ROOT_DIRECTORY, 'firestore/rules');
const INDEXES_DIRECTORY = path.join(ROOT_DIRECTORY, 'firestore/indexes');
const WATCH_DEBOUNCE_MS = 300;

function readFragments(directory: string, extension: string): string[] {
  return readdirSync(directory)
    .filter(name => name.endsWith(extension))
    .sort((first, second) => Number(/^common/.test(second)) - Number(/^common/.test(first)))
    .map(name => readFileSync(path.join(directory, name), 'utf8'));
}

function writeIfChanged(name: string, text: string): void {
  const file = path.join(ROOT_DIRECTORY, name);
  if (!existsSync(file) || readFileSync(file, 'utf8') !== text) {
    writeFileSync(file, text);
  }
}

export function concatenateFragments(): void {
  writeIfChanged(
    'firestore.rules',
    "rules_version = '2';\n\nservice cloud.firestore {\n  match /databases/{database}/documents {\n" +
      `${readFragments(RULES_DIRECTORY, '.rules').join('\n')}  }\n}\n`,
  );
  const fragments = readFragments(INDEXES_DIRECTORY, '.json').map(text => JSON.parse(text));
  const indexes = fragments.flatMap(fragment => fragment.indexes ?? []);
  const fieldOverrides = fragments.flatMap(fragment => fragment.fieldOverrides ?? []);
  writeIfChanged('firestore.indexes.json', JSON.stringify({ indexes, fieldOverrides }, null, 2));
}

export function watchFragments(): void {
  concatenateFragments();
  const timer = setTimeout(() => {
    try {
      concatenateFragments();
    } catch (error) {
      console.error(error);
    }
  }, WATCH_DEBOUNCE_MS);
  for (const directory of [RULES_DIRECTORY, INDEXES_DIRECTORY]) {
    watch(directory, () => timer.refresh());
  }
}
