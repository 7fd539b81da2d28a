import { useState } from 'react';
import { useConfirmation } from '../../components/overlays/ConfirmationProvider';
import { showToast } from '../../components/overlays/toast';
import { useLocale } from '../../locales/LocaleProvider';
import { useSendPushMessageMutation } from '../../queries/pushMessages';
import { hasErrorCode } from '../../services/api/errors';
import type { PushMessage } from '../../services/api/schema';
import { useServices } from '../../services/ServicesContext';
import { useSession } from '../../session/SessionProvider';
import { selectCustomers } from '../../store/catalog/selectors';
import { useAppSelector } from '../../store/hooks';
import type { MessageValues } from './messageForm';
import { MessagePreview } from './MessagePreview';
import { useDeliveryText } from './useDeliveryText';

interface MessageSender {
  confirmAndSend: (values: MessageValues) => Promise<void>;
  isSending: boolean;
  error: Error | null;
}

export function useSendMessage(onSent: () => void): MessageSender {
  const { getText, formatNumber } = useLocale();
  const { crypto } = useServices();
  const { demo } = useSession().connection;
  const customers = useAppSelector(selectCustomers);
  const requestConfirmation = useConfirmation();
  const getDeliveryText = useDeliveryText();
  const { mutate: sendMessage, isPending, error } = useSendPushMessageMutation();
  // It outlives a failure, even if the text is edited, so the store can tell a retry from a new message.
  const [messageId, setMessageId] = useState(() => crypto.generateUuid());

  function getConfirmationTitle(customerId: number | null): string {
    const company = customers.find(({ id }) => id === customerId)?.company;
    if (company !== undefined) return getText('pushMessages.confirmOne', { company });
    const count = customerId === null ? customers.length : 1;
    return getText('pushMessages.confirmAll', { count, number: formatNumber(count) });
  }

  function handleSuccess(message: PushMessage): void {
    const count = message.recipientCount;
    const title = getText('pushMessages.sent', { count, number: formatNumber(count) });
    const deliveryText = getDeliveryText(message);
    showToast(demo ? { title: deliveryText, icon: 'information-outline' } : { title, message: deliveryText });
    setMessageId(crypto.generateUuid());
    onSent();
  }

  function handleError(sendError: Error): void {
    if (hasErrorCode(sendError, 'idempotency_key_reused')) setMessageId(crypto.generateUuid());
  }

  async function confirmAndSend(values: MessageValues): Promise<void> {
    const message = {
      id: messageId,
      audience: values.audience,
      customerId: values.audience === 'one' ? values.customerId : null,
      title: values.title.trim(),
      body: values.body.trim(),
    };
    const isConfirmed = await requestConfirmation({
      title: getConfirmationTitle(message.customerId),
      message: getText('pushMessages.confirmMessage'),
      details: <MessagePreview title={message.title} body={message.body} />,
      confirmLabel: getText('pushMessages.confirm'),
    });
    if (isConfirmed) sendMessage(message, { onSuccess: handleSuccess, onError: handleError });
  }

  return { confirmAndSend, isSending: isPending, error };
}
