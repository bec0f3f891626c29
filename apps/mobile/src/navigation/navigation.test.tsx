import { currentScreen, renderApp } from '@test/render-app';
import { signInEarlier } from '@test/session';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { finishSignIn, goBack, open, withAccount } from './navigate';

test('each tab keeps its own stack', async () => {
  await renderApp({ path: '/sale' });
  fireEvent.press(screen.getByRole('tab', { name: 'Discover' }));
  expect(currentScreen()).toBe('Discover');

  fireEvent.press(screen.getByRole('tab', { name: 'Home' }));
  expect(currentScreen()).toBe('Sale');
  fireEvent.press(await screen.findByRole('button', { name: 'Back' }));
  expect(currentScreen()).toBe('Home');
});

test('a double tap opens a screen once', async () => {
  await renderApp();
  act(() => {
    open('Sale');
    open('Sale');
  });
  act(goBack);
  expect(currentScreen()).toBe('Home');
});

test.each(['/no/such/page', '/books/%E0%A4%A'])('the broken link %s leads somewhere', async (path) => {
  await renderApp({ path });
  fireEvent.press(await screen.findByRole('button', { name: 'Go to Home' }));
  expect(currentScreen()).toBe('Home');
});

test('a guest signs in on the spot, and then gets the screen they asked for', async () => {
  await renderApp({ path: '/sale' });
  act(() => open('Orders'));
  expect(currentScreen()).toBe('SignIn');

  await act(() => signInEarlier());
  act(finishSignIn);
  expect(currentScreen()).toBe('Orders');
  act(goBack);
  expect(currentScreen()).toBe('Sale');
});

test('what a guest tapped is forgotten if they turn back', async () => {
  const tapped = jest.fn();
  await renderApp();
  act(() => withAccount(tapped));
  act(goBack);

  act(() => open('SignIn'));
  await act(() => signInEarlier());
  act(finishSignIn);
  expect(currentScreen()).toBe('Home');
  expect(tapped).not.toHaveBeenCalled();
});

test('a tap on the open tab returns to its first screen', async () => {
  await renderApp({ path: '/sale' });
  act(() => open('NewReleases'));
  fireEvent.press(screen.getByRole('tab', { name: 'Home' }));
  expect(currentScreen()).toBe('Home');
});
