import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../theme';
import { Button } from './Button';
import { Row } from './Layout';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  action?: { label: string; onPress: () => void };
}

export function SectionHeader({ title, action }: SectionHeaderProps): ReactNode {
  return (
    <Row style={styles.header}>
      <Text variant="heading" role="heading" fill>
        {title}
      </Text>
      {action && (
        <Button variant="text" {...action} accessibilityLabel={`${action.label}: ${title}`} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.touchTarget, marginBottom: -spacing.sm },
});
