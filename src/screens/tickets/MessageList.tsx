import { Fragment, type ReactElement, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { Column, Row } from '../../components/layout/Stack';
import { useRefreshControl } from '../../components/lists/useRefreshControl';
import { Text } from '../../components/Text';
import { useLocale } from '../../locales/LocaleProvider';
import type { Ticket, TicketMessage } from '../../services/api/schema';
import { PAGE_PADDING, radii } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { useAuthorName } from './authorNames';

function DayDivider({ label }: { label: string }): ReactElement {
  const styles = useStyles();
  return (
    <Row gap={12}>
      <View style={styles.dividerLine} />
      <Text role="heading" variant="caption" weight="semibold" color="mutedText">
        {label}
      </Text>
      <View style={styles.dividerLine} />
    </Row>
  );
}

function MessageBubble({ message, subject }: { message: TicketMessage; subject?: string }): ReactElement {
  const styles = useStyles();
  const { formatTime } = useLocale();
  const authorName = useAuthorName(message);
  const isFromStaff = message.author === 'staff';
  return (
    <Column gap={4} style={isFromStaff ? styles.staffMessage : styles.customerMessage}>
      <View style={[styles.bubble, isFromStaff ? styles.staffBubble : styles.customerBubble]}>
        {subject !== undefined && <Text weight="bold">{subject}</Text>}
        <Text selectable>{message.body}</Text>
      </View>
      <Text
        variant="caption"
        color="mutedText"
        style={styles.caption}
      >{`${authorName} · ${formatTime(message.sentAt)}`}</Text>
    </Column>
  );
}

interface MessageListProps {
  ticket: Ticket;
  onRefresh: () => Promise<unknown>;
}

/** Scrolls to the latest message when it opens, when one arrives and when the keyboard resizes it. */
export function MessageList({ ticket: { subject, messages }, onRefresh }: MessageListProps): ReactElement {
  const styles = useStyles();
  const { formatDay } = useLocale();
  const scrollViewRef = useRef<ScrollView>(null);
  const refreshControl = useRefreshControl(onRefresh);
  const scrollToLatest = (): void => scrollViewRef.current?.scrollToEnd({ animated: false });
  const days = messages.map(({ sentAt }) => formatDay(sentAt));

  return (
    <ScrollView
      ref={scrollViewRef}
      refreshControl={refreshControl}
      onLayout={scrollToLatest}
      onContentSizeChange={scrollToLatest}
      contentContainerStyle={styles.content}
    >
      {messages.map((message, index) => (
        <Fragment key={message.id}>
          {days[index] !== days[index - 1] && <DayDivider label={formatDay(message.sentAt)} />}
          <MessageBubble message={message} subject={index === 0 ? subject : undefined} />
        </Fragment>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { gap: 10, paddingHorizontal: PAGE_PADDING, paddingTop: 4, paddingBottom: 12 },
  dividerLine: { flex: 1, height: 1, backgroundColor: colors.divider },
  customerMessage: { alignItems: 'flex-start' },
  staffMessage: { alignItems: 'flex-end' },
  bubble: { maxWidth: '82%', paddingHorizontal: 14, paddingVertical: 10, borderRadius: radii.largeCard },
  customerBubble: { borderBottomLeftRadius: 4, backgroundColor: colors.surface },
  staffBubble: { borderBottomRightRadius: 4, backgroundColor: colors.summary },
  caption: { paddingHorizontal: 4 },
}));
