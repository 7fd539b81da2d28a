import { type ReactElement, useRef, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { ErrorNotice } from '../../components/ErrorNotice';
import { TextField } from '../../components/forms/TextField';
import { useUnsavedChangesGuard } from '../../components/forms/useUnsavedChangesGuard';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/layout/Stack';
import { countCodePoints, MAX_NOTE_LENGTH } from '../../domain/limits';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocale } from '../../locales/LocaleProvider';
import { useTicketReplyMutation } from '../../queries/tickets';
import type { Ticket } from '../../services/api/schema';
import { useServices } from '../../services/ServicesContext';
import { radii } from '../../theme/metrics';
import { createThemedStyles, useAppTheme } from '../../theme/theme';
import { getFirstName } from './authorNames';

export function ReplyBox({ ticket }: { ticket: Ticket }): ReactElement {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const { getText } = useLocale();
  const { crypto } = useServices();
  const isOnline = useIsOnline();
  const mutation = useTicketReplyMutation(ticket.id);
  const [text, setText] = useState('');
  // A body keeps its key until the store confirms it, so a retry never posts it twice.
  const idempotencyKeysByBody = useRef(new Map<string, string>());
  const body = text.trim();
  const isTooLong = countCodePoints(body) > MAX_NOTE_LENGTH;
  const canSend = isOnline && body !== '' && !isTooLong;
  useUnsavedChangesGuard(body !== '');

  function clearSentText(): void {
    idempotencyKeysByBody.current.delete(body);
    // Text that was typed while the request was pending stays in the field.
    setText((currentText) => currentText.replace(body, '').trimStart());
  }

  function sendReply(): void {
    const idempotencyKey = idempotencyKeysByBody.current.get(body) ?? crypto.generateUuid();
    idempotencyKeysByBody.current.set(body, idempotencyKey);
    mutation.mutate({ idempotencyKey, body }, { onSuccess: clearSentText });
  }

  return (
    <>
      {body !== '' && <ErrorNotice error={mutation.error} />}
      <Row style={styles.row}>
        <TextField
          multiline
          label={getText('tickets.replyTo', { name: getFirstName(ticket.customerName) })}
          placeholder={getText('tickets.replyPlaceholder')}
          value={text}
          onChangeText={setText}
          error={isTooLong ? getText('validation.noteTooLong') : undefined}
          style={styles.field}
        />
        {mutation.isPending ? (
          <View style={styles.sendButton}>
            <ActivityIndicator aria-label={getText('common.loading')} color={colors.onButton} />
          </View>
        ) : (
          <IconButton
            icon="send"
            color="onButton"
            label={getText('tickets.send')}
            isDisabled={!canSend}
            onPress={sendReply}
            style={[styles.sendButton, !canSend && styles.disabled]}
          />
        )}
      </Row>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { alignItems: 'flex-end' },
  field: { flex: 1 },
  sendButton: {
    width: 48,
    height: 48,
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.button,
  },
  disabled: { backgroundColor: colors.disabled },
}));
