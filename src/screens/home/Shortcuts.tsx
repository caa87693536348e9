import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, IconCircle, Row, Text, type IconType } from '../../components';
import { spacing, type Tone } from '../../theme';

interface Shortcut {
  label: string;
  icon: IconType;
  tone: Tone;
  onPress: () => void;
}

export function Shortcuts({ shortcuts }: { shortcuts: Shortcut[] }): ReactNode {
  return (
    <Row gap="md" align="stretch">
      {shortcuts.map(({ label, icon, tone, onPress }) => (
        <Card
          key={label}
          gap="sm"
          accessibilityLabel={label}
          onPress={onPress}
          style={styles.shortcut}
        >
          <IconCircle icon={icon} tone={tone} />
          <Text variant="caption" weight="semibold" align="center" maxFontSizeMultiplier={1.1}>
            {label}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  shortcut: { flex: 1, alignItems: 'center', paddingHorizontal: 0, paddingVertical: spacing.md },
});
