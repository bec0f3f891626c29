import type { Problem, ProblemCode } from '@bookstore/domain/api/problems';

export type ErrorCode = ProblemCode | 'offline';

export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ErrorCode;
  /** The server's whole answer, with any members particular to this refusal. */
  readonly problem: Problem | undefined;

  constructor(code: ErrorCode, { problem, cause }: { problem?: Problem; cause?: unknown } = {}) {
    super(code, { cause });
    this.code = code;
    this.problem = problem;
  }
}

export function hasCode(error: unknown, ...codes: ErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

export function isGone(error: unknown): boolean {
  return hasCode(error, 'not_found', 'book_not_found');
}

/** Whether the same request may well succeed later. */
export function isTemporary(error: unknown): boolean {
  return hasCode(error, 'offline', 'try_later', 'internal_error', 'too_many_requests');
}
