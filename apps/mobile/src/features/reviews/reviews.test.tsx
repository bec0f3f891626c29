import { getBook } from '@bookstore/domain/api/catalogue';
import {
  blockAuthor,
  getMyReviews,
  listReviews,
  type OwnReview,
  reportReview,
  type Review,
  writeReview,
} from '@bookstore/domain/api/reviews';
import { aBook, aBookDetails, anId } from '@test/books';
import { refuse, serve, setOffline } from '@test/fake-api';
import { renderApp } from '@test/render-app';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform, StyleSheet } from 'react-native';

const book = aBook();
const press = async (name: string | RegExp) => fireEvent.press(await screen.findByRole('button', { name }));

const aReview = (n: number, authorName: string): Review => ({
  id: anId(n),
  workId: book.workId,
  authorKey: anId(n + 100),
  authorName,
  isBought: false,
  stars: 5,
  text: `Written by ${authorName}`,
  createdAt: '2026-05-01T10:00:00Z',
});

async function openBookWith(reviews: Review[]) {
  const mine = {
    items: [] as OwnReview[],
    reportedIds: [] as string[],
    blockedAuthors: [] as { authorKey: string; authorName: null }[],
  };
  serve(getBook, () => aBookDetails({ reviews }));
  serve(getMyReviews, () => mine);
  await renderApp({ path: `/books/${book.id}`, signedIn: true });
  return mine;
}

test('a review is measured as a person would, needs a connection, and then shows as pending', async () => {
  const mine = await openBookWith([]);
  serve(writeReview, ({ body }) => (mine.items[0] = { ...aReview(1, 'Mari'), ...body, status: 'pending' }));
  await press('Write review');
  fireEvent.changeText(await screen.findByLabelText('Your review'), '👨‍👩‍👧‍👦'.repeat(9));
  await press('Submit review');
  await screen.findByText('Write at least 10 characters.');
  await screen.findByText('Choose 1 to 5 stars.');

  fireEvent.press(screen.getByRole('radio', { name: '4 stars' }));
  fireEvent.changeText(screen.getByLabelText('Your review'), 'A fine, warm story!!');
  setOffline();
  await press('Submit review');
  await screen.findByText('Needs connection');

  setOffline(false);
  await press('Submit review');
  await screen.findByText('Pending');
  expect(mine.items).toMatchObject([{ stars: 4, text: 'A fine, warm story!!' }]);
});

test('an iPhone’s review box grows and leaves the scrolling to its screen, while Android’s scrolls', async () => {
  await openBookWith([]);
  await press('Write review');
  const { scrollEnabled, style } = (await screen.findByLabelText('Your review')).props;
  expect([scrollEnabled, StyleSheet.flatten(style).maxHeight]).toEqual(
    Platform.OS === 'ios' ? [false, undefined] : [true, 200],
  );
});

test('a reported review and a blocked author’s review leave the screen', async () => {
  const [spam, rude] = [aReview(1, 'Spammer'), aReview(2, 'Troll')];
  const mine = await openBookWith([spam, rude, aReview(3, 'Jaan')]);
  serve(reportReview, ({ params }) => void mine.reportedIds.push(params.id));
  serve(blockAuthor, () => void mine.blockedAuthors.push({ authorKey: rude.authorKey!, authorName: null }));

  await press('Report or block: Spammer');
  await press('It is spam or advertising');
  await press('Report or block: Troll');
  await press(/^Block Troll/);
  await waitFor(() => expect(screen.getAllByText(/^Written by/)).toHaveLength(1));
  expect(screen.getByText('Written by Jaan')).toBeTruthy();
});

test('a link to the reviews needs no other request, and its filter outlasts a failure', async () => {
  const bookCalls = serve(getBook, () => aBookDetails());
  const rated = { ...book, ratingAvg: 4.5, ratingCount: 2, starCounts: [0, 0, 0, 1, 1] };
  serve(listReviews, ({ query }) =>
    query.stars ? refuse('internal_error') : { items: [aReview(1, 'Jaan')], nextCursor: null, book: rated },
  );
  await renderApp({ path: `/books/${book.id}/reviews` });
  await screen.findByText('2 reviews');

  fireEvent.press(screen.getByRole('radio', { name: '4 stars' }));
  await screen.findByText('That didn’t load');
  fireEvent.press(screen.getByRole('radio', { name: 'All' }));
  await screen.findByText('Written by Jaan');
  expect(bookCalls).toEqual([]);
});
