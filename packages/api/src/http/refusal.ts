import { type Problem, type ProblemCode, problemStatus } from '@bookstore/domain/api/problems';

/** An expected "no". Thrown anywhere in a request, it rolls the transaction back and becomes the reply. */
export class Refusal extends Error {
  override name = 'Refusal';

  constructor(
    readonly code: ProblemCode,
    /** What the screen needs in order to explain it. */
    readonly members: { detail?: string; retryAfterSeconds?: number; [member: string]: unknown } = {},
  ) {
    super(members.detail ?? code);
  }

  toResponse(): Response {
    const status = problemStatus[this.code];
    const problem: Problem = {
      ...this.members,
      type: `urn:bookstore:problem:${this.code}`,
      title: this.code.replaceAll('_', ' '),
      status,
      code: this.code,
    };
    const { retryAfterSeconds } = this.members;
    return new Response(JSON.stringify(problem), {
      status,
      headers: {
        'content-type': 'application/problem+json',
        'cache-control': 'no-store',
        ...(retryAfterSeconds ? { 'retry-after': String(retryAfterSeconds) } : {}),
      },
    });
  }
}
