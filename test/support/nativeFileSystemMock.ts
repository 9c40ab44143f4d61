/** react-native-fs in memory, with iOS's rules: no copy or move onto an existing file or into a missing directory. */
export const files = new Map<string, Buffer>();
const directories = new Set<string>();

function readFile(path: string): Buffer {
  const bytes = files.get(path);
  if (!bytes) {
    throw new Error(`ENOENT: ${path}`);
  }
  return bytes;
}

export function createFile(path: string, bytes: Buffer): void {
  if (files.has(path)) {
    throw new Error(`EEXIST: ${path}`);
  }
  if (!directories.has(path.slice(0, path.lastIndexOf('/')))) {
    throw new Error(`ENOENT: the parent directory of ${path}`);
  }
  files.set(path, bytes);
}

function listDescendants(path: string): string[] {
  return [...files.keys()].filter(candidate =>
    candidate.startsWith(`${path}/`),
  );
}

function hasPath(path: string): boolean {
  return files.has(path) || listDescendants(path).length > 0;
}

function readDirectory(path: string): object[] {
  const names = listDescendants(path).map(
    descendant => descendant.slice(path.length + 1).split('/')[0],
  );
  return [...new Set(names)].map(name => ({
    name,
    size: files.get(`${path}/${name}`)?.length ?? 0,
    mtime: new Date(1000),
    isDirectory: () => !files.has(`${path}/${name}`),
  }));
}

beforeEach(() => {
  files.clear();
  directories.clear();
});

export default {
  DocumentDirectoryPath: '/app/Documents',
  CachesDirectoryPath: '/app/Caches',
  exists: async (path: string) => hasPath(path),
  mkdir: async (path: string) => directories.add(path),
  stat: async (path: string) => ({ size: readFile(path).length }),
  readDir: async (path: string) => readDirectory(path),
  readFile: async (path: string, encoding: BufferEncoding) =>
    readFile(path).toString(encoding),
  writeFile: async (path: string, text: string) =>
    createFile(path, Buffer.from(text)),
  copyFile: async (source: string, path: string) =>
    createFile(path, readFile(source)),
  async moveFile(source: string, path: string) {
    createFile(path, readFile(source));
    files.delete(source);
  },
  async unlink(path: string) {
    if (!hasPath(path)) {
      throw new Error(`ENOENT: ${path}`);
    }
    [path, ...listDescendants(path)].forEach(removedPath =>
      files.delete(removedPath),
    );
  },
  downloadFile: jest.fn(),
  stopDownload: jest.fn(),
};
