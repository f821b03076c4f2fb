import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { pickPlanFile } from '@/services/plan-picker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const BYTES = Uint8Array.of(80, 75, 3, 4);

// As on both systems, the picker greys out a file of another type, and hands over a copy in the cache.
function pickCopy(typeOfFile = 'application/octet-stream') {
  const copy = new File(Paths.cache, 'copy.eff');
  copy.write(BYTES);
  getDocumentAsync.mockImplementation(async ({ type }) => {
    const canBePicked = [type]
      .flat()
      .some((wanted) => new RegExp(wanted.replaceAll('*', '.+')).test(typeOfFile));
    return { assets: canBePicked ? [{ uri: copy.uri, name: 'CK101.eff', size: null }] : null };
  });
  return copy;
}

test.each(['application/octet-stream', 'application/zip', 'text/xml'])(
  'a file that the system calls %s can be picked',
  async (typeOfFile) => {
    pickCopy(typeOfFile);

    expect(await pickPlanFile()).toMatchObject({ name: 'CK101.eff' });
  },
);

test('cancelling picks nothing', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickPlanFile()).toBeNull();
});

test('the size is known even when the file’s provider gives none', async () => {
  pickCopy();

  expect(await pickPlanFile()).toMatchObject({ name: 'CK101.eff', sizeBytes: 4 });
});

test('reading gives the bytes and leaves no copy of the plan behind', async () => {
  const copy = pickCopy();
  const picked = await pickPlanFile();

  expect(await picked.read()).toEqual(BYTES);
  expect(copy.exists).toBe(false);
});
