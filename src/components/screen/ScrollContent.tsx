import { useContext, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { spacing, type SpacingName } from '../../theme';
import { FooterHeightContext, useBottomPadding } from './screenInsets';

interface ScrollContentProps {
  gap?: SpacingName;
  children: ReactNode;
}

/** A Screen's scrolling body, with the gutter. It keeps the focused field above the keyboard. */
export function ScrollContent({ gap = 'md', children }: ScrollContentProps): ReactNode {
  const footerHeight = useContext(FooterHeightContext);
  const paddingBottom = useBottomPadding();
  return (
    <KeyboardAwareScrollView
      bottomOffset={footerHeight + spacing.xxl}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      tabIndex={0}
      contentContainerStyle={[styles.content, { gap: spacing[gap], paddingBottom }]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

export function wrapInScrollContent(children: ReactNode): ReactNode {
  return <ScrollContent>{children}</ScrollContent>;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
