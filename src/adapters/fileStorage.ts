import { Directory, File, FileMode, Paths } from 'expo-file-system';

/**
 * Files of the app, by relative path, because iOS moves the app's directory between updates.
 * The system may delete paths under `cache/` while the app is not running; all others are durable.
 * Every write creates the parent directories.
 */
export interface FileStorageAdapter {
  /** Returns a URI that an image view or the share sheet can open. */
  getUri(path: string): Promise<string>;
  /** Returns the size in bytes, or null if the file does not exist. */
  getSize(path: string): Promise<number | null>;
  getMd5(path: string): Promise<string>;
  /** Returns fewer than `length` bytes at the end of the file. */
  readBytes(path: string, offset: number, length: number): Promise<Uint8Array>;
  /** A string is written as UTF-8. */
  write(path: string, content: Uint8Array | string): Promise<void>;
  append(path: string, content: Uint8Array): Promise<void>;
  /** Copies a file from outside the storage, such as a picked document. Call it once for a `sourceUri`. */
  copyFromUri(sourceUri: string, path: string): Promise<void>;
  /** Replaces any file at `destinationPath`. */
  move(sourcePath: string, destinationPath: string): Promise<void>;
  /** Returns the names of the direct children, or none if the directory does not exist. */
  listDirectory(path: string): Promise<string[]>;
  /** Does nothing if the file does not exist. */
  deleteFile(path: string): Promise<void>;
  /** Deletes recursively. Does nothing if the directory does not exist. */
  deleteDirectory(path: string): Promise<void>;
}

function getRootDirectory(path: string): Directory {
  return path.split('/')[0] === 'cache' ? Paths.cache : Paths.document;
}

export function getNativeFile(path: string): File {
  return new File(getRootDirectory(path), path);
}

function prepareDestination(path: string): File {
  const file = getNativeFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export const nativeFileStorage: FileStorageAdapter = {
  getUri: async (path) => getNativeFile(path).uri,
  async getSize(path) {
    const file = getNativeFile(path);
    return file.exists ? file.size : null;
  },
  async getMd5(path) {
    const { md5 } = getNativeFile(path);
    if (md5 === null) throw new Error(`cannot compute the MD5 of unreadable file ${path}`);
    return md5;
  },
  async readBytes(path, offset, length) {
    const handle = getNativeFile(path).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  },
  async write(path, content) {
    const file = prepareDestination(path);
    file.create({ overwrite: true });
    file.write(content);
  },
  async append(path, content) {
    const file = prepareDestination(path);
    if (!file.exists) file.create();
    file.write(content, { append: true });
  },
  async copyFromUri(sourceUri, path) {
    const source = new File(sourceUri);
    try {
      await source.copy(prepareDestination(path), { overwrite: true });
    } finally {
      // Pickers and the printer hand over a temporary copy, which would otherwise outlive a sign-out.
      if (source.uri.startsWith(Paths.cache.uri) && source.exists) source.delete();
    }
  },
  move: async (sourcePath, destinationPath) =>
    getNativeFile(sourcePath).move(prepareDestination(destinationPath), { overwrite: true }),
  async listDirectory(path) {
    const directory = new Directory(getRootDirectory(path), path);
    return directory.exists ? directory.list().map((child) => child.name) : [];
  },
  async deleteFile(path) {
    const file = getNativeFile(path);
    if (file.exists) file.delete();
  },
  async deleteDirectory(path) {
    const directory = new Directory(getRootDirectory(path), path);
    if (directory.exists) directory.delete();
  },
};
