import { number, object, type ObjectSchema, string, type StringSchema } from 'yup';
import { buildTextSchema } from '../../components/forms/fieldSchemas';
import { countCodePoints } from '../../domain/limits';
import type { MessageKey } from '../../locales/messages';
import type { PushAudience } from '../../services/api/schema';

/** In Unicode code points, as the server counts them. */
export const MAX_LENGTHS = { title: 60, body: 180 };

export interface MessageValues {
  audience: PushAudience;
  customerId: number | null;
  title: string;
  body: string;
}

function buildLimitedTextSchema(maxLength: number): StringSchema<string> {
  return buildTextSchema((text) => {
    const length = countCodePoints(text.trim());
    if (length === 0) return 'validation.required';
    return length > maxLength ? 'validation.too_long' : undefined;
  });
}

export const messageSchema: ObjectSchema<MessageValues> = object({
  audience: string<PushAudience>().required(),
  customerId: number()
    .nullable()
    .defined()
    .when('audience', {
      is: 'one',
      then: (schema) => schema.required('pushMessages.customerRequired' satisfies MessageKey),
    }),
  title: buildLimitedTextSchema(MAX_LENGTHS.title),
  body: buildLimitedTextSchema(MAX_LENGTHS.body),
});
