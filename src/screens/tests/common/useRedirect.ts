import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useMainNavigation } from '../../../hooks/useMainNavigation';

/** Replaces the screen once `shouldRedirect`. It waits for focus: `replace` acts on the top screen. */
export function useRedirect(
  shouldRedirect: boolean,
  routeName: 'TestRunner' | 'Result',
  testId: string,
): void {
  const navigation = useMainNavigation();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (shouldRedirect && isFocused) {
      navigation.replace(routeName, { testId });
    }
  }, [shouldRedirect, isFocused, navigation, routeName, testId]);
}
