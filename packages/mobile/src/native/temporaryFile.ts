/** A picker's copy of a file, in a directory that the system may empty. */
export interface TemporaryFile {
  uri: string;
  fileName: string;
  mimeType: string;
}
