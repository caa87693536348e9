import { formatIndiaIsoDate, formatIndiaIsoTime, parseIndiaDateTime } from '@lamplight/domain';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useAppScope';
import { useFormatters } from '../../hooks/useFormatters';
import { useTheme } from '../../theme';
import { Column, Row } from '../Layout';
import { Field, FieldButton, type FieldProps } from './Field';

type PickerMode = 'date' | 'time';

const WIDTH_SHARES: Record<PickerMode, number> = { date: 6, time: 5 };

interface DateTimeFieldProps extends FieldProps {
  mode?: PickerMode | 'datetime';
  value: number;
  minimumValue?: number;
  onChange: (value: number) => void;
}

export function DateTimeField({
  mode = 'datetime',
  value,
  minimumValue,
  onChange,
  ...fieldProps
}: DateTimeFieldProps): ReactNode {
  const { t, i18n } = useTranslation();
  const { DateTimePicker } = useServices();
  const { colorScheme } = useTheme();
  const { formatDay, formatTime } = useFormatters();
  const [pickerMode, setPickerMode] = useState<PickerMode | null>(null);

  const buttons = {
    date: { name: t('common.date'), valueText: formatDay(value), icon: Calendar },
    time: { name: t('common.timeOfDay'), valueText: formatTime(value), icon: Clock },
  };
  const modes: PickerMode[] = mode === 'datetime' ? ['date', 'time'] : [mode];

  function confirmValue(pickedValue: number): void {
    const date = formatIndiaIsoDate(pickerMode === 'date' ? pickedValue : value);
    const time = formatIndiaIsoTime(pickerMode === 'time' ? pickedValue : value);
    setPickerMode(null);
    onChange(parseIndiaDateTime(date, time));
  }

  return (
    <Field {...fieldProps}>
      <Row>
        {modes.map(buttonMode => (
          <Column key={buttonMode} style={{ flex: WIDTH_SHARES[buttonMode] }}>
            <FieldButton
              label={`${fieldProps.label}, ${buttons[buttonMode].name}`}
              valueText={buttons[buttonMode].valueText}
              icon={buttons[buttonMode].icon}
              hasError={Boolean(fieldProps.error)}
              onPress={() => setPickerMode(buttonMode)}
            />
          </Column>
        ))}
      </Row>
      {pickerMode && (
        <DateTimePicker
          mode={pickerMode}
          value={value}
          minimumValue={pickerMode === 'date' ? minimumValue : undefined}
          colorScheme={colorScheme}
          locale={`${i18n.language}-IN`}
          confirmLabel={t('common.done')}
          cancelLabel={t('common.cancel')}
          onConfirm={confirmValue}
          onCancel={() => setPickerMode(null)}
        />
      )}
    </Field>
  );
}
