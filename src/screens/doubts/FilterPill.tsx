import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { ChoiceRow, Pill, RowGroup, Sheet, type Option } from '../../components';

interface FilterPillProps<Value> {
  title: string;
  /** The first option is the default. */
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function FilterPill<Value>({
  title,
  options,
  value,
  onChange,
}: FilterPillProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Pill
        role="button"
        icon={ChevronDown}
        label={options.find(option => option.value === value)?.label ?? title}
        isSelected={value !== options[0]?.value}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isVisible={isOpen} onClose={() => setIsOpen(false)} title={title}>
        <RowGroup>
          {options.map(option => (
            <ChoiceRow
              key={String(option.value)}
              title={option.label}
              isSelected={option.value === value}
              onPress={() => {
                setIsOpen(false);
                onChange(option.value);
              }}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
