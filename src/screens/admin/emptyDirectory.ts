import type { TFunction } from 'i18next';
import SearchX from 'lucide-react-native/icons/search-x';
import UserCheck from 'lucide-react-native/icons/user-check';
import Users from 'lucide-react-native/icons/users';
import type { EmptyStateProps } from '../../components';
import type { DirectoryFilter } from './useDirectory';

export function getEmptyDirectoryProps(
  t: TFunction,
  filter: DirectoryFilter,
  isSearching: boolean,
): EmptyStateProps {
  if (isSearching) {
    return {
      icon: SearchX,
      title: t('admin.people.noMatch.title'),
      message: t('admin.people.noMatch.message'),
    };
  }
  if (filter === 'unenrolled') {
    return {
      icon: UserCheck,
      title: t('admin.people.allEnrolled.title'),
      message: t('admin.people.allEnrolled.message'),
    };
  }
  return {
    icon: Users,
    title: t('admin.people.empty.title'),
    message: t('admin.people.empty.message'),
  };
}
