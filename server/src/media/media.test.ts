import { readFile } from 'node:fs/promises';
import { upload } from '@rowan/dev/harness/content';
import { sampleAudio } from '@rowan/dev/harness/sample-audio';
import { expect, test } from 'vitest';
import { testServer } from '../../test/test-server';
import { serverPath } from '../paths';

const { world, db } = await testServer();
const editor = await world.as('editor');
const picture = await readFile(serverPath('starter-artwork', 'moon.webp'));
const recording = sampleAudio(60);
const size = recording.length;
const { body: uploaded } = await upload(editor, 'audio', recording);

async function download(headers = {}, method = 'GET') {
  const response = await fetch(world.url + uploaded.url, { method, headers });
  const bytes = Buffer.from(await response.arrayBuffer());
  return { status: response.status, headers: Object.fromEntries(response.headers), bytes };
}

async function countQueries(work) {
  let count = 0;
  const tally = () => count++;
  db.$client.on('acquire', tally);
  await work();
  db.$client.off('acquire', tally);
  return count;
}

test("a recording's length is read from its bytes", () => {
  expect(uploaded.seconds).toBe(60);
});

test('an MP3 is accepted and timed', async () => {
  // One silent frame at 128 kbit/s, which lasts 26 milliseconds.
  const frame = Buffer.concat([Buffer.from('fffb9064', 'hex')], 417);
  const { body } = await upload(editor, 'audio', Buffer.concat(Array(380).fill(frame)));
  expect(body).toEqual({ url: expect.stringMatching(/\.mp3$/), seconds: 10 });
});

test('a file comes back as it was uploaded', async () => {
  expect((await download()).bytes.equals(recording)).toBe(true);
});

test('HEAD gives the size, the type and a year of caching', async () => {
  expect((await download({}, 'HEAD')).headers).toMatchObject({
    'content-length': String(size),
    'content-type': 'audio/wav',
    'accept-ranges': 'bytes',
    'cache-control': 'public, max-age=31536000, immutable',
  });
});

test.each([
  ['0-1', 0, 1],
  ['262143-262144', 262143, 262144],
  ['300000-', 300000, size - 1],
  ['-100', size - 100, size - 1],
  ['-99999999', 0, size - 1],
  ['900000-99999999', 900000, size - 1],
])('the range %s gives exactly those bytes', async (range, start, end) => {
  const { status, headers, bytes } = await download({ range: `bytes=${range}` });
  expect([status, headers['content-range']]).toEqual([206, `bytes ${start}-${end}/${size}`]);
  expect(bytes.equals(recording.subarray(start, end + 1))).toBe(true);
});

test('a range past the end is refused, and the refusal is not cached', async () => {
  expect(await download({ range: `bytes=${size}-` })).toMatchObject({
    status: 416,
    headers: { 'content-range': `bytes */${size}`, 'cache-control': 'no-store' },
  });
});

test.each([
  { range: 'bytes=a-b' },
  { range: 'bytes=0-1,5-6' },
  { range: 'bytes=0-1', 'if-range': '"other"' },
])('%j gives the whole file', async (headers) => {
  const { status, bytes } = await download(headers);
  expect([status, bytes.length]).toEqual([200, size]);
});

test('a file that the caller already has is not sent again', async () => {
  const { headers } = await download({}, 'HEAD');
  expect((await download({ 'if-none-match': headers.etag })).status).toBe(304);
});

test('HEAD reads none of the file, and a short range reads one piece of it', async () => {
  expect(await countQueries(() => download({}, 'HEAD'))).toBe(1);
  expect(await countQueries(() => download({ range: 'bytes=600000-600100' }))).toBe(2);
});

test.each([`${'0'.repeat(32)}.png`, 'a%00b'])('there is no file called %s', async (name) => {
  expect((await world.send('GET', `/media/${name}`)).status).toBe(404);
});

test('the same file uploaded twice at once gets one address', async () => {
  const [first, second] = await Promise.all(
    [1, 2].map(() => upload(editor, 'audio', sampleAudio(20))),
  );
  expect(second).toMatchObject({ status: 201, body: first.body });
});

test.each([
  ['an SVG', 'image', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>')],
  ['a recording', 'image', recording],
  ['an empty file', 'image', Buffer.alloc(0)],
  ['a picture', 'audio', picture],
  ['a recording cut off in its header', 'audio', recording.subarray(0, 30)],
] as const)('%s is refused as %s', async (_what, kind, bytes) => {
  expect(await upload(editor, kind, bytes)).toMatchObject({
    status: 400,
    body: { fields: { file: expect.any(String) } },
  });
});

test('a picture over 2 MB is refused', async () => {
  expect(
    (await upload(editor, 'image', Buffer.concat([picture], 2 * 1024 * 1024 + 1))).status,
  ).toBe(413);
});

test('only an editor can upload', async () => {
  expect((await upload(await world.as('gp'), 'image', picture)).status).toBe(403);
});
