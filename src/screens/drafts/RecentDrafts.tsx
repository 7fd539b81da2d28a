import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { RowGroup } from '../../components/layout/Card';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { Column } from '../../components/layout/Stack';
import { ListRow } from '../../components/lists/ListRow';
import { useLocale } from '../../locales/LocaleProvider';
import { openTab } from '../../navigation/actions';
import { useFocusedSelector } from '../../navigation/useFocusedSelector';
import { selectDrafts } from '../../store/drafts/selectors';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { DraftRow } from './DraftRow';
import { SaveFailedNotice } from './SaveFailedNotice';

const MAX_ROW_COUNT = 3;

export function RecentDrafts(): ReactElement {
  const { getText } = useLocale();
  const drafts = useFocusedSelector(selectDrafts);

  return (
    <Column gap={4}>
      <View style={styles.header}>
        <SectionHeader title={getText('drafts.toResume')}>
          {drafts.length > 0 && (
            <Button
              variant="text"
              label={getText('drafts.seeAll', { count: drafts.length })}
              onPress={() => openTab({ screen: 'Orders', params: { segment: 'drafts' } })}
            />
          )}
        </SectionHeader>
      </View>
      <SaveFailedNotice />
      <RowGroup>
        {drafts.length === 0 && (
          <ListRow
            title={getText('drafts.emptyTitle')}
            subtitle={getText('drafts.emptyMessage')}
            leading={<Icon name="file-document-edit-outline" />}
          />
        )}
        {drafts.slice(0, MAX_ROW_COUNT).map((draft) => (
          <DraftRow key={draft.id} draft={draft} />
        ))}
      </RowGroup>
    </Column>
  );
}

// The header keeps its height without its button, to line up with the column beside it.
const styles = StyleSheet.create({ header: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' } });
