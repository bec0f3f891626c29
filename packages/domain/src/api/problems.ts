import { z } from 'zod';

/** Every refusal the API can give, with its HTTP status. The codes are stable; the app words them. */
export const problemStatus = {
  invalid_request: 422,
  malformed_request: 400,
  not_signed_in: 401,
  bad_signature: 401,
  not_found: 404,
  too_large: 413,
  app_too_old: 426,
  too_many_requests: 429,
  internal_error: 500,
  try_later: 503,

  book_not_found: 404,
  not_a_book_barcode: 422,
  query_too_long: 422,

  wrong_password: 403,
  limit_reached: 409,

  out_of_stock: 409,
  price_changed: 409,
  not_for_sale: 409,
  too_many_holds: 409,
  key_reused: 409,
  delivery_unavailable: 422,
  checkout_paused: 503,
  payment_unavailable: 503,
  too_late: 409,

  not_owned: 403,
  already_owned: 409,
  invalid_receipt: 422,
  receipt_mismatch: 409,
} as const;

export type ProblemCode = keyof typeof problemStatus;

/** An RFC 9457 document. A refusal may add members of its own, such as the copies left. */
export const problemSchema = z
  .looseObject({
    type: z.string(),
    title: z.string(),
    status: z.int(),
    code: z.enum(Object.keys(problemStatus) as ProblemCode[]),
    detail: z.string().optional(),
  })
  .meta({ id: 'Problem' });

export type Problem = z.infer<typeof problemSchema>;
