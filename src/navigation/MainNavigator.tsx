import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';
import { adminScreens } from './routes/admin';
import { authoringScreens } from './routes/authoring';
import { classScreens } from './routes/classes';
import { feeScreens } from './routes/fees';
import { messagingScreens } from './routes/messaging';
import { parentScreens } from './routes/parents';
import { performanceScreens } from './routes/performance';
import { reportScreens } from './routes/reports';
import { settingsScreens } from './routes/settings';
import { studyScreens } from './routes/study';
import { testScreens } from './routes/tests';
import { STACK_OPTIONS } from './stackOptions';
import { TabNavigator } from './TabNavigator';
import type { MainRoutes } from './types';

const Stack = createNativeStackNavigator<MainRoutes>();

const screenEntries = Object.entries({
  ...adminScreens,
  ...authoringScreens,
  ...classScreens,
  ...feeScreens,
  ...messagingScreens,
  ...parentScreens,
  ...performanceScreens,
  ...reportScreens,
  ...settingsScreens,
  ...studyScreens,
  ...testScreens,
}) as [keyof MainRoutes, ComponentType][];

export function MainNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {screenEntries.map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}
