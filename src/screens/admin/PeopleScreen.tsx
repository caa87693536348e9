import { ROLES } from '@lamplight/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  ItemList,
  ListRow,
  PillGroup,
  Screen,
  SearchField,
  TabHeader,
} from '../../components';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { getEmptyDirectoryProps } from './emptyDirectory';
import { useDirectory, type DirectoryFilter } from './useDirectory';

const FILTERS: DirectoryFilter[] = ['unenrolled', ...ROLES];

export function PeopleScreen(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useMainNavigation();
  const [filter, setFilter] = useState<DirectoryFilter>('unenrolled');
  const [searchText, setSearchText] = useState('');
  const { isSearching, ...page } = useDirectory(filter, searchText);

  return (
    <Screen
      header={
        <>
          <TabHeader title={t('common.tabs.People')} />
          <SearchField
            label={t('admin.people.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
          {!isSearching && (
            <PillGroup
              options={FILTERS.map(value => ({ value, label: t(`admin.people.filters.${value}`) }))}
              value={filter}
              onChange={setFilter}
            />
          )}
        </>
      }
    >
      <ItemList
        {...page}
        empty={getEmptyDirectoryProps(t, filter, isSearching)}
        renderItem={({ id, name, description }) => (
          <ListRow
            leading={<Avatar name={name} />}
            title={name}
            subtitle={description}
            onPress={() => navigate('Person', { userId: id })}
          />
        )}
      />
    </Screen>
  );
}
