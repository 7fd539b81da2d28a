import type { ReactElement } from 'react';
import { Column } from '../../components/layout/Stack';
import { StateMessage } from '../../components/layout/StateMessage';
import { CardSeparator } from '../../components/lists/CardSeparator';
import { LastUpdated } from '../../components/lists/LastUpdated';
import { VirtualList } from '../../components/lists/VirtualList';
import { Notice } from '../../components/Notice';
import { useLocale } from '../../locales/LocaleProvider';
import { useFocusedSelector } from '../../navigation/useFocusedSelector';
import { refreshSession } from '../../session/refreshSession';
import { useSession } from '../../session/SessionProvider';
import { selectCatalogSyncedAtMs } from '../../store/catalog/selectors';
import { selectDrafts } from '../../store/drafts/selectors';
import { useAppSelector } from '../../store/hooks';
import { DraftCard } from './DraftCard';
import { SaveFailedNotice } from './SaveFailedNotice';

function StorageNotices(): ReactElement {
  const { getText } = useLocale();
  const unreadableCount = useAppSelector((state) => state.drafts.unreadableCount);
  return (
    <Column gap={0}>
      <SaveFailedNotice />
      {unreadableCount > 0 && (
        <Notice
          tone="danger"
          title={getText('drafts.unreadable', { count: unreadableCount })}
          message={getText('drafts.unreadableHint')}
        />
      )}
      <CardSeparator />
    </Column>
  );
}

export function DraftList(): ReactElement {
  const { getText } = useLocale();
  const session = useSession();
  const drafts = useFocusedSelector(selectDrafts);
  const syncedAtMs = useAppSelector(selectCatalogSyncedAtMs);

  return (
    <>
      <VirtualList
        data={drafts}
        keyExtractor={(draft) => draft.id}
        renderItem={({ item }) => <DraftCard draft={item} />}
        onRefresh={() => refreshSession(session)}
        ItemSeparatorComponent={CardSeparator}
        ListHeaderComponent={StorageNotices}
        ListEmptyComponent={
          <StateMessage
            icon="file-document-edit-outline"
            title={getText('drafts.emptyTitle')}
            message={getText('drafts.emptyMessage')}
          />
        }
      />
      {syncedAtMs !== null && <LastUpdated timestampMs={syncedAtMs} />}
    </>
  );
}
