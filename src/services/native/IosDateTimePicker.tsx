import { INDIA_TIME_ZONE } from '@lamplight/domain';
import SystemPicker from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { Button, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { darkColors, lightColors } from '../../theme/colors';
import { radii, spacing } from '../../theme/tokens';
import type { DateTimePickerProps } from '../device';

/** iOS's picker is an inline control, so this adds the sheet and its buttons. */
export function IosDateTimePicker(props: DateTimePickerProps): ReactNode {
  const { mode, value, minimumValue, colorScheme, onCancel } = props;
  // The picker shows minimumDate for an earlier value, but emits no change for it.
  const [selectedValue, setSelectedValue] = useState(Math.max(value, minimumValue ?? value));
  const colors = colorScheme === 'dark' ? darkColors : lightColors;
  const insets = useSafeAreaInsets();

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View style={[styles.backdrop, { backgroundColor: colors.scrim }]}>
        <Pressable accessible={false} style={StyleSheet.absoluteFill} onPress={onCancel} />
        <View
          style={[styles.sheet, { backgroundColor: colors.card, paddingBottom: insets.bottom }]}
        >
          <View style={styles.toolbar}>
            <Button title={props.cancelLabel} color={colors.textSecondary} onPress={onCancel} />
            <Button
              title={props.confirmLabel}
              color={colors.accent}
              onPress={() => props.onConfirm(selectedValue)}
            />
          </View>
          <SystemPicker
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            value={new Date(selectedValue)}
            minimumDate={minimumValue === undefined ? undefined : new Date(minimumValue)}
            timeZoneName={INDIA_TIME_ZONE}
            locale={props.locale}
            themeVariant={colorScheme}
            accentColor={colors.accent}
            style={styles.picker}
            onValueChange={(_event, date) => setSelectedValue(date.getTime())}
          />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end' },
  sheet: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  toolbar: { flexDirection: 'row', justifyContent: 'space-between', padding: spacing.md },
  picker: { alignSelf: 'center' },
});
