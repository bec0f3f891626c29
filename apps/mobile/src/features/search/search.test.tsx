import { searchBooks, type SearchReply } from '@bookstore/domain/api/search';
import { aBook } from '@test/books';
import { serve } from '@test/fake-api';
import { renderApp } from '@test/render-app';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

const nothing: SearchReply = {
  items: [],
  nextCursor: null,
  suggestions: [],
  correction: null,
  isFilteredOut: false,
};
const oneBook = (title: string): SearchReply => ({
  ...nothing,
  items: [{ ...aBook({ title }), inBothFormats: true }],
});
const type = (text: string) =>
  fireEvent.changeText(screen.getByPlaceholderText('Title, author or ISBN'), text);
const press = (name: string, role = 'button') => fireEvent.press(screen.getByRole(role, { name }));

test('a slow reply never replaces a newer one', async () => {
  let answerSlowly = (_: SearchReply) => {};
  const calls = serve(searchBooks, ({ query }) =>
    query.q === 'kev' ? new Promise((resolve) => (answerSlowly = resolve)) : oneBook(`Found ${query.q}`),
  );
  await renderApp({ path: '/search' });

  type('kev');
  await waitFor(() => expect(calls.at(-1)?.query.q).toBe('kev'));
  type('suvi');
  await screen.findAllByText('Found suvi');
  await act(async () => answerSlowly(oneBook('Found kev')));

  expect(screen.queryAllByText('Found kev')).toEqual([]);
  expect(screen.getByText('In stock · also as e-book')).toBeTruthy();
});

test('no results offers a correction, which is then a recent search', async () => {
  serve(searchBooks, ({ query }) =>
    query.q === 'kvd' ? { ...nothing, correction: 'kevade' } : oneBook('Kevade'),
  );
  await renderApp({ path: '/search?q=kvd' });
  await screen.findByText('Check the spelling, or try fewer words.');

  press('Did you mean “kevade”?');
  await screen.findAllByText('Kevade');
  press('Clear the search');
  await screen.findByRole('button', { name: 'kevade' });
});

test('says when only some of the matches are sorted', async () => {
  serve(searchBooks, () => ({ ...oneBook('Kevade'), isSortedInPart: true }));
  await renderApp({ path: '/search?q=the' });
  await screen.findByText(/only some are sorted/);
});

test('filters and the order reach the shop, and clearing the filters keeps the order', async () => {
  const calls = serve(searchBooks, () => ({ ...nothing, isFilteredOut: true }));
  await renderApp({ path: '/search?q=luts' });

  press('In stock', 'checkbox');
  press('Sort');
  press('Cheapest first', 'radio');
  press('Price');
  fireEvent.changeText(screen.getByLabelText('From, €'), '20');
  fireEvent.changeText(screen.getByLabelText('Up to, €'), '12,5');
  press('Show books');
  const kept = { q: 'luts', sort: 'price', limit: 20 };
  await waitFor(() =>
    expect(calls.at(-1)?.query).toEqual({
      ...kept,
      inStock: 'true',
      minPriceCents: 1250,
      maxPriceCents: 2000,
    }),
  );

  fireEvent.press(await screen.findByText('Clear filters'));
  await waitFor(() => expect(calls.at(-1)?.query).toEqual(kept));
});

test('a search past the limit is refused beside the box', async () => {
  const calls = serve(searchBooks, () => nothing);
  await renderApp({ path: `/search?q=${'a'.repeat(201)}` });
  await screen.findByText('That search is too long. Try a few words.');
  expect(calls).toEqual([]);
});
