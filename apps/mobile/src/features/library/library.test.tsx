import { anEbook, disk, filesOnDisk, never, relaunch, serveLibrary } from '@test/ebook-shop';
import { setOffline } from '@test/fake-api';
import { renderApp } from '@test/render-app';
import { act, fireEvent, renderHook, screen, waitFor } from '@testing-library/react-native';

import { checkConnection } from '@/api/connection';
import { signOut } from '@/session/sign-out';

import { useOpenBook } from './open-book';

const kevade = anEbook(1, 'Kevade');

async function press(name: string) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function downloadKevade() {
  await renderApp({ path: '/library', signedIn: true });
  await press('Download Kevade');
}

async function readFromDisk(offset: number, length: number) {
  const { result } = renderHook(() => useOpenBook(kevade.id, 'book'));
  await waitFor(() => expect(result.current.book).toBeDefined());
  return Buffer.from(await result.current.book!.file.read(offset, length)).toString();
}

test('a downloaded book opens offline after the system has moved the app’s folder', async () => {
  serveLibrary([kevade]);
  await downloadKevade();
  await screen.findByText('Downloaded');

  await relaunch('/library', () => {
    disk.root = 'file:///B';
    disk.files = new Map([...disk.files].map(([uri, bytes]) => [uri.replace('///A', '///B'), bytes]));
    setOffline();
  });
  await screen.findByText('Downloaded');
  expect(await readFromDisk(12, 6)).toBe('Kevade');
});

test('a file that the system has removed is fetched again', async () => {
  serveLibrary([kevade]);
  await downloadKevade();
  await screen.findByText('Downloaded');
  disk.files.clear();
  expect(await readFromDisk(0, 8)).toBe('The text');
});

test('a refused link is renewed once, and after that it is up to the reader', async () => {
  const links = serveLibrary([kevade]);
  const answers = [400, 403, 400, kevade.bytes];
  disk.answer = () => answers.shift()!;
  await downloadKevade();
  await screen.findByText('Download failed, retry');
  expect(links).toHaveLength(2);

  await press('Retry downloading Kevade');
  await screen.findByText('Downloaded');
  expect(links).toHaveLength(4);
});

test.each([
  [
    'a file with the wrong hash',
    () => (disk.answer = () => Buffer.from('The text of Kevad3')),
    'Download failed, retry',
  ],
  ['a disk that is full', () => (disk.freeBytes = 1000), 'Not enough space on this device'],
  [
    'a disk that fills on the way',
    () => (disk.answer = () => ((disk.freeBytes = 0), Promise.reject(new Error('ENOSPC')))),
    'Not enough space on this device',
  ],
])('%s leaves a message and no file', async (_, spoil, message) => {
  serveLibrary([kevade]);
  spoil();
  await downloadKevade();
  await screen.findByText(message);
  expect(filesOnDisk()).toEqual([]);
});

test('a download shows its progress and can be cancelled, and a finished one removed', async () => {
  serveLibrary([kevade]);
  const { answer } = disk;
  disk.answer = (_, { onProgress }) => (onProgress!({ bytesWritten: 9, totalBytes: 18 }), never());
  await downloadKevade();
  await screen.findByText(/^Downloading · 50%/);
  await press('Cancel downloading Kevade');

  disk.answer = answer;
  await press('Download Kevade');
  await press('More about Kevade');
  fireEvent.press(await screen.findByText('Remove download'));
  await screen.findByText('Download removed');
  expect(filesOnDisk()).toEqual([]);
  expect(screen.getByText(/^Not downloaded/)).toBeOnTheScreen();
});

test('once online, a corrected file replaces the old one and a refunded book leaves the phone', async () => {
  const suvi = anEbook(2, 'Suvi');
  const owned = [kevade, suvi];
  serveLibrary(owned);
  await downloadKevade();
  await press('Download Suvi');
  await waitFor(() => expect(screen.getAllByText('Downloaded')).toHaveLength(2));

  owned.splice(0, 2, anEbook(2, 'Suvi', 'Corrected'));
  await relaunch('/library', setOffline);
  await screen.findByText('Offline');
  expect(filesOnDisk()).toHaveLength(2);

  setOffline(false);
  await act(checkConnection);
  await waitFor(() => expect(filesOnDisk()).toEqual(['Corrected']));
  expect(screen.queryByRole('link', { name: /Kevade/ })).toBeNull();

  await act(signOut);
  expect(filesOnDisk()).toEqual([]);
});
