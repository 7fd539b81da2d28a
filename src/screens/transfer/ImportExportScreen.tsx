import { useNavigation } from '@react-navigation/native';
import dayjs from 'dayjs';
import { type ReactElement, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { Hint } from '../../components/Hint';
import { Icon } from '../../components/Icon';
import { MenuBackButton } from '../../components/layout/BackButton';
import { RowGroup } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { ListRow } from '../../components/lists/ListRow';
import { useErrorToast } from '../../components/overlays/useErrorToast';
import { ISO_DATE_FORMAT } from '../../domain/dateRange';
import { useLocale } from '../../locales/LocaleProvider';
import { useShareFileMutation } from '../../queries/files';
import { buildExportFile } from '../../services/api/transfer';
import { useAppTheme } from '../../theme/theme';
import { OrderExportSheet } from './OrderExportSheet';
import { TransferGate } from './TransferGate';

const RESOURCES = [
  { resource: 'products', icon: 'tag-outline' },
  { resource: 'customers', icon: 'account-multiple-outline' },
] as const;

function ExportRow({ resource, icon }: (typeof RESOURCES)[number]): ReactElement {
  const { colors } = useAppTheme();
  const { getText } = useLocale();
  const showErrorToast = useErrorToast();
  const mutation = useShareFileMutation();

  function exportRecords(): void {
    const title = `${getText(`navigation.${resource}`)} ${dayjs().format(ISO_DATE_FORMAT)}`;
    mutation.mutate(buildExportFile(resource, title), { onError: showErrorToast });
  }

  return (
    <ListRow
      title={getText(`transfer.exportTitle.${resource}`)}
      subtitle={getText(`transfer.exportHint.${resource}`)}
      leading={<Icon name={icon} />}
      trailing={mutation.isPending && <ActivityIndicator color={colors.primary} />}
      onPress={mutation.isPending ? undefined : exportRecords}
    />
  );
}

export function ImportExportScreen(): ReactElement {
  const navigation = useNavigation();
  const { getText } = useLocale();
  const [isChoosingRange, setIsChoosingRange] = useState(false);

  return (
    <Screen title={getText('navigation.importExport')} leading={<MenuBackButton />}>
      <TransferGate>
        <ScrollContent>
          <SectionHeader title={getText('transfer.import')} />
          <RowGroup>
            {RESOURCES.map(({ resource, icon }) => (
              <ListRow
                key={resource}
                title={getText(`transfer.importTitle.${resource}`)}
                subtitle={getText(`transfer.importHint.${resource}`)}
                leading={<Icon name={icon} />}
                onPress={() => navigation.navigate('Import', { resource })}
              />
            ))}
          </RowGroup>
          <SectionHeader title={getText('transfer.export')} />
          <RowGroup>
            {RESOURCES.map((entry) => (
              <ExportRow key={entry.resource} {...entry} />
            ))}
            <ListRow
              title={getText('transfer.exportTitle.orders')}
              subtitle={getText('transfer.exportHint.orders')}
              leading={<Icon name="clipboard-text-outline" />}
              onPress={() => setIsChoosingRange(true)}
            />
          </RowGroup>
          <Hint text={getText('transfer.roundTripHint')} />
        </ScrollContent>
        {isChoosingRange && <OrderExportSheet onClose={() => setIsChoosingRange(false)} />}
      </TransferGate>
    </Screen>
  );
}
