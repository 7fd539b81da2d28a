import { isAxiosError } from 'axios';
import type { Problem, ProblemCode } from './schema';

/** Failures for which the store sent no problem document. */
type ClientErrorCode = 'no_connection' | 'plugin_missing' | 'unexpected_response';
export type ApiErrorCode = ProblemCode | ClientErrorCode;

/** A reverse proxy answers with these while the store behind it is down. */
const GATEWAY_STATUSES = [502, 503, 504];

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
    readonly problem?: Problem,
  ) {
    super(message);
    this.name = 'ApiError';
  }
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

function isProblem(body: unknown): body is Problem {
  return typeof body === 'object' && body !== null && 'code' in body && 'status' in body && 'title' in body;
}

export function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (!isAxiosError(error)) return new ApiError('unexpected_response', String(error));
  if (!error.response) return new ApiError('no_connection', error.message);

  const { status, data } = error.response;
  if (isProblem(data)) return new ApiError(data.code, data.detail, data);
  if (status === 404 || status === 405) return new ApiError('plugin_missing', error.message);
  if (GATEWAY_STATUSES.includes(status)) return new ApiError('no_connection', error.message);
  return new ApiError('unexpected_response', error.message);
}
