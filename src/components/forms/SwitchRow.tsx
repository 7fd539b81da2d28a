import type { ReactElement } from 'react';
import { Switch } from 'react-native-paper';
import { Icon, type IconName } from '../Icon';
import { ListRow } from '../lists/ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({
  title,
  subtitle,
  icon,
  value,
  onChange,
  isDisabled,
}: SwitchRowProps): ReactElement {
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={icon && <Icon name={icon} />}
      // The native Switch ignores aria-label.
      trailing={
        <Switch accessibilityLabel={title} value={value} onValueChange={onChange} disabled={isDisabled} />
      }
    />
  );
}
