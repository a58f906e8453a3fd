import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import Share from 'react-native-share';
import { convertPathToUri, deletePath } from './fileSystem';

// The cache directory is the only private one that the library's Android FileProvider exposes.
const SHARE_DIRECTORY = `${RNFS.CachesDirectoryPath}/share`;
// On Android, Share.open resolves when a receiving app is chosen, before that app reads the file.
const RETENTION_MS_BY_PLATFORM = { android: 5 * 60_000, ios: 0 };

async function deleteSharedFiles() {
  try {
    await deletePath(SHARE_DIRECTORY);
  } catch {
    // The deletion is repeated at the next launch.
  }
}

export function createSharing() {
  let pendingDeletion = deleteSharedFiles();
  let deletionTimeoutId;

  async function shareTextFile({ fileName, contents, mimeType }) {
    clearTimeout(deletionTimeoutId);
    await pendingDeletion;
    const path = `${SHARE_DIRECTORY}/${fileName}`;
    try {
      await RNFS.mkdir(SHARE_DIRECTORY);
      await RNFS.writeFile(path, contents, 'utf8');
      await Share.open({
        url: convertPathToUri(path),
        type: mimeType,
        failOnCancel: false,
      });
    } finally {
      deletionTimeoutId = setTimeout(() => {
        pendingDeletion = deleteSharedFiles();
      }, RETENTION_MS_BY_PLATFORM[Platform.OS]);
    }
  }

  return { shareTextFile };
}
