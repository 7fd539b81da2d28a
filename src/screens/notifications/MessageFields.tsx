import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { FieldFrame, type FieldProps } from '../../components/forms/FieldFrame';
import { FormTextField } from '../../components/forms/FormFields';
import { Hint } from '../../components/Hint';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { countCodePoints } from '../../domain/limits';
import { useLocale } from '../../locales/LocaleProvider';
import { useDeliveryStatusQuery } from '../../queries/notificationSettings';
import { useSession } from '../../session/SessionProvider';
import { AudienceFields } from './AudienceFields';
import { MAX_LENGTHS, type MessageValues } from './messageForm';
import { MessagePreview } from './MessagePreview';

export function MessageFields({ control }: { control: Control<MessageValues> }): ReactElement {
  const { getText } = useLocale();
  const { demo } = useSession().connection;
  const { data: delivery } = useDeliveryStatusQuery();
  const title = useWatch({ control, name: 'title' }).trim();
  const body = useWatch({ control, name: 'body' }).trim();

  // The input's own `maxLength` counts UTF-16 units, and cuts pasted text without saying so.
  function buildCounter(text: string, limit: number): Pick<FieldProps, 'hint' | 'error'> {
    const length = countCodePoints(text);
    return length > limit
      ? { error: getText('pushMessages.tooLong', { length, limit }) }
      : { hint: getText('pushMessages.counter', { length, limit }) };
  }

  return (
    <ScrollContent>
      <AudienceFields control={control} />
      <FormTextField
        control={control}
        name="title"
        label={getText('pushMessages.title')}
        {...buildCounter(title, MAX_LENGTHS.title)}
      />
      <FormTextField
        control={control}
        name="body"
        multiline
        label={getText('pushMessages.body')}
        {...buildCounter(body, MAX_LENGTHS.body)}
      />
      <FieldFrame label={getText('pushMessages.preview')}>
        <MessagePreview title={title} body={body} />
      </FieldFrame>
      {delivery?.relayConfigured === false && (
        <Hint text={getText(demo ? 'pushMessages.demoHint' : 'pushMessages.inboxOnlyHint')} />
      )}
    </ScrollContent>
  );
}
