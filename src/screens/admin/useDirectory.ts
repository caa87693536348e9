import {
  formatPhone,
  toSearchToken,
  type ContactDetails,
  type Role,
  type UserProfile,
} from '@lamplight/domain';
import { useTranslation } from 'react-i18next';
import { mapLoadState } from '../../hooks/loadState';
import { useServices } from '../../hooks/useAppScope';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useTimeAgoFormatter } from '../../hooks/useTimeAgoFormatter';
import { usePagedSubscription, type PagedState } from '../../hooks/useSubscription';

const SEARCH_DELAY_MS = 150;

export type DirectoryFilter = Role | 'unenrolled';

export interface DirectoryEntry {
  id: string;
  name: string;
  role: Role;
  description: string;
}

/** The people who match `searchText`, or those of `filter` while nothing is searched. */
export function useDirectory(
  filter: DirectoryFilter,
  searchText: string,
): PagedState<DirectoryEntry> & { isSearching: boolean } {
  const { t } = useTranslation();
  const { people } = useServices();
  const formatTimeAgo = useTimeAgoFormatter();
  const searchToken = useDebouncedValue(toSearchToken(searchText), SEARCH_DELAY_MS);
  const isSearching = searchToken !== '';

  const page = usePagedSubscription<ContactDetails | UserProfile>(
    ['directory', filter, searchToken],
    maxCount => {
      if (isSearching) {
        return people.subscribeToSearch(searchToken, maxCount);
      }
      return filter === 'unenrolled'
        ? people.subscribeToUnenrolledStudents(maxCount)
        : people.subscribeToRole(filter, maxCount);
    },
  );

  function describePerson(person: ContactDetails | UserProfile): string {
    if ('createdAt' in person) {
      return t('admin.people.signedUp', { time: formatTimeAgo(person.createdAt) });
    }
    const contact = person.phone ? formatPhone(person.phone) : person.email;
    return [isSearching && t(`common.roles.${person.role}`), contact].filter(Boolean).join(' · ');
  }

  const state = mapLoadState(page.state, persons =>
    persons.map(person => ({
      id: person.id,
      name: person.name,
      role: person.role,
      description: describePerson(person),
    })),
  );
  return { ...page, state, isSearching };
}
