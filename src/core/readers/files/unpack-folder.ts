import { sumBy } from 'es-toolkit';

import { Refusal } from '@/core/aviation/refusal';
import { binaryFormatOf } from '@/core/readers/files/bytes';
import { checkSize, MAX_FOLDER_MEMBERS } from '@/core/readers/files/limits';
import { listZip, unpackEntry } from '@/core/readers/files/zip';

export type Member = { name: string; bytes: Uint8Array };

// Directories, and what a Mac adds when it zips
const NOT_A_FILE = /\/$|^__MACOSX\/|\.DS_Store$/;
// These are zips too, but each is one document.
const OFFICE_FILE = /\.(docx|xlsx|pptx)$/i;

// A flight folder is a zip inside a zip. The limits count every level together.
export function unpackFolder(folder: Uint8Array, isWanted: (name: string) => boolean = () => true): Member[] {
  let memberCount = 0;
  let unpackedBytes = 0;

  function unpack(zip: Uint8Array): Member[] {
    const entries = listZip(zip).filter(({ name }) => !NOT_A_FILE.test(name));
    memberCount += entries.length;
    if (memberCount > MAX_FOLDER_MEMBERS) {
      throw new Refusal(`The folder is over the limit of ${MAX_FOLDER_MEMBERS} files.`);
    }
    unpackedBytes += sumBy(entries, ({ sizeBytes, packed }) => Math.max(sizeBytes, packed.length));
    checkSize('unpacked', unpackedBytes);

    return entries
      .filter(({ name }) => isWanted(name))
      .flatMap((entry) => {
        const bytes = unpackEntry(entry);
        const isFolder = binaryFormatOf(bytes) === 'zip' && !OFFICE_FILE.test(entry.name);
        return isFolder ? unpack(bytes) : [{ name: entry.name, bytes }];
      });
  }

  return unpack(folder);
}
