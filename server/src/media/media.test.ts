import { DAY_MS } from '@quadside/core/common';
import { mediaEndpoints, UNUSED_PHOTO_RETENTION_DAYS } from '@quadside/core/media';
import { randomUUID } from 'node:crypto';
import { crc32 } from 'node:zlib';
import sharp from 'sharp';
import { afterAll, describe, expect, it } from 'vitest';
import { createJpeg } from '../../../test/support/apiClient';
import { startTestServer } from '../../../test/support/testServer';
import { attachPhotos, detachPhotos, getUploadedPhotos } from './attachments';

const server = await startTestServer();
afterAll(server.stop);
const member = await server.createMember();

function downloadPhoto(
  client,
  photo,
  endpoint = photo.isPrivate ? mediaEndpoints.getPrivatePhoto : mediaEndpoints.getPublicPhoto,
) {
  return client.send(endpoint, { params: { id: photo.id, size: 'full' } });
}

/** Returns a small PNG whose header declares `edge` × `edge` pixels. */
async function createOversizedPng(edge) {
  const png = await sharp(await createJpeg())
    .png()
    .toBuffer();
  png.writeUInt32BE(edge, 16);
  png.writeUInt32BE(edge, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

describe('upload', () => {
  it('stores a 4032×3024 JPEG with orientation 6 and GPS as 1200×1600 without metadata', async () => {
    const input = await sharp(await createJpeg(4032, 3024))
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '44/1 13/1 31/1' } })
      .withMetadata({ orientation: 6 })
      .toBuffer();
    const photo = await member.uploadPhoto('public', input);
    const { width, height, exif, orientation } = await sharp(
      await (await fetch(photo.url)).arrayBuffer(),
    ).metadata();
    expect({ width, height, exif, orientation }).toEqual({ width: 1200, height: 1600 });
  });

  it('refuses a text file', async () => {
    await expect(member.uploadPhoto('public', Buffer.from('hello'))).rejects.toMatchObject({
      status: 400,
      code: 'unreadable_photo',
    });
  });

  it('refuses an unsupported format by name', async () => {
    const input = await sharp(await createJpeg())
      .avif()
      .toBuffer();
    await expect(member.uploadPhoto('public', input)).rejects.toThrow(
      "AVIF files aren't supported",
    );
  });

  it('refuses a 30,000×30,000 PNG', async () => {
    await expect(member.uploadPhoto('public', await createOversizedPng(30_000))).rejects.toThrow(
      '30000 × 30000',
    );
  });

  it('refuses a 100 MB upload', async () => {
    await expect(member.uploadPhoto('public', Buffer.alloc(100e6))).rejects.toMatchObject({
      status: 413,
      code: 'photo_too_large',
    });
  });

  it("refuses to attach another member's upload", async () => {
    const photo = await member.uploadPhoto();
    await expect(
      getUploadedPhotos(server.context, randomUUID(), [photo.id], 'public'),
    ).rejects.toMatchObject({ status: 400 });
  });
});

describe('private photos', async () => {
  const [viewer, stranger] = [await server.createMember(), await server.createMember()];
  const moderator = await server.createMember({ role: 'moderator' });
  const otherModerator = await server.createMember({
    role: 'moderator',
    campusId: (await server.createCampus()).id,
  });
  const [chatImage, evidence] = [
    await member.uploadPhoto('private'),
    await member.uploadPhoto('private'),
  ];
  await attachPhotos(server.context, randomUUID(), [chatImage], { viewerIds: [viewer.id] });
  await attachPhotos(server.context, randomUUID(), [evidence], { isVisibleToModerators: true });

  it.each([
    ['a chat image', 'its uploader', 200, chatImage, member],
    ['a chat image', 'a listed viewer', 200, chatImage, viewer],
    ['a chat image', 'another member', 404, chatImage, stranger],
    ['a chat image', 'a moderator', 404, chatImage, moderator],
    ['a chat image', 'a visitor', 401, chatImage, server.visitor],
    ['evidence', 'a moderator', 200, evidence, moderator],
    ['evidence', "another campus's moderator", 404, evidence, otherModerator],
  ])(
    'responds to a request for %s by %s with %i',
    async (_photoName, _clientName, expectedStatus, photo, client) => {
      expect((await downloadPhoto(client, photo)).status).toBe(expectedStatus);
    },
  );

  it('does not serve a private photo on the public route', async () => {
    expect((await downloadPhoto(member, chatImage, mediaEndpoints.getPublicPhoto)).status).toBe(
      404,
    );
  });
});

describe('cleanup', () => {
  async function sweepAfterRetention() {
    server.clock.advanceBy((UNUSED_PHOTO_RETENTION_DAYS + 1) * DAY_MS);
    await server.runSweeps();
  }

  it('deletes an upload that was never attached', async () => {
    const photo = await member.uploadPhoto();
    await sweepAfterRetention();
    expect((await downloadPhoto(member, photo)).status).toBe(404);
  });

  it('keeps an attached photo', async () => {
    const photo = await member.uploadPhoto();
    await attachPhotos(server.context, randomUUID(), [photo]);
    await sweepAfterRetention();
    expect((await downloadPhoto(member, photo)).status).toBe(200);
  });

  it('deletes a photo when its last attachment is removed', async () => {
    const [photo, recordId] = [await member.uploadPhoto(), randomUUID()];
    await attachPhotos(server.context, recordId, [photo]);
    await detachPhotos(server.context, [recordId]);
    await server.runSweeps();
    expect((await downloadPhoto(member, photo)).status).toBe(404);
  });
});
