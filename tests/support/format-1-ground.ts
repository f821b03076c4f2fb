import { folderStore } from '../../dev/functions/folder-store';
import stored from '../fixtures/format-1/ground.json';
import { emulators, resetGround } from './ground';
import { storeDocument } from './ground-direct';
import { at } from './trip-entries';

// Firestore and the stored files as format 1 wrote them
export async function loadFormat1Ground() {
  await resetGround(at('15:00'));
  const files = folderStore(() => emulators().folder);
  await Promise.all([
    ...Object.entries(stored.documents).map(([path, data]) => storeDocument(path, data)),
    ...Object.entries(stored.files).map(([path, text]) => files.save(path, Buffer.from(text, 'latin1'))),
  ]);
}
