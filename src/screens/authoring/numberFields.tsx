import { formatMarks, normalizeDigits, parseMarks } from '@lamplight/domain';
import { useState, type ReactNode } from 'react';
import { TextField, type TextFieldProps } from '../../components';

interface NumberFieldProps extends Omit<TextFieldProps, 'value' | 'onChange' | 'onChangeText'> {
  /** Null while the text is blank or unreadable. */
  value: number | null;
  onChange: (value: number | null) => void;
}

interface NumberFormat {
  parse: (text: string) => number | null;
  format: (value: number) => string;
}

/** Shows what was typed, such as `1/`, until `value` is changed from outside. */
function NumberField({
  value,
  onChange,
  parse,
  format,
  ...fieldProps
}: NumberFieldProps & NumberFormat): ReactNode {
  const [typedText, setTypedText] = useState('');
  const formattedValue = value === null ? '' : format(value);
  return (
    <TextField
      selectTextOnFocus
      autoCorrect={false}
      {...fieldProps}
      value={parse(typedText) === value ? typedText : formattedValue}
      onChangeText={text => {
        setTypedText(text);
        onChange(parse(text));
      }}
    />
  );
}

function parseWholeNumber(text: string): number | null {
  const digits = normalizeDigits(text).trim();
  return /^\d+$/.test(digits) && Number(digits) > 0 ? Number(digits) : null;
}

/** For a positive whole number. */
export function CountField(props: NumberFieldProps): ReactNode {
  return (
    <NumberField
      keyboardType="number-pad"
      maxLength={3}
      {...props}
      parse={parseWholeNumber}
      format={String}
    />
  );
}

/** The keyboard has a slash, for a value such as `1/3`. */
export function MarksField(props: NumberFieldProps): ReactNode {
  return (
    <NumberField
      keyboardType="numbers-and-punctuation"
      maxLength={7}
      {...props}
      parse={parseMarks}
      format={formatMarks}
    />
  );
}
