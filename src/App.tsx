import type { ReactNode } from 'react';
import { Text } from 'react-native';
import type { Services } from './services/types';

export function App(_props: { services: Services }): ReactNode {
  return <Text>Lamplight</Text>;
}
