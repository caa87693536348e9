import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

/** A FlashList cell that drops late layout events, for which FlashList throws on a stale index. */
export function ListCell({ onLayout, ...viewProps }: ViewProps): ReactNode {
  const onLayoutRef = useRef(onLayout);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  });
  return <View {...viewProps} onLayout={event => onLayoutRef.current?.(event)} />;
}
