import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from './Layout';
import { SectionGroupContext, type ErrorState, type RegisterSection } from './sectionGroupContext';
import { StateView } from './StateView';

interface SectionGroupProps {
  /** Shown above the combined error: the part of `children` that needs no data. */
  errorHeader?: ReactNode;
  children: ReactNode;
}

/** Shows one error, which retries them all, when every StateView in `children` has failed. */
export function SectionGroup({ errorHeader, children }: SectionGroupProps): ReactNode {
  const [sections, setSections] = useState<Record<string, ErrorState | null>>({});
  const registerSection = useCallback<RegisterSection>((sectionId, errorState) => {
    setSections(current => ({ ...current, [sectionId]: errorState }));
    return () =>
      setSections(current =>
        Object.fromEntries(Object.entries(current).filter(([id]) => id !== sectionId)),
      );
  }, []);

  const errorStates = Object.values(sections).filter(state => state !== null);
  const sharedState =
    errorStates.length === Object.keys(sections).length ? errorStates[0] : undefined;
  const retryAll = (): void => errorStates.forEach(({ retry }) => retry());

  return (
    <>
      {/* The sections own their subscriptions, so they stay mounted. */}
      <Column style={sharedState && styles.hidden}>
        <SectionGroupContext value={registerSection}>{children}</SectionGroupContext>
      </Column>
      {sharedState && (
        <>
          {errorHeader}
          <StateView state={{ ...sharedState, retry: retryAll }}>{() => null}</StateView>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
