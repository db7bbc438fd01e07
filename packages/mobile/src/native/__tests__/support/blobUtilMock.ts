// An in-memory react-native-blob-util that rejects wherever either platform does.

export const contentByPath = new Map<string, Buffer>();
const directories = new Set<string>();

const isInside = (path: string, parent: string) =>
  `${path}/`.startsWith(`${parent}/`);
const hasPath = (parent: string) =>
  [...contentByPath.keys(), ...directories].some(path =>
    isInside(path, parent)
  );

export function resetFileSystem(): void {
  contentByPath.clear();
  directories.clear();
}

export const fs = {
  dirs: { LibraryDir: '/Library', DocumentDir: '/data/files' },
  exists: async (path: string) => hasPath(path),
  stat: async (path: string) => ({ size: contentByPath.get(path)?.length }),
  async writeFile(path: string, data: string, encoding: BufferEncoding) {
    contentByPath.set(path, Buffer.from(data, encoding));
  },
  async mkdir(path: string) {
    if (hasPath(path)) throw new Error('EEXIST');
    directories.add(path);
  },
  async unlink(parent: string) {
    if (!hasPath(parent)) throw new Error('ENOENT');
    for (const entries of [contentByPath, directories]) {
      for (const path of entries.keys())
        if (isInside(path, parent)) entries.delete(path);
    }
  },
  async mv(source: string, destination: string) {
    const content = contentByPath.get(source);
    if (!content || !hasPath(destination.replace(/\/[^/]+$/, '')))
      throw new Error('ENOENT');
    if (hasPath(destination)) throw new Error('EEXIST');
    contentByPath.set(destination, content).delete(source);
  },
};

export default { fs };
