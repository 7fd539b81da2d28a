import type { ReactElement } from 'react';
import type { Option } from '../Option';
import { SegmentedControl } from '../SegmentedControl';
import { FieldFrame, type FieldProps } from './FieldFrame';

interface SegmentedFieldProps<T> extends FieldProps {
  options: readonly Option<T>[];
  value: T;
  onChange: (value: T) => void;
}

export function SegmentedField<T extends string>({
  options,
  value,
  onChange,
  ...field
}: SegmentedFieldProps<T>): ReactElement {
  return (
    <FieldFrame {...field}>
      <SegmentedControl options={options} value={value} onChange={onChange} isDisabled={field.isDisabled} />
    </FieldFrame>
  );
}
