import type { ReactNode } from 'react';
import { selectIsCatalogReady } from '../../store/catalog/selectors';
import { useAppSelector } from '../../store/hooks';
import { CatalogGate } from './CatalogGate';
import { Screen } from './Screen';

/** A `CatalogGate` around a whole screen, for a form whose initial values come from the catalog. */
export function CatalogScreenGate({ title, children }: { title: string; children: ReactNode }): ReactNode {
  if (useAppSelector(selectIsCatalogReady)) return children;
  return (
    <Screen title={title}>
      <CatalogGate>{null}</CatalogGate>
    </Screen>
  );
}
