import type { ReactElement } from 'react';
import { Column, Fill, Row } from '../../../components/layout/Stack';
import { Text } from '../../../components/Text';

export interface Change {
  key: string | number;
  name: string;
  description: string;
}

/** Lists products, each with a changed price or quantity. */
export function ChangeList({ changes }: { changes: readonly Change[] }): ReactElement {
  return (
    <Column>
      {changes.map(({ key, name, description }) => (
        <Row key={key} gap={12}>
          <Fill>
            <Text numberOfLines={2}>{name}</Text>
          </Fill>
          <Text weight="semibold" isNumeric>
            {description}
          </Text>
        </Row>
      ))}
    </Column>
  );
}
