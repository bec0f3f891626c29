import { exportMyData, getProfile, updateProfile } from '@bookstore/domain/api/account';
import { sendFeedback } from '@bookstore/domain/api/feedback';
import { answerAlert } from '@test/alerts';
import { json, refuse, serve, serveRaw } from '@test/fake-api';
import { aProfile } from '@test/profile';
import { currentScreen, renderApp } from '@test/render-app';
import { ACCOUNT, aSession } from '@test/session';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { setItemAsync } from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { AccessibilityInfo, BackHandler, Linking, Platform } from 'react-native';

import { recentSearches } from '@/features/search/recent';
import { currentAccount } from '@/session/account';

const press = async (name: string | RegExp) => fireEvent.press(await screen.findByRole('button', { name }));
const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

const toggle = (name: RegExp) => screen.getByRole('switch', { name });

async function submitSignIn(answer: () => Response) {
  serveRaw('POST', '/auth/v1/token', answer);
  await renderApp({ path: '/sign-in' });
  await type('E-mail', ` ${ACCOUNT.email} `);
  await type('Password', 'correct horse');
  await press('Sign in');
}

test('with Auth down, sign-in says "Try again" and keeps what was typed', async () => {
  await submitSignIn(() => new Response('Bad Gateway', { status: 502 }));
  await screen.findByText('We can’t sign you in right now. Try again.');

  serveRaw('POST', '/auth/v1/token', () => json(aSession()));
  await press('Try again');
  await waitFor(() => expect(currentAccount()).toEqual(ACCOUNT));
});

test.each([
  ['invalid_credentials', 'The e-mail or the password isn’t right.'],
  ['email_not_confirmed', /enter the code that we sent to mari@example\.com/],
])('Auth’s %s is explained', async (code, words) => {
  await submitSignIn(() => json({ error_code: code, msg: 'Refused' }, 400));
  await screen.findByText(words);
});

test('a session that the phone cannot save is reported', async () => {
  jest.mocked(setItemAsync).mockRejectedValueOnce(new Error('The keychain is locked'));
  await submitSignIn(() => json(aSession()));
  await screen.findByText('This device couldn’t save your sign-in. Try again.');
  expect(currentAccount()).toBeNull();
});

test('an e-mail’s link signs in while the app is open', async () => {
  const { user } = aSession();
  const claims = [{ alg: 'HS256' }, { sub: user.id, exp: 4_000_000_000 }, 'signature'];
  const token = claims.map((part) => Buffer.from(JSON.stringify(part)).toString('base64url')).join('.');
  serveRaw('GET', '/auth/v1/user', () => json(user));
  jest.spyOn(Linking, 'addEventListener').mockClear();
  await renderApp();

  const url = `https://shop.example/email-link#access_token=${token}&refresh_token=next&type=signup`;
  const listeners = jest.mocked(Linking.addEventListener).mock.calls;
  act(() => listeners.forEach(([, listener]) => listener({ url })));
  await waitFor(() => expect(currentAccount()).toEqual(ACCOUNT));
  expect(currentScreen()).toBe('EmailLink');
});

test('a new language shows at once, and is sent on for pushes and e-mails', async () => {
  const changes = serve(updateProfile, ({ body }) => aProfile(body));
  await renderApp({ path: '/account', signedIn: true });
  await press(/^Language\b/);
  fireEvent.press(await screen.findByRole('radio', { name: 'Русский' }));

  await screen.findByText('Заказы');
  await waitFor(() => expect(changes.at(-1)?.body).toEqual({ locale: 'ru' }));
});

test('a screen reader hears what is wrong, and Enter sends a form once however often it is pressed', async () => {
  let finish!: (response: Response) => void;
  const answer = jest.fn(() => new Promise<Response>((resolve) => (finish = resolve)));
  serveRaw('POST', '/auth/v1/token', answer);
  await renderApp({ path: '/sign-in' });
  const enter = () => act(async () => fireEvent(screen.getByLabelText('Password'), 'submitEditing'));
  await type('E-mail', ACCOUNT.email);
  await enter();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Enter your password.');

  await type('Password', 'correct horse');
  await enter();
  await screen.findByRole('button', { busy: true });
  await enter();
  finish(json(aSession()));
  await waitFor(() => expect(currentAccount()).toEqual(ACCOUNT));
  expect(answer).toHaveBeenCalledTimes(1);
});

if (Platform.OS === 'android') {
  test('Back returns from a later step to signing in, with the address', async () => {
    const listen = jest.spyOn(BackHandler, 'addEventListener');
    await renderApp({ path: '/sign-in' });
    await type('E-mail', ACCOUNT.email);
    await press('Forgot your password?');
    await screen.findByText('Reset your password');
    act(() => void listen.mock.lastCall![1]({} as never));
    expect(screen.getByLabelText('Password')).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(ACCOUNT.email);
  });
}

test('a toggle that the shop refuses goes back, with a message', async () => {
  serve(getProfile, () => aProfile());
  serve(updateProfile, () => refuse('internal_error'));
  await renderApp({ path: '/account', signedIn: true });
  await screen.findByText('Mari');
  expect(toggle(/Wish list alerts/)).toBeChecked();
  fireEvent.press(toggle(/New offers/));

  await screen.findByText('Something went wrong on our side. Try again.');
  await waitFor(() => expect(toggle(/New offers/)).not.toBeChecked());
});

test('my data goes to the share sheet as a file, and signing out removes it and my searches', async () => {
  serve(exportMyData, () => ({ exportedAt: '2026-05-01T10:00:00Z', data: { customers: [ACCOUNT] } }));
  await renderApp({ path: '/account/profile', signedIn: true });
  await press(/^Download my data/);
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const file = new File(jest.mocked(shareAsync).mock.lastCall![0]);
  expect(Buffer.from(file.open().readBytes(file.size)).toString()).toContain(ACCOUNT.email);
  recentSearches.set(['living with debt']);

  fireEvent.press(screen.getByRole('tab', { name: 'Account' }));
  await press('Sign out');
  await answerAlert('Sign out');
  await waitFor(() => expect(file.exists).toBe(false));
  expect(recentSearches.get()).toEqual([]);
});

test('a guest who wants a reply gives an address, and loses no text to a failure or a stray tap', async () => {
  serve(sendFeedback, () => refuse('too_many_requests'));
  await renderApp({ path: '/feedback' });
  await type('Your message', 'More poetry, please');
  fireEvent.press(screen.getByRole('switch', { name: /I’d like a reply by e-mail/ }));
  await press('Send');
  await screen.findByText('Enter an address like name@example.com.');

  await type('E-mail', 'guest@example.com');
  await press('Send');
  await screen.findByText(/Wait a little/);
  await press('Close');
  await answerAlert('Keep writing');
  expect(currentScreen()).toBe('Feedback');

  const sent = serve(sendFeedback);
  await press('Send');
  await screen.findByText('Thank you');
  expect(sent).toMatchObject([
    { body: { text: 'More poetry, please', wantsReply: true, email: 'guest@example.com' } },
  ]);
});
