import type { ReactElement, ReactNode } from 'react';
import { Text } from '../Text';
import { Fill, Row } from './Stack';

/** `children` is a note or a text button at the end of the heading. */
export function SectionHeader({ title, children }: { title: string; children?: ReactNode }): ReactElement {
  return (
    <Row>
      <Fill>
        <Text role="heading" variant="section">
          {title}
        </Text>
      </Fill>
      {children}
    </Row>
  );
}
