import type { ReactElement } from 'react';
import { ListRow } from '../../components/lists/ListRow';
import { Text } from '../../components/Text';
import type { DraftOrder } from '../../domain/draft';
import { useSession } from '../../session/SessionProvider';
import { useAppTheme } from '../../theme/theme';
import { openDraft } from './openDraft';
import { useDraftSummary } from './useDraftSummary';

export function DraftRow({ draft }: { draft: DraftOrder }): ReactElement {
  const session = useSession();
  const { tones } = useAppTheme();
  const { contents, total, status } = useDraftSummary(draft);
  return (
    <ListRow
      title={draft.customerName}
      subtitle={contents}
      trailing={
        <Text weight="bold" isNumeric>
          {total}
        </Text>
      }
      onPress={() => openDraft(session, draft.id)}
    >
      <Text variant="caption" weight="semibold" style={{ color: tones[status.tone].text }}>
        {status.label}
      </Text>
    </ListRow>
  );
}
