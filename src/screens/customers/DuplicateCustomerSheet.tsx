import type { ReactElement } from 'react';
import { CustomerRow } from '../../components/CustomerRow';
import { RowGroup } from '../../components/layout/Card';
import { Sheet } from '../../components/overlays/Sheet';
import { Text } from '../../components/Text';
import { WriteButton } from '../../components/WriteButton';
import { useLocale } from '../../locales/LocaleProvider';
import { createThemedStyles } from '../../theme/theme';
import type { DuplicatePrompt } from './useCustomerCreation';

export function DuplicateCustomerSheet({ duplicates, onChoose }: DuplicatePrompt): ReactElement {
  const styles = useStyles();
  const { getText } = useLocale();
  return (
    <Sheet
      title={getText('customers.duplicate.title')}
      onClose={() => onChoose(undefined)}
      footer={
        <WriteButton
          variant="outline"
          label={getText('customers.duplicate.addAnother')}
          onPress={() => onChoose('create')}
        />
      }
    >
      <Text color="secondaryText">{getText('customers.duplicate.message')}</Text>
      <RowGroup style={styles.list}>
        {duplicates.map((customer) => (
          <CustomerRow key={customer.id} customer={customer} onPress={() => onChoose(customer)} />
        ))}
      </RowGroup>
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { borderWidth: 1, borderColor: colors.divider, backgroundColor: colors.highlight },
}));
