import { INDIA_TIME_ZONE } from '@lamplight/domain';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import type { DateTimePickerProps } from '../device';

/** Uses the imperative API: the library's component resets its dialog when a handler changes. */
export function AndroidDateTimePicker(props: DateTimePickerProps): ReactNode {
  const { mode, value, minimumValue } = props;
  const confirmValue = useEffectEvent(props.onConfirm);
  const cancelPicker = useEffectEvent(props.onCancel);

  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      value: new Date(value),
      minimumDate: minimumValue === undefined ? undefined : new Date(minimumValue),
      timeZoneName: INDIA_TIME_ZONE,
      is24Hour: false,
      positiveButton: { label: props.confirmLabel },
      negativeButton: { label: props.cancelLabel },
      onValueChange: (_event, date) => confirmValue(date.getTime()),
      onDismiss: () => cancelPicker(),
    });
  });

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}
