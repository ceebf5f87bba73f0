import {
  maxSavedPlaces,
  metresBetween,
  type AddressBook,
  type NewSavedPlace,
  type Place,
  type PlacedStop,
  type SavedPlace,
} from '@cargo-ride/contract';
import { and, desc, eq, inArray, ne, type SQL } from 'drizzle-orm';
import type { Db } from '../../core/db/database';
import { recentPlaces, savedPlaces } from '../../core/db/schema';
import { RefusalError } from '../../core/refusal';
import { lockUser } from '../account/users';

const maxRecentPlaces = 20;
// Two pins, each nudged from one door in opposite directions.
const sameDoorM = 100;

interface OwnedId {
  userId: string;
  id: string;
}

type PlaceTable = typeof savedPlaces | typeof recentPlaces;

const isOwned = (table: PlaceTable, { userId, id }: OwnedId): SQL | undefined =>
  and(eq(table.id, id), eq(table.userId, userId));

function refuseIfNone(changedRows: unknown[]): void {
  if (changedRows.length === 0) {
    throw new RefusalError('not_found', 'There is no such place.');
  }
}

const listRecentRows = (db: Db, userId: string) =>
  db
    .select()
    .from(recentPlaces)
    .where(eq(recentPlaces.userId, userId))
    .orderBy(desc(recentPlaces.position));

export async function readAddressBook(
  db: Db,
  userId: string,
): Promise<AddressBook> {
  const [saved, recent] = await Promise.all([
    db
      .select()
      .from(savedPlaces)
      .where(eq(savedPlaces.userId, userId))
      .orderBy(savedPlaces.position),
    listRecentRows(db, userId),
  ]);
  return {
    saved: saved.map(({ id, name, stop }) => ({ id, name, ...stop })),
    recent: recent.map(({ id, stop }) => ({ id, ...stop })),
  };
}

export const savePlace = (
  db: Db,
  { userId, id }: OwnedId,
  { name, ...stop }: NewSavedPlace,
): Promise<SavedPlace> =>
  db.transaction(async tx => {
    await lockUser(tx, userId);
    const others = await tx.$count(
      savedPlaces,
      and(eq(savedPlaces.userId, userId), ne(savedPlaces.id, id)),
    );
    if (others >= maxSavedPlaces) {
      throw new RefusalError(
        'too_many_saved_places',
        `At most ${maxSavedPlaces} places can be saved. Remove one first.`,
      );
    }
    await tx
      .insert(savedPlaces)
      .values({ id, userId, name, stop })
      .onConflictDoNothing();
    return { id, name, ...stop };
  });

export async function replaceSavedPlace(
  db: Db,
  owned: OwnedId,
  { name, ...stop }: NewSavedPlace,
): Promise<SavedPlace> {
  await db
    .update(savedPlaces)
    .set({ name, stop })
    .where(isOwned(savedPlaces, owned))
    .returning()
    .then(refuseIfNone);
  return { id: owned.id, name, ...stop };
}

export const removePlace = (
  db: Db,
  table: PlaceTable,
  owned: OwnedId,
): Promise<void> =>
  db.delete(table).where(isOwned(table, owned)).returning().then(refuseIfNone);

const isSameDoor = (one: Place, other: Place): boolean =>
  one.label === other.label &&
  (one.unit ?? '') === (other.unit ?? '') &&
  metresBetween(one, other) <= sameDoorM;

/** Puts the stop first, in place of an earlier visit to the same door. */
export const addRecentPlace = (
  db: Db,
  userId: string,
  stop: PlacedStop,
): Promise<void> =>
  db.transaction(async tx => {
    await lockUser(tx, userId);
    const earlier = await listRecentRows(tx, userId);
    const kept = earlier
      .filter(row => !isSameDoor(row.stop.place, stop.place))
      .slice(0, maxRecentPlaces - 1);
    const droppedIds = earlier
      .filter(row => !kept.includes(row))
      .map(row => row.id);
    await tx.delete(recentPlaces).where(inArray(recentPlaces.id, droppedIds));
    await tx.insert(recentPlaces).values({ userId, stop });
  });

export async function clearRecentPlaces(db: Db, userId: string): Promise<void> {
  await db.delete(recentPlaces).where(eq(recentPlaces.userId, userId));
}

export async function eraseAddressBook(tx: Db, userId: string): Promise<void> {
  await tx.delete(savedPlaces).where(eq(savedPlaces.userId, userId));
  await clearRecentPlaces(tx, userId);
}
