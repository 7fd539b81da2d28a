import type { ReactElement } from 'react';
import { Divider } from 'react-native-paper';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Column, Fill, Row } from '../../components/layout/Stack';
import { StripedCard } from '../../components/layout/StripedCard';
import { useConfirmation } from '../../components/overlays/ConfirmationProvider';
import { showToast } from '../../components/overlays/toast';
import { StatusBadge } from '../../components/StatusBadge';
import { Text } from '../../components/Text';
import type { DraftOrder } from '../../domain/draft';
import { useLocale } from '../../locales/LocaleProvider';
import { useSession } from '../../session/SessionProvider';
import { addDraft, deleteDraft } from '../../store/drafts/slice';
import { useAppDispatch } from '../../store/hooks';
import { openDraft } from './openDraft';
import { useDraftSummary } from './useDraftSummary';

export function DraftCard({ draft }: { draft: DraftOrder }): ReactElement {
  const { getText, formatDateTime } = useLocale();
  const session = useSession();
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const { contents, total, status } = useDraftSummary(draft);
  const name = draft.customerName;

  async function confirmDelete(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: getText('drafts.deleteTitle'),
      message: getText(
        draft.isPossiblySubmitted ? 'drafts.deletePossiblySubmitted' : 'drafts.deleteMessage',
        { name },
      ),
      confirmLabel: getText('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    dispatch(deleteDraft(draft.id));
    showToast({
      title: getText('drafts.deleted'),
      icon: 'trash-can-outline',
      action: { label: getText('common.undo'), onPress: () => dispatch(addDraft(draft)) },
    });
  }

  return (
    <StripedCard tone={status.tone}>
      <Column gap={0}>
        <Row>
          <Fill>
            <Text variant="item" numberOfLines={2}>
              {name}
            </Text>
          </Fill>
          <Text variant="item" weight="bold" isNumeric>
            {total}
          </Text>
        </Row>
        <Text color="secondaryText" numberOfLines={2}>
          {contents}
        </Text>
      </Column>
      <Column gap={12}>
        <Row>
          <StatusBadge {...status} />
        </Row>
        <Divider />
      </Column>
      <Row gap={4}>
        <Fill>
          <Text variant="caption" color="mutedText">
            {getText('drafts.edited', { time: formatDateTime(draft.updatedAt) })}
          </Text>
        </Fill>
        <IconButton
          icon="trash-can-outline"
          color="secondaryText"
          label={getText('drafts.deleteFor', { name })}
          onPress={confirmDelete}
        />
        <Button
          isCompact
          variant="tonal"
          label={getText('drafts.resume')}
          accessibilityLabel={getText('drafts.resumeFor', { name })}
          onPress={() => openDraft(session, draft.id)}
        />
      </Row>
    </StripedCard>
  );
}
