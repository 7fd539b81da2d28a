import type { ReactElement } from 'react';
import { useLocale } from '../locales/LocaleProvider';
import { IconButton } from './IconButton';
import { Row } from './layout/Stack';

interface MoveButtonsProps {
  /** Names the item for screen readers. */
  itemName: string;
  index: number;
  itemCount: number;
  onMove: (fromIndex: number, toIndex: number) => void;
  isDisabled?: boolean;
}

/** Reorders a list with taps, which works with one hand and with a screen reader. */
export function MoveButtons({
  itemName,
  index,
  itemCount,
  onMove,
  isDisabled,
}: MoveButtonsProps): ReactElement {
  const { getText } = useLocale();
  return (
    <Row gap={0}>
      <IconButton
        icon="arrow-up"
        color="primary"
        label={getText('common.moveUp', { name: itemName })}
        isDisabled={isDisabled || index === 0}
        onPress={() => onMove(index, index - 1)}
      />
      <IconButton
        icon="arrow-down"
        color="primary"
        label={getText('common.moveDown', { name: itemName })}
        isDisabled={isDisabled || index === itemCount - 1}
        onPress={() => onMove(index, index + 1)}
      />
    </Row>
  );
}
