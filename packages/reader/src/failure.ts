export type Failure = 'damaged' | 'locked' | 'too-large';

export class BookError extends Error {
  constructor(
    readonly failure: Failure,
    detail: string,
  ) {
    super(detail);
  }
}

export function failureOf(error: unknown): Failure {
  return error instanceof BookError ? error.failure : 'damaged';
}
