import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Layout';
import { TextField, type TextFieldProps } from './TextField';

interface ComposerProps extends Pick<
  TextFieldProps,
  'label' | 'value' | 'onChangeText' | 'error' | 'trailing'
> {
  sendLabel: string;
  canSend: boolean;
  onSend: () => void;
}

/** A growing text field with a send button, for the footer of a thread. */
export function Composer({ sendLabel, canSend, onSend, ...fieldProps }: ComposerProps): ReactNode {
  return (
    <Row align="flex-end">
      <Column fill>
        <TextField
          {...fieldProps}
          isLabelHidden
          placeholder={fieldProps.label}
          multiline
          style={styles.input}
        />
      </Column>
      <IconButton
        icon={Send}
        shape="square"
        tone="primary"
        accessibilityLabel={sendLabel}
        isDisabled={!canSend}
        onPress={onSend}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 0, maxHeight: 120 } });
