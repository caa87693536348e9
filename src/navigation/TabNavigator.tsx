import type { Role } from '@lamplight/domain';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactNode } from 'react';
import { useProfile } from '../hooks/useUserScope';
import { BatchesScreen } from '../screens/admin/BatchesScreen';
import { PeopleScreen } from '../screens/admin/PeopleScreen';
import { TeacherTestsScreen } from '../screens/authoring/TeacherTestsScreen';
import { ChatListScreen } from '../screens/chat/ChatListScreen';
import { ClassesScreen } from '../screens/classes/ClassesScreen';
import { DoubtsScreen } from '../screens/doubts/DoubtsScreen';
import { AdminFeesScreen } from '../screens/fees/AdminFeesScreen';
import { ParentFeesScreen } from '../screens/fees/ParentFeesScreen';
import { AdminHomeScreen } from '../screens/home/AdminHomeScreen';
import { StudentHomeScreen } from '../screens/home/StudentHomeScreen';
import { TeacherHomeScreen } from '../screens/home/TeacherHomeScreen';
import { ParentHomeScreen } from '../screens/parent/ParentHomeScreen';
import { MoreScreen } from '../screens/settings/MoreScreen';
import { InboxScreen } from '../screens/teacher/InboxScreen';
import { StudentTestsScreen } from '../screens/tests/StudentTestsScreen';
import { FloatingTabBar } from './FloatingTabBar';
import type { TabName, TabRoutes } from './types';

const Tabs = createBottomTabNavigator<TabRoutes>();

const TABS_BY_ROLE: Record<Role, [TabName, ComponentType][]> = {
  student: [
    ['Home', StudentHomeScreen],
    ['Classes', ClassesScreen],
    ['Tests', StudentTestsScreen],
    ['Doubts', DoubtsScreen],
    ['More', MoreScreen],
  ],
  teacher: [
    ['Home', TeacherHomeScreen],
    ['Classes', ClassesScreen],
    ['Tests', TeacherTestsScreen],
    ['Inbox', InboxScreen],
    ['More', MoreScreen],
  ],
  parent: [
    ['Home', ParentHomeScreen],
    ['Chat', ChatListScreen],
    ['Fees', ParentFeesScreen],
    ['More', MoreScreen],
  ],
  admin: [
    ['Home', AdminHomeScreen],
    ['Batches', BatchesScreen],
    ['People', PeopleScreen],
    ['Fees', AdminFeesScreen],
    ['More', MoreScreen],
  ],
};

export function TabNavigator(): ReactNode {
  const { role } = useProfile();
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={props => <FloatingTabBar {...props} />}
    >
      {TABS_BY_ROLE[role].map(([name, component]) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}
