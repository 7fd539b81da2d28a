import type { FieldErrorCode, Problem, ProblemCode } from '../../src/services/api/schema';

export async function expectProblem(
  request: Promise<unknown>,
  status: number,
  code: ProblemCode,
  extensions: Partial<Problem> = {},
): Promise<void> {
  await expect(request).rejects.toHaveProperty(
    'problem',
    expect.objectContaining({ status, code, ...extensions }),
  );
}

export async function expectFieldError(
  request: Promise<unknown>,
  field: string,
  code: FieldErrorCode,
): Promise<void> {
  await expectProblem(request, 422, 'validation_failed', {
    errors: [expect.objectContaining({ field, code })],
  });
}

export const ANY_TIMESTAMP = expect.stringMatching(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{6}Z$/);
export const ANY_MEDIA_PATH = expect.stringMatching(/^\/media\//);
