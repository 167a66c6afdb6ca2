import { STATUS_CODES } from 'node:http';

import type { Problem } from '@festival-tables/domain';

const STATUS_BY_CODE = {
  invalid_request: 400,
  unauthorized: 401,
  not_found: 404,
  alert_limit_reached: 409,
  no_device: 409,
  body_too_large: 413,
  unsupported_media_type: 415,
  rate_limited: 429,
  internal_error: 500,
  database_unavailable: 503,
  too_many_streams: 503,
};

const MAX_FIELD_ERROR_COUNT = 20;

export type FieldError = NonNullable<Problem['errors']>[number];

/** Thrown by a route or hook to answer with an `application/problem+json` response. */
export class ProblemError extends Error {
  override readonly name = 'ProblemError';
  readonly problem: Problem;

  constructor(code: keyof typeof STATUS_BY_CODE, detail: string, errors?: FieldError[]) {
    super(detail);
    const status = STATUS_BY_CODE[code];
    this.problem = { status, code, title: STATUS_CODES[status] ?? code, detail, errors };
  }
}

export function createValidationProblem(fieldErrors: readonly FieldError[]): ProblemError {
  const errors = fieldErrors.slice(0, MAX_FIELD_ERROR_COUNT);
  const detail = errors.map(({ field, message }) => `${field}: ${message}`).join('; ');
  return new ProblemError('invalid_request', detail, errors);
}
