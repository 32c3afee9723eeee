import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

const DIRECTORY_NAME = 'map-tiles';

/** Returns the file:// URI of the bundled tiles, without a trailing slash. */
export async function prepareTileDirectory(version: string): Promise<string> {
  const directory =
    Platform.OS === 'ios'
      ? new Directory(Paths.bundle, DIRECTORY_NAME)
      : await extractAndroidTiles(version);
  return directory.uri.replace(/\/$/, '');
}

/** react-native-maps cannot read the APK's assets, so each `version` is copied out once. */
async function extractAndroidTiles(version: string): Promise<Directory> {
  const outputDirectory = new Directory(Paths.cache, `${DIRECTORY_NAME}-${version}`);
  if (outputDirectory.exists) return outputDirectory;

  // The rename prevents an interrupted copy from being treated as complete.
  const stagingDirectory = new Directory(Paths.cache, `${DIRECTORY_NAME}-staging`);
  if (stagingDirectory.exists) stagingDirectory.delete();
  await new Directory(`asset:///${DIRECTORY_NAME}`).copy(stagingDirectory);
  stagingDirectory.rename(outputDirectory.name);
  return outputDirectory;
}
