import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceRow } from '../ChoiceRow';
import { RowGroup } from '../ListRow';
import { Sheet } from '../overlay/Sheet';
import type { Option } from '../Pills';
import { Field, FieldButton, type FieldProps } from './Field';

interface SelectFieldProps<Value> extends FieldProps {
  options: readonly (Option<Value> & { description?: string })[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function SelectField<Value extends string | number>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find(option => option.value === value);

  return (
    <Field {...fieldProps}>
      <FieldButton
        label={fieldProps.label}
        valueText={selectedOption?.label ?? t('common.select')}
        isPlaceholder={!selectedOption}
        hasError={Boolean(fieldProps.error)}
        icon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isVisible={isOpen} onClose={() => setIsOpen(false)} title={fieldProps.label}>
        <RowGroup>
          {options.map(option => (
            <ChoiceRow
              key={option.value}
              title={option.label}
              subtitle={option.description}
              isSelected={option.value === value}
              onPress={() => {
                setIsOpen(false);
                onChange(option.value);
              }}
            />
          ))}
        </RowGroup>
      </Sheet>
    </Field>
  );
}
