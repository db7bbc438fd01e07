import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

const FILE_SCHEME = 'file://';

/**
 * Not a cache directory, which the system may empty while the user is offline.
 * AppDelegate.swift excludes it from backups, and shared_file_paths.xml names it.
 */
export function getRootDirectory(): string {
  const { dirs } = BlobUtil.fs;
  return Platform.OS === 'ios'
    ? `${dirs.LibraryDir}/Application Support/documents`
    : `${dirs.DocumentDir}/documents`;
}

export function toAbsolutePath(path: string): string {
  if (path.split('/').includes('..'))
    throw new Error('path must not contain a ".." segment.');
  return `${getRootDirectory()}/${path}`;
}

export function toFileUri(path: string): string {
  const segments = toAbsolutePath(path).split('/');
  return FILE_SCHEME + segments.map(encodeURIComponent).join('/');
}

/** Returns the absolute path of a file:// URI. */
export function parseFileUri(uri: string): string {
  return decodeURIComponent(uri.slice(FILE_SCHEME.length));
}

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}
