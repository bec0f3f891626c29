import { randomUUID } from 'node:crypto';

import { registerDevice } from '@bookstore/domain/api/alerts';
import { getTiers, intendPurchase, sendReceipt } from '@bookstore/domain/api/billing';
import { sendFeedback } from '@bookstore/domain/api/feedback';
import { cancelOrder } from '@bookstore/domain/api/orders';
import { syncReading } from '@bookstore/domain/api/reading';
import { blockAuthor, reportReview, writeReview } from '@bookstore/domain/api/reviews';
import { addWish, createGiftLink } from '@bookstore/domain/api/wishlist';

import { newPushToken } from '../alerts/wisher';
import { copies, courier, tillOf } from '../checkout/support';
import { addEbook } from '../ebooks/shelf';
import type { Customer, TestShop } from '../support/test-shop';

async function firstId(shop: TestShop, from: string): Promise<string> {
  const [row] = await shop.sql<{ id: string }>(`select id from ${from} limit 1`);
  return row!.id;
}

async function buyEbook(shop: TestShop, customer: Customer) {
  const { priceCents, productId } = (await customer.call(getTiers)).items[0]!;
  const [ebook, unownedEbook] = [await addEbook(shop, { priceCents }), await addEbook(shop, { priceCents })];
  const intent = await customer.call(intendPurchase, { body: { bookId: ebook.id, productId } });
  const receipt = shop.standIns.googlePlay.buy({ productId, profileId: intent.id });
  await customer.call(sendReceipt, { body: { store: 'google_play', receipt } });
  return { ebook, unownedEbook, productId, receipt };
}

async function readAndHighlight(customer: Customer, bookId: string, note: string) {
  const place = { bookId, cfi: 'epubcfi(/6/4!/4/2/1:0)', progress: 0.5 };
  const mark = {
    ...place,
    id: randomUUID(),
    endCfi: null,
    excerpt: '',
    colour: 'yellow' as const,
    note,
    removed: false,
    revision: 0,
  };
  const position = { ...place, deviceId: randomUUID(), updatedAt: new Date().toISOString() };
  await customer.call(syncReading, { body: { since: 0, positions: [position], marks: [mark] } });
  return mark;
}

/** A customer of the demo shop who has used everything, so that every personal table has a row of theirs. */
export async function addOwner(shop: TestShop) {
  const owner = await shop.signUp({ displayName: 'Omanik Oravake' });
  const till = await tillOf(shop);
  const book = await shop.addBook({ stockQty: 50 });
  const [phone, words] = [newPushToken(), 'Words that only their writer may see'];
  const params = { bookId: book.id };

  await owner.call(registerDevice, { body: { token: phone } });
  await owner.call(addWish, { params });
  const giftLink = await owner.call(createGiftLink);
  const review = await owner.call(writeReview, { params, body: { stars: 3, text: words } });
  await owner.call(sendFeedback, {
    body: { topic: 'app', text: 'Feedback, kept without its sender', wantsReply: true },
  });

  const othersReviewId = await firstId(
    shop,
    `shop.reviews where status = 'published' and author_key is not null`,
  );
  await owner.call(reportReview, { params: { id: othersReviewId }, body: { reason: 'spam' } });
  await owner.call(blockAuthor, { params: { id: othersReviewId } });
  const [blocked] = await owner.sql<{ author_key: string }>('select author_key from shop.author_blocks');

  const delivery = { ...courier, recipient: { name: 'Saaja Siilike', phone: '+37255599911' } };
  const [cancelled, delivered, order] = [
    await till.buy(owner, [copies(book)], delivery),
    await till.buy(owner, [copies(book)], delivery),
    await till.buy(owner, [copies(book)], delivery),
  ];
  await owner.call(cancelOrder, { params: { id: cancelled.id } });
  for (const status of ['shipped', 'delivered']) {
    await shop.sql('update shop.orders set status = $2 where id = $1', [delivered.id, status]);
  }

  const purchase = await buyEbook(shop, owner);
  const mark = await readAndHighlight(owner, purchase.ebook.id, words);
  await till.settle();

  return {
    owner,
    /** What no reply to anyone else may contain. */
    secrets: [
      owner.id,
      owner.email,
      phone,
      words,
      giftLink.token,
      review.id,
      order.id,
      mark.id,
      delivery.recipient.name,
      delivery.recipient.phone,
    ],
    ...purchase,
    book,
    pickup: till.pickup,
    giftToken: giftLink.token,
    reviewId: review.id,
    othersReviewId,
    blockedKey: blocked!.author_key,
    orderId: order.id,
    deliveredOrderId: delivered.id,
    articleId: await firstId(shop, 'shop.articles order by published_at'),
    listId: await firstId(shop, 'shop.lists'),
    offerId: await firstId(shop, 'shop.offers order by starts_at'),
  };
}

export type Belongings = Awaited<ReturnType<typeof addOwner>>;
