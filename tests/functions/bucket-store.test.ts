import { buffer } from 'node:stream/consumers';

import { CRC32C } from '@google-cloud/storage';
import { deleteApp, getApp, initializeApp } from 'firebase-admin/app';

import { bucketStore } from '../../functions/src/backend/bucket-store';
import { ONE_PIXEL_PNG } from '../support/ground';
import { standIn } from '../support/stand-in-server';

// As much of Cloud Storage's JSON API as the Admin SDK uses here
function bucketOf(objects: Map<string, Buffer>) {
  return async (request, response) => {
    const url = new URL(request.url, 'http://bucket');
    const name = url.searchParams.get('name') ?? decodeURIComponent(url.pathname.split('/o/')[1]);
    if (request.method === 'POST') {
      const boundary = request.headers['content-type'].split('boundary=')[1];
      const content = (await buffer(request)).toString('latin1').split(`\r\n--${boundary}`)[1];
      objects.set(name, Buffer.from(content.slice(content.indexOf('\r\n\r\n') + 4), 'latin1'));
    }
    const bytes = objects.get(name);
    response.writeHead(bytes ? 200 : 404, { 'Content-Type': 'application/json' });
    if (!bytes) return response.end('{"error":{"code":404,"message":"No such object"}}');
    const checksum = new CRC32C();
    checksum.update(bytes);
    response.end(
      url.searchParams.get('alt') === 'media' ? bytes : JSON.stringify({ name, crc32c: checksum.toString() }),
    );
  };
}

beforeEach(async () => {
  process.env.STORAGE_EMULATOR_HOST = await standIn(bucketOf(new Map()));
  initializeApp({ projectId: 'demo-chocks', storageBucket: 'demo-chocks.firebasestorage.app' });
});

afterEach(() => deleteApp(getApp()));

test('a file comes back from the bucket byte for byte', async () => {
  await bucketStore.save('charts/CK101/a1.png', Buffer.from(ONE_PIXEL_PNG));
  expect(await bucketStore.read('charts/CK101/a1.png')).toEqual(Buffer.from(ONE_PIXEL_PNG));
});

test('the bucket tells a file that it has from one that it lacks', async () => {
  await bucketStore.save('plans/one.xml', Buffer.from('<FlightPlan/>'));
  expect([await bucketStore.has('plans/one.xml'), await bucketStore.has('plans/two.xml')]).toEqual([
    true,
    false,
  ]);
});

test('reading a file that is not there fails', async () => {
  await expect(bucketStore.read('plans/two.xml')).rejects.toMatchObject({ code: 404 });
});
