import { lookUpIsbn } from '@bookstore/domain/api/scan';
import { searchBooks } from '@bookstore/domain/api/search';
import { getBook } from '@bookstore/domain/api/catalogue';
import { aBook, aBookDetails, anId } from '@test/books';
import { refuse, serve, setOffline } from '@test/fake-api';
import { currentScreen, renderApp } from '@test/render-app';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { impactAsync } from 'expo-haptics';
import { AccessibilityInfo, AppState, Linking } from 'react-native';

import { goBack, navigationRef } from '@/navigation/navigate';

const kevade = aBook({ isbn: '9791023500257' });
const suvi = aBook({ id: anId(2), isbn: '9798833029008', title: 'Suvi' });

async function holdUp(...codes: string[]) {
  const camera = await screen.findByTestId('camera');
  const { onCameraReady, onBarcodeScanned } = camera.props;
  await act(async () => {
    onCameraReady();
    for (const data of codes) onBarcodeScanned({ data });
  });
}

const openBookId = () => (navigationRef.getCurrentRoute()?.params as { id?: string } | undefined)?.id;

function serveShelf() {
  serve(getBook, ({ params }) => aBookDetails(params.id === suvi.id ? suvi : kevade));
  return serve(lookUpIsbn, ({ params }) => ({ book: params.code === suvi.isbn ? suvi : kevade }));
}

test('a burst of readings opens one book, and after going back only another book opens', async () => {
  const calls = serveShelf();
  jest.mocked(impactAsync).mockClear();
  await renderApp({ path: '/scan' });

  await holdUp(kevade.isbn, kevade.isbn, `${kevade.isbn}51299`, kevade.isbn, kevade.isbn);
  await waitFor(() => expect(openBookId()).toBe(kevade.id));
  expect(calls).toHaveLength(1);
  expect(impactAsync).toHaveBeenCalledTimes(1);
  expect(screen.queryByTestId('camera', { includeHiddenElements: true })).toBeNull();

  act(goBack);
  await holdUp(kevade.isbn);
  expect(currentScreen()).toBe('Scan');
  await holdUp(suvi.isbn);
  await waitFor(() => expect(openBookId()).toBe(suvi.id));
});

test('a screen reader hears that a code is being looked up', async () => {
  serveShelf();
  let answer = () => {};
  serve(lookUpIsbn, () => new Promise((resolve) => (answer = () => resolve({ book: kevade }))));
  await renderApp({ path: '/scan' });

  await holdUp(kevade.isbn);
  await screen.findByText('Looking it up…');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Looking it up…');
  answer();
  await waitFor(() => expect(openBookId()).toBe(kevade.id));
});

test('a screen reader hears once that the phone is offline, however many screens are open', async () => {
  const said = jest.mocked(AccessibilityInfo.announceForAccessibility);
  await renderApp({ path: '/scan' });
  said.mockClear();
  setOffline();

  await holdUp(kevade.isbn);
  await screen.findByText('Offline');
  expect(said.mock.calls.filter(([text]) => text === 'Offline')).toHaveLength(1);
});

test('a grocery code is refused without asking the shop, and the ISBN beside it still opens', async () => {
  const calls = serveShelf();
  await renderApp({ path: '/scan' });

  await holdUp('0884912129741', kevade.isbn);
  await screen.findByText('Not a book barcode');
  expect(calls).toEqual([]);

  await holdUp('0884912129741', kevade.isbn);
  await waitFor(() => expect(openBookId()).toBe(kevade.id));
});

test('the torch lights, and a camera that fails leaves manual entry', async () => {
  await renderApp({ path: '/scan' });
  fireEvent.press(await screen.findByLabelText('Turn the torch on'));
  expect(screen.getByTestId('camera').props.enableTorch).toBe(true);

  fireEvent(screen.getByTestId('camera'), 'mountError');
  expect(screen.getByText('The camera didn’t start')).toBeTruthy();
  expect(screen.getByLabelText('Enter the ISBN')).toBeTruthy();
});

test('with the camera denied there is a way to Settings, and a failed look-up can be tried again', async () => {
  jest.mocked(Camera.requestCameraPermissionsAsync).mockResolvedValueOnce({ granted: false } as never);
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  serve(lookUpIsbn, () => refuse('try_later'));
  await renderApp({ path: '/scan' });

  fireEvent.press(await screen.findByText('Open Settings'));
  expect(openSettings).toHaveBeenCalled();

  fireEvent.changeText(screen.getByLabelText('Enter the ISBN'), '80-7203-717-x');
  fireEvent.press(screen.getByText('Find'));
  await screen.findByText('Try later');

  const outside = { isbn: '9788072037179', title: 'Nimetu', authors: [], year: null, coverUrl: null };
  serve(lookUpIsbn, () => ({ outside, editions: [] }));
  fireEvent.press(screen.getByText('Try again'));
  await screen.findByText('Not sold here');
  expect(screen.getByRole('button', { name: 'Add to cart' })).toBeDisabled();
});

test('the camera starts when it has been allowed in Settings', async () => {
  jest.mocked(Camera.requestCameraPermissionsAsync).mockResolvedValueOnce({ granted: false } as never);
  await renderApp({ path: '/scan' });
  await screen.findByText('No access to the camera');

  const [, onChange] = jest.mocked(AppState.addEventListener).mock.calls.at(-1)!;
  await act(async () => onChange('active'));
  await screen.findByTestId('camera');
});

test('offline, a book seen before opens and any other needs a connection', async () => {
  serve(searchBooks, () => ({
    items: [{ ...kevade, inBothFormats: false }],
    nextCursor: null,
    suggestions: [],
    correction: null,
    isFilteredOut: false,
  }));
  await renderApp({ path: '/search?q=luts' });
  await screen.findAllByText(kevade.title);
  fireEvent.press(screen.getByLabelText('Scan a book'));
  setOffline();

  await holdUp(suvi.isbn);
  await screen.findByText('Needs connection');
  await holdUp(kevade.isbn);
  await waitFor(() => expect(openBookId()).toBe(kevade.id));
});
