import { randomUUID } from 'node:crypto';
import { idSchema, maxPhotoBytes } from '@cargo-ride/contract';
import { and, eq } from 'drizzle-orm';
import { Hono } from 'hono';
import sharp from 'sharp';
import type { Db } from '../../core/db/database';
import { photos } from '../../core/db/schema';
import { RefusalError } from '../../core/refusal';

const longestSidePx = 512;
const maxMegapixels = 64;
const formats = ['jpeg', 'png', 'webp'];

function refusePhoto(): never {
  throw new RefusalError(
    'invalid_photo',
    `A photo must be a whole JPEG, PNG or WebP image of at most ${maxPhotoBytes / 2 ** 20} MB and ${maxMegapixels} megapixels.`,
  );
}

/** A small, upright JPEG with none of the original's metadata. */
export async function encodePhoto(original: Uint8Array): Promise<Buffer> {
  if (original.length === 0 || original.length > maxPhotoBytes) refusePhoto();
  const image = sharp(original, {
    autoOrient: true,
    limitInputPixels: maxMegapixels * 1e6,
    // Some phones' cameras write JPEGs that decode well, but with warnings.
    failOn: 'error',
  });
  const { format } = await image.metadata().catch(refusePhoto);
  if (!formats.includes(format)) refusePhoto();
  return image
    .resize(longestSidePx, longestSidePx, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer()
    .catch(refusePhoto);
}

/** Replaces the owner's photo of that kind, and returns the new one's path. */
export async function savePhoto(
  db: Db,
  ownerId: string,
  kind: typeof photos.$inferSelect.kind,
  jpeg: Buffer,
): Promise<string> {
  const id = randomUUID();
  await db
    .insert(photos)
    .values({ id, ownerId, kind, jpeg })
    .onConflictDoUpdate({
      target: [photos.ownerId, photos.kind],
      set: { id, jpeg },
    });
  return `/photos/${id}`;
}

export const removeProfilePhoto = (db: Db, ownerId: string): Promise<unknown> =>
  db
    .delete(photos)
    .where(and(eq(photos.ownerId, ownerId), eq(photos.kind, 'profile')));

/** Image views send no session, so the random id is what guards a photo. */
export const photoFiles = (db: Db): Hono =>
  new Hono().get('/photos/:id', async context => {
    const { data: id } = idSchema.safeParse(context.req.param('id'));
    const photo =
      id && (await db.query.photos.findFirst({ where: eq(photos.id, id) }));
    if (!photo) return context.notFound();
    return context.body(new Uint8Array(photo.jpeg), 200, {
      'Content-Type': 'image/jpeg',
      'Cache-Control': 'private, max-age=86400, immutable',
    });
  });
