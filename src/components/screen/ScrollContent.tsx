import { useContext, type ReactNode, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { spacing, type SpacingName } from '../../theme';
import { FooterHeightContext, useBottomPadding } from './screenInsets';

interface ScrollContentProps {
  ref?: Ref<KeyboardAwareScrollViewRef>;
  gap?: SpacingName;
  children: ReactNode;
}

/** A Screen's scrolling body, with the gutter. It keeps the focused field above the keyboard. */
export function ScrollContent({ ref, gap = 'md', children }: ScrollContentProps): ReactNode {
  const footerHeight = useContext(FooterHeightContext);
  const paddingBottom = useBottomPadding();
  return (
    <KeyboardAwareScrollView
      ref={ref}
      bottomOffset={footerHeight + spacing.xxl}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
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
