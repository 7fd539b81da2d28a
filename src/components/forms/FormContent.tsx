import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ScrollContent } from '../layout/ScrollContent';
import { Column } from '../layout/Stack';

/** The scrolling body of a form. It ignores touches during a save, which would not include those edits. */
export function FormContent({
  isSaving,
  children,
}: {
  isSaving: boolean;
  children: ReactNode;
}): ReactElement {
  return (
    <ScrollContent>
      <Column gap={12} collapsable={false} style={isSaving && styles.saving}>
        {children}
      </Column>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({ saving: { opacity: 0.6, pointerEvents: 'none' } });
