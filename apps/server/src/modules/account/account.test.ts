import { endpoints, maxPhotoBytes } from '@cargo-ride/contract';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { useTestServer, type TestUser } from '../../testing/test-server';
import { registerDevice } from '../auth/sessions';

const server = useTestServer();

describe('the profile', () => {
  test('a change touches only the fields it names', async () => {
    const user = await server.signIn();
    const change = (body: object) =>
      user.call(endpoints.changeProfile, { body });
    await change({ name: '  Žydrūnė 🚚 ', company: 'Muutto Oy' });
    expect(await change({ language: 'fi' })).toMatchObject({
      name: 'Žydrūnė 🚚',
      company: 'Muutto Oy',
      language: 'fi',
    });
    expect(await change({ company: ' ' })).toMatchObject({ company: null });
  });

  test('no call sets a role or a phone', async () => {
    const user = await server.signIn();
    const body = { roles: ['driver'], phone: '+358401112222' };
    const response = await user.send(endpoints.changeProfile, { body });
    expect(await response.json()).toMatchObject({
      roles: ['customer'],
      phone: user.phone,
    });
  });

  test.each([' ', '\u200b', '\u2060 \u3164', 'A\nB', 'A\u001b[2J', 'A\u202eB'])(
    'the name %j is refused, by its field',
    async name => {
      const user = await server.signIn();
      await expect(
        user.call(endpoints.changeProfile, { body: { name } }),
      ).rejects.toThrow(/^name: /);
    },
  );
});

test('a device whose sign-in has just ended is refused', async () => {
  const caller = {
    userId: (await server.signIn()).id,
    sessionId: crypto.randomUUID(),
  };
  await expect(
    registerDevice(server.db, caller, { pushToken: 'late', platform: 'ios' }),
  ).rejects.toMatchObject({ reason: 'unauthenticated' });
});

describe('photos', () => {
  const picture = (width = 1600, height = 1200) =>
    sharp({ create: { width, height, channels: 3, background: 'teal' } });
  const upload = (user: TestUser, image: Buffer) =>
    user.call(endpoints.setPhoto, {
      body: { base64: image.toString('base64') },
    });
  const paddedTo = async (bytes: number) =>
    Buffer.concat([await picture().jpeg().toBuffer()], bytes);

  test('one is stored small, upright and without EXIF', async () => {
    const sideways = await picture()
      .withExif({ IFD3: { GPSLatitude: '60/1 10/1 0/1' } })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();
    const { photoUrl } = await upload(await server.signIn(), sideways);
    const response = await fetch(server.url + photoUrl);
    const stored = await sharp(await response.arrayBuffer()).metadata();
    expect(stored).toMatchObject({ format: 'jpeg', width: 384, height: 512 });
    expect(stored.exif).toBeUndefined();
  });

  test('a new one, up to the size limit, replaces the old', async () => {
    const user = await server.signIn();
    const first = await upload(user, await picture().png().toBuffer());
    const second = await upload(user, await paddedTo(maxPhotoBytes));
    expect((await fetch(server.url + first.photoUrl)).status).toBe(404);
    expect((await fetch(server.url + second.photoUrl)).status).toBe(200);
  });

  test('one can be removed, but not by a profile that is sent back whole', async () => {
    const user = await server.signIn();
    const profile = await upload(user, await picture().png().toBuffer());
    const change = (body: object) =>
      user.call(endpoints.changeProfile, { body });
    expect(await change({ ...profile, photoUrl: '/photos/other' })).toEqual(
      profile,
    );
    expect((await change({ photoUrl: null })).photoUrl).toBeNull();
    expect((await fetch(server.url + profile.photoUrl)).status).toBe(404);
  });

  test('one is saved together with a name, or not at all', async () => {
    const user = await server.signIn();
    const base64 = (await picture().png().toBuffer()).toString('base64');
    await user.send(endpoints.setPhoto, { body: { base64, name: '' } });
    expect((await user.call(endpoints.getProfile)).photoUrl).toBeNull();
    expect(
      await user.call(endpoints.setPhoto, { body: { base64, name: 'Ona' } }),
    ).toMatchObject({ name: 'Ona', photoUrl: expect.any(String) });
  });

  test.each(
    Object.entries({
      nothing: async () => Buffer.alloc(0),
      text: async () => Buffer.from('not a photo'),
      SVG: async () => Buffer.from('<svg width="9" height="9"></svg>'),
      'half a JPEG': () => paddedTo(3000),
      'a byte too many': () => paddedTo(maxPhotoBytes + 1),
      'too many pixels': () => picture(8100, 8000).png().toBuffer(),
    }),
  )('%s is refused, and the old photo stays', async (_, makeImage) => {
    const user = await server.signIn();
    const before = await upload(user, await picture(9, 9).webp().toBuffer());
    await expect(upload(user, await makeImage())).rejects.toMatchObject({
      reason: 'invalid_photo',
    });
    expect(await user.call(endpoints.getProfile)).toEqual(before);
  });
});
