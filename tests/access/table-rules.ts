export type Write = 'insert' | 'update' | 'delete';

/** Everyone may read all of these, and no one may write. */
export const publicTables = [
  'article_books',
  'articles',
  'bestsellers',
  'books',
  'checkout_settings',
  'delivery_prices',
  'ebook_files',
  'klevu_passes',
  'list_books',
  'lists',
  'lockers',
  'offer_books',
  'offers',
  'price_periods',
  'price_tiers',
  'search_rows',
  'search_words',
  'stock_claims',
  'store_holidays',
  'store_hours',
  'store_stock',
  'stores',
  'work_neighbours',
  'work_ratings',
];

/** A customer reads their own rows, and may write them in these ways. */
export const personalTables: Record<string, Write[]> = {
  alerts: ['update'],
  author_blocks: ['insert', 'delete'],
  customers: ['update'],
  devices: [],
  entitlements: [],
  feedback: ['insert'],
  gift_links: ['insert', 'update'],
  order_events: [],
  order_lines: [],
  orders: [],
  purchase_intents: [],
  reading_marks: ['insert', 'update'],
  reading_positions: ['insert', 'update', 'delete'],
  refunds: [],
  review_reports: ['insert'],
  reviews: ['insert', 'update', 'delete'],
  wish_items: ['insert', 'update', 'delete'],
};

/** All that a guest, or the role for public reads, may do with a personal table. */
export const openings: Record<string, { anon?: string[]; shop_catalogue?: string[] }> = {
  feedback: { anon: ['insert'] },
  reviews: { shop_catalogue: ['select'] },
};

/** Only jobs, webhooks and staff reach these. */
export const closedTables = [
  'alert_events',
  'billing_checkpoints',
  'billing_testers',
  'document_counters',
  'ebook_purchases',
  'import_changes',
  'import_hidings',
  'imports',
  'job_schedule',
  'klevu_records',
  'mail_outbox',
  'neighbour_progress',
  'open_play_tokens',
  'order_transitions',
  'outside_books',
  'payment_events',
  'payments',
  'pushes',
  'rate_windows',
  'refund_lines',
  'subject_genres',
  'tastes',
  'work_fan_counts',
  'work_fans',
];
