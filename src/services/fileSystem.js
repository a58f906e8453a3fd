import RNFS from 'react-native-fs';

/** Deletes a file or a directory tree. RNFS.unlink alone rejects for a missing path. */
export async function deletePath(path) {
  if (await RNFS.exists(path)) {
    await RNFS.unlink(path);
  }
}

export function convertPathToUri(path) {
  return `file://${encodeURI(path)}`;
}
