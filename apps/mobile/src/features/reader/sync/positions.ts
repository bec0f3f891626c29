import { positionSchema, type Position } from '@bookstore/domain/api/reading';
import { compareCfi } from '@bookstore/reader/cfi';
import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useCallback, useSyncExternalStore } from 'react';
import { z } from 'zod';

import { useAccount, currentAccount } from '@/session/account';
import { stored, type Stored } from '@/storage/stored';

const schema = z.array(
  positionSchema.extend({ unsent: z.boolean().optional(), declined: z.boolean().optional() }),
);

/** One for each book and device. */
type SavedPosition = z.infer<typeof schema>[number];

export const accountPositions = stored({ scope: 'account', key: 'reading.positions', schema, initial: [] });
const guestPositions = stored({ scope: 'device', key: 'reading.positions', schema, initial: [] });
const savedDeviceId = stored({ scope: 'device', key: 'reading.device', schema: z.string(), initial: '' });

function deviceId(): string {
  if (!savedDeviceId.get()) savedDeviceId.set(randomUUID());
  return savedDeviceId.get();
}

const positions = (): Stored<SavedPosition[]> => (currentAccount() ? accountPositions : guestPositions);
const stampOf = (position: Position): number => Date.parse(position.updatedAt);
const isSameRow = (a: Position, b: Position): boolean => a.bookId === b.bookId && a.deviceId === b.deviceId;

const isOwn = (position: Position): boolean => position.deviceId === savedDeviceId.get();

export const latestFirst = (a: Position, b: Position): number => stampOf(b) - stampOf(a);

function withRow(rows: SavedPosition[], row: SavedPosition): SavedPosition[] {
  return [...rows.filter((other) => !isSameRow(other, row)), row];
}

/** A covered screen catches up when it is shown again, so that Library is not redrawn at every page turn. */
export function usePositions(): SavedPosition[] {
  const { subscribe, get } = useAccount() ? accountPositions : guestPositions;
  const navigation = useNavigation();
  const whileFocused = useCallback(
    (redraw: () => void) => {
      const stops = [
        subscribe(() => navigation.isFocused() && redraw()),
        navigation.addListener('focus', redraw),
      ];
      return () => stops.forEach((stop) => stop());
    },
    [subscribe, navigation],
  );
  return useSyncExternalStore(whileFocused, get);
}

/** Only for the reader's own page turns and jumps. */
export function stampPosition(bookId: string, cfi: string, progress: number): void {
  positions().update((rows) => {
    // Later than any position seen so far, even on a phone whose clock is behind.
    const stamps = rows.filter((row) => row.bookId === bookId).map((row) => stampOf(row) + 1);
    const updatedAt = new Date(Math.max(Date.now(), ...stamps)).toISOString();
    return withRow(rows, { bookId, deviceId: deviceId(), cfi, progress, updatedAt, unsent: true });
  });
}

/**
 * The latest position, except that a book never skips ahead of this device's page unasked:
 * that jump is offered instead. `left` is this device's page, when the book opens before it.
 */
export function placeToOpen(bookId: string): { at: Position | undefined; left?: Position } {
  // A link can open a book before the guest's positions have moved into the account.
  const rows = [...accountPositions.get(), ...guestPositions.get()]
    .filter((row) => row.bookId === bookId)
    .sort(latestFirst);
  const [latest, own] = [rows[0], rows.find(isOwn)];
  if (!latest || !own) return { at: latest };
  return compareCfi(latest.cfi, own.cfi) < 0 ? { at: latest, left: own } : { at: own };
}

/** Where another device has read to, if that is past `lastCfi` and has not been answered. */
export function furtherOn(rows: SavedPosition[], bookId: string, lastCfi: string): Position | undefined {
  return rows
    .filter(
      (row) => row.bookId === bookId && !row.declined && !isOwn(row) && compareCfi(row.cfi, lastCfi) > 0,
    )
    .sort(latestFirst)[0];
}

export function answerOffers(bookId: string): void {
  positions().update((rows) => rows.map((row) => (row.bookId === bookId ? { ...row, declined: true } : row)));
}

/** What a guest read in samples carries on in their account. */
export function adoptGuestPositions(): void {
  for (const guest of guestPositions.get()) {
    const isNewer = accountPositions
      .get()
      .every((row) => !isSameRow(row, guest) || stampOf(row) < stampOf(guest));
    if (isNewer) accountPositions.update((rows) => withRow(rows, guest));
  }
  guestPositions.set([]);
}

export function unsentPositions(): Position[] {
  return accountPositions.get().filter((row) => row.unsent);
}

export function receivePositions(sent: Position[], received: Position[]): void {
  if (sent.length + received.length === 0) return;
  accountPositions.update((rows) => {
    const wasSent = (row: Position): boolean =>
      sent.some((it) => isSameRow(it, row) && it.updatedAt === row.updatedAt);
    const settled = rows.map((row) => (wasSent(row) ? { ...row, unsent: false } : row));
    // A page that was turned while the request was under way stays, and goes next.
    const turnedSince = settled.filter((row) => row.unsent);
    return [...received, ...turnedSince].reduce(withRow, settled);
  });
}
