import { formatIndiaIsoDate, formatIndiaIsoTime, parseIndiaDateTime } from '@lamplight/domain';
import { useState, type FormEvent, type ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import type { DateTimePickerProps } from '../../../src/services/device';

export function DateTimePicker(props: DateTimePickerProps): ReactNode {
  const { mode, value, minimumValue, colorScheme, onConfirm, onCancel } = props;
  const [fields, setFields] = useState({
    date: formatIndiaIsoDate(value),
    time: formatIndiaIsoTime(value),
  });
  // Android's time dialog has no minimum, so only the date is constrained.
  const minimumDate =
    mode === 'date' && minimumValue !== undefined ? formatIndiaIsoDate(minimumValue) : undefined;

  function handleSubmit(event: FormEvent): void {
    event.preventDefault();
    onConfirm(parseIndiaDateTime(fields.date, fields.time));
  }

  return (
    <Modal transparent aria-label="System picker" onRequestClose={onCancel}>
      <View style={styles.backdrop}>
        <div className="system-dialog" style={{ colorScheme }}>
          <form data-testid="system-picker" onSubmit={handleSubmit}>
            <label>
              {mode === 'date' ? 'Date' : 'Time'}
              <input
                required
                type={mode}
                min={minimumDate}
                value={fields[mode]}
                onChange={event => setFields({ ...fields, [mode]: event.target.value })}
              />
            </label>
            <button type="submit">{props.confirmLabel}</button>
            <button type="button" onClick={onCancel}>
              {props.cancelLabel}
            </button>
          </form>
        </div>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: 'rgba(0, 0, 0, 0.4)',
  },
});
