import { File } from 'expo-file-system';

/** A missing file is not an error, as it is for `File.delete`. */
export function deleteFile(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}
