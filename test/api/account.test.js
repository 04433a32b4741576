import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { MAX_UPLOAD_BYTES } from '../../common/limits.js';
import { createClient, signIn } from '../support/factories.js';
import { fileForm, ok, refused } from '../support/http.js';
import { useWorld } from '../support/world.js';

const world = useWorld();

const plain = (width, height, background) =>
  sharp({ create: { width, height, channels: 3, background } });

test('the role is chosen once, and nobody chooses moderator', async () => {
  const person = await signIn(world);
  assert.ok((await refused(400, person.patch('/me', { role: 'moderator' }))).fields.role);
  await ok(person.patch('/me', { role: 'client' }));
  await ok(person.patch('/me', { role: 'client' }));
  await refused(409, person.patch('/me', { role: 'lawyer' }));
});

test('a change keeps the fields that it does not name, and ignores those it may not', async () => {
  const client = await createClient(world, { lat: 42.6, lng: -73.7 });
  const me = await ok(
    client.patch('/me', { displayName: '  Zoë \u0000 O’Neil ', email: 'other@example.com' }),
  );
  assert.deepEqual(
    [me.displayName, me.city, me.lat, me.email],
    ['Zoë O’Neil', 'Albany', 42.6, client.email],
  );
  assert.equal((await ok(client.patch('/me', { lat: null, lng: null }))).lat, null);
});

test('each bad field is named', async () => {
  const client = await createClient(world);
  const { fields } = await refused(
    400,
    client.patch('/me', { displayName: ' ', city: 'x'.repeat(81), timeZone: 'Mars/Olympus' }),
  );
  assert.deepEqual(Object.keys(fields), ['displayName', 'city', 'timeZone']);
  assert.ok((await refused(400, client.patch('/me', { lat: 10 }))).fields.lng);
  assert.ok((await refused(400, client.patch('/me', { lat: 91, lng: 0 }))).fields.lat);
});

test('a body that is not a JSON object, or is too large, is refused clearly', async () => {
  const client = await createClient(world);
  await refused(400, client.patch('/me', [1]));
  await refused(400, client.patch('/me', 'text'));
  await refused(413, client.patch('/me', { city: 'x'.repeat(1_100_000) }));
  await refused(404, client.get('/nowhere'));
});

test('a photo is turned upright and loses its location', async () => {
  const client = await createClient(world);
  // Red on the left, tagged to be turned clockwise: upright, red is on top.
  const sideways = await plain(200, 200, 'blue')
    .composite([{ input: await plain(100, 200, 'red').png().toBuffer(), left: 0, top: 0 }])
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const { photoUrl } = await ok(client.put('/me/photo', fileForm(sideways, 'portrait.bin')));

  const stored = sharp(await (await fetch(world.url + photoUrl)).arrayBuffer());
  assert.equal((await stored.metadata()).exif, undefined);
  const [red, , blue] = await stored
    .extract({ left: 390, top: 10, width: 1, height: 1 })
    .raw()
    .toBuffer();
  assert.ok(red > 200 && blue < 50);

  assert.equal((await ok(client.delete('/me/photo'))).photoUrl, null);
  assert.equal((await fetch(world.url + photoUrl)).status, 404);
});

test('a photo is judged by its content and size', async () => {
  const client = await createClient(world);
  const upload = (bytes) => client.put('/me/photo', fileForm(bytes, 'photo.jpg'));
  const png = await plain(50, 50, 'red').png().toBuffer();
  assert.match((await refused(415, upload('%PDF-1.7\n'))).message, /PDF/);
  await refused(415, upload('<svg xmlns="http://www.w3.org/2000/svg"/>'));
  await refused(422, upload(png.subarray(0, 70)));
  await ok(upload(Buffer.concat([png], MAX_UPLOAD_BYTES)));
  await refused(413, upload(Buffer.concat([png], MAX_UPLOAD_BYTES + 1)));
  await refused(400, client.put('/me/photo', {}));
});
