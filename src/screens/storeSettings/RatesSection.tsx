import { type ReactElement, useMemo, useState } from 'react';
import { NameSheet } from '../../components/forms/NameSheet';
import { Icon } from '../../components/Icon';
import { Card, RowGroup } from '../../components/layout/Card';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { ListRow } from '../../components/lists/ListRow';
import { Text } from '../../components/Text';
import { WriteButton } from '../../components/WriteButton';
import { useLocale } from '../../locales/LocaleProvider';
import { useIsAdmin } from '../../queries/adminAccess';
import { useReferenceMutation } from '../../queries/referenceData';
import { createRate, deleteRate, updateRate } from '../../services/api/rates';
import type { Rate } from '../../services/api/schema';
import { selectCustomers, selectRates } from '../../store/catalog/selectors';
import { useAppSelector } from '../../store/hooks';
import { countOccurrences } from '../../utils/countOccurrences';

function RateSheet({ rate, onClose }: { rate: Rate | undefined; onClose: () => void }): ReactElement {
  const { getText } = useLocale();
  const saveMutation = useReferenceMutation((client, name: string) =>
    rate ? updateRate(client, rate.id, { name }) : createRate(client, { name }),
  );
  const deleteMutation = useReferenceMutation(deleteRate);

  return (
    <NameSheet
      title={getText(rate ? 'storeSettings.rates.edit' : 'storeSettings.rates.new')}
      initialName={rate?.name}
      onSave={saveMutation.mutateAsync}
      onClose={onClose}
      deletion={
        rate && {
          label: getText('storeSettings.rates.delete'),
          confirmation: {
            title: getText('storeSettings.rates.deleteTitle', { name: rate.name }),
            message: getText('common.deleteIfUnused'),
          },
          inUseMessage: getText('storeSettings.rates.inUse'),
          onDelete: () => deleteMutation.mutateAsync(rate.id).then(onClose),
        }
      }
    />
  );
}

export function RatesSection(): ReactElement {
  const { getText } = useLocale();
  const isAdmin = useIsAdmin();
  const rates = useAppSelector(selectRates);
  const customers = useAppSelector(selectCustomers);
  const customerCounts = useMemo(() => countOccurrences(customers.map(({ rateId }) => rateId)), [customers]);
  const [sheet, setSheet] = useState<{ rate?: Rate } | null>(null);

  return (
    <>
      <SectionHeader title={getText('storeSettings.rates.title')}>
        {isAdmin && (
          <WriteButton
            variant="text"
            icon="plus"
            label={getText('storeSettings.rates.add')}
            onPress={() => setSheet({})}
          />
        )}
      </SectionHeader>
      {rates.length === 0 ? (
        <Card>
          <Text color="secondaryText">{getText('storeSettings.rates.empty')}</Text>
        </Card>
      ) : (
        <RowGroup>
          {rates.map((rate) => (
            <ListRow
              key={rate.id}
              title={rate.name}
              subtitle={getText('storeSettings.rates.customerCount', {
                count: customerCounts.get(rate.id) ?? 0,
              })}
              leading={<Icon name="tag-multiple-outline" />}
              onPress={isAdmin ? () => setSheet({ rate }) : undefined}
            />
          ))}
        </RowGroup>
      )}
      {sheet && isAdmin && <RateSheet rate={sheet.rate} onClose={() => setSheet(null)} />}
    </>
  );
}
