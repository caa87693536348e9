// An in-memory react-native-blob-util. Where Android and iOS differ, it takes the stricter one.

export const files = new Map();
const directories = new Set();

export function resetFileSystem() {
  files.clear();
  directories.clear();
}

const getParent = path => path.slice(0, path.lastIndexOf('/'));
const pathExists = path => files.has(path) || directories.has(path);

function assertCondition(condition, message) {
  if (!condition) throw new Error(message);
}

const fs = {
  dirs: { DocumentDir: '/documents', CacheDir: '/cache' },
  exists: async path => pathExists(path),
  isDir: async path => directories.has(path),
  stat: async path => ({ size: files.get(path).length }),
  writeFile: async (path, text) => void files.set(path, Buffer.from(text)),
  readFile: async path => [...Int8Array.from(files.get(path))],

  async mkdir(path) {
    assertCondition(!pathExists(path), `EEXIST: ${path}`);
    for (let directory = path; directory; directory = getParent(directory)) {
      directories.add(directory);
    }
  },

  async mv(source, destination) {
    assertCondition(directories.has(getParent(destination)), `no directory for ${destination}`);
    assertCondition(!pathExists(destination), `EEXIST: ${destination}`);
    files.set(destination, files.get(source));
    files.delete(source);
  },

  async unlink(path) {
    assertCondition(pathExists(path), `ENOENT: ${path}`);
    for (const entry of [...files.keys(), ...directories]) {
      if (entry === path || entry.startsWith(`${path}/`)) {
        files.delete(entry);
        directories.delete(entry);
      }
    }
  },

  async lstat(directory) {
    return [...files.keys(), ...directories]
      .filter(path => getParent(path) === directory)
      .map(path => ({
        path,
        type: files.has(path) ? 'file' : 'directory',
        size: String(files.get(path)?.length ?? 4096),
      }));
  },
};

export default { fs, config: jest.fn(), ios: { excludeFromBackupKey: jest.fn() } };
