import { Fragment, useId, useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { ThemeProvider, useTheme } from '../../theme';

// Overlays are views in the app's own window, not native modals: iOS cannot present a dialog, a
// picker or the share sheet while another modal is open or closing.

interface PortalEntry {
  content: ReactNode;
  isBlocking: boolean;
}

const usePortalStore = create<Record<string, PortalEntry>>(() => ({}));

interface PortalProps {
  /** Hides the screen underneath from screen readers. */
  isBlocking: boolean;
  children: ReactNode;
}

/** Renders `children` in the PortalHost. They keep the theme, but not the screen's route. */
export function Portal({ isBlocking, children }: PortalProps): ReactNode {
  const portalId = useId();
  const { colorScheme } = useTheme();

  useLayoutEffect(() => {
    const content = <ThemeProvider colorScheme={colorScheme}>{children}</ThemeProvider>;
    usePortalStore.setState({ [portalId]: { content, isBlocking } });
  }, [portalId, colorScheme, isBlocking, children]);

  useLayoutEffect(
    () => () => usePortalStore.setState(({ [portalId]: _, ...entries }) => entries, true),
    [portalId],
  );
  return null;
}

export function PortalHost({ children }: { children: ReactNode }): ReactNode {
  const entries = Object.entries(usePortalStore());
  const isBlocked = entries.some(([, entry]) => entry.isBlocking);
  return (
    <>
      <View aria-hidden={isBlocked} collapsable={false} style={styles.content}>
        {children}
      </View>
      {entries.map(([portalId, { content }]) => (
        <Fragment key={portalId}>{content}</Fragment>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
