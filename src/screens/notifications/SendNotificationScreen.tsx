import { yupResolver } from '@hookform/resolvers/yup';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useUnsavedChangesGuard } from '../../components/forms/useUnsavedChangesGuard';
import { BackButton, MenuBackButton } from '../../components/layout/BackButton';
import { CatalogGate } from '../../components/layout/CatalogGate';
import { Screen } from '../../components/layout/Screen';
import { StateMessage } from '../../components/layout/StateMessage';
import { Notice } from '../../components/Notice';
import { SegmentedControl } from '../../components/SegmentedControl';
import { WriteButton } from '../../components/WriteButton';
import { useLocale } from '../../locales/LocaleProvider';
import type { StackScreenProps } from '../../navigation/types';
import { hasErrorCode } from '../../services/api/errors';
import { selectCustomers } from '../../store/catalog/selectors';
import { useAppSelector } from '../../store/hooks';
import { PAGE_PADDING } from '../../theme/metrics';
import { MessageFields } from './MessageFields';
import { messageSchema, type MessageValues } from './messageForm';
import { SentMessageList } from './SentMessageList';
import { useSendMessage } from './useSendMessage';

const SEGMENTS = ['compose', 'history'] as const;

function SendErrorNotice({ error }: { error: Error }): ReactElement {
  const { getText, describeError } = useLocale();
  return hasErrorCode(error, 'idempotency_key_reused') ? (
    <Notice
      tone="warning"
      title={getText('pushMessages.alreadySentTitle')}
      message={getText('pushMessages.alreadySentMessage')}
    />
  ) : (
    <Notice tone="danger" title={describeError(error)} message={getText('pushMessages.failedMessage')} />
  );
}

export function SendNotificationScreen({ route }: StackScreenProps<'SendNotification'>): ReactElement {
  const { getText } = useLocale();
  const customerId = route.params?.customerId ?? null;
  const hasCustomers = useAppSelector((state) => selectCustomers(state).length > 0);
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('compose');
  const { control, formState, handleSubmit, reset } = useForm<MessageValues>({
    resolver: yupResolver(messageSchema),
    defaultValues: { audience: customerId === null ? 'all' : 'one', customerId, title: '', body: '' },
  });
  const { confirmAndSend, isSending, error } = useSendMessage(() => {
    reset();
    setSegment('history');
  });
  useUnsavedChangesGuard(Boolean(formState.dirtyFields.title || formState.dirtyFields.body));
  const isComposing = segment === 'compose';

  return (
    <Screen
      title={getText('navigation.sendNotification')}
      leading={customerId === null ? <MenuBackButton /> : <BackButton />}
      isForm={isComposing}
      footer={
        isComposing &&
        hasCustomers && (
          <>
            {error && <SendErrorNotice error={error} />}
            <WriteButton
              icon="send-outline"
              label={getText('pushMessages.send')}
              isLoading={isSending}
              onPress={handleSubmit(confirmAndSend)}
            />
          </>
        )
      }
    >
      <SegmentedControl
        options={SEGMENTS.map((value) => ({ value, label: getText(`pushMessages.${value}`) }))}
        value={segment}
        onChange={setSegment}
        style={styles.segments}
      />
      {isComposing ? (
        <CatalogGate>
          {hasCustomers ? (
            <MessageFields control={control} />
          ) : (
            <StateMessage
              icon="account-multiple-outline"
              title={getText('pushMessages.noCustomersTitle')}
              message={getText('pushMessages.noCustomersMessage')}
            />
          )}
        </CatalogGate>
      ) : (
        <SentMessageList />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ segments: { marginHorizontal: PAGE_PADDING, marginBottom: 12 } });
