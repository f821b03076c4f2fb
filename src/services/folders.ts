import { Directory, Paths } from 'expo-file-system';

// Not in the cache, which the system may empty while the pilot is in the air.
export function chartsFolder(): Directory {
  return new Directory(Paths.document, 'charts');
}

// Holds the last file that was shared. The receiving app may read it after the share sheet has closed.
export function sharedFolder(): Directory {
  return new Directory(Paths.cache, 'shared');
}

// Both systems throw when asked to delete a folder that is not there.
export function removeFolder(folder: Directory): void {
  if (folder.exists) folder.delete();
}
