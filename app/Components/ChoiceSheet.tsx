import type { ReactElement, ReactNode } from 'react';
import { Row, type RowProps } from './Row';
import { RowGroup } from './RowGroup';
import { Sheet } from './Sheet';

export interface Choice<Value> extends Pick<
  RowProps,
  'label' | 'icon' | 'description' | 'hasProBadge'
> {
  value: Value;
}

interface ChoiceSheetProps<Value> {
  title: string;
  choices: readonly Choice<Value>[];
  selectedValue: Value;
  /** Called after `onClose`. */
  onSelect: (value: Value) => void;
  onClose: () => void;
  /** Shown under the choices. */
  children?: ReactNode;
}

export function ChoiceSheet<Value>({
  title,
  choices,
  selectedValue,
  onSelect,
  onClose,
  children,
}: ChoiceSheetProps<Value>): ReactElement {
  function selectValue(value: Value): void {
    onClose();
    onSelect(value);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        {choices.map(({ value, ...rowProps }) => (
          <Row
            key={rowProps.label}
            {...rowProps}
            isSelected={value === selectedValue}
            onPress={() => selectValue(value)}
          />
        ))}
      </RowGroup>
      {children}
    </Sheet>
  );
}
