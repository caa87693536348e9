import type { ActiveParentLink } from '@lamplight/domain';
import { useState } from 'react';
import { getLoadedData, mapLoadState, type LoadState } from '../../hooks/loadState';
import { useServices } from '../../hooks/useAppScope';
import { useSubscription } from '../../hooks/useSubscription';
import { useProfile } from '../../hooks/useUserScope';

interface WardSelection {
  links: ActiveParentLink[];
  /** Has no data for a parent without wards. */
  selectedLinkState: LoadState<ActiveParentLink | undefined>;
  selectWard: (studentId: string) => void;
}

/** The parent's wards, and the one in view. A ward who was just added comes into view. */
export function useWardSelection(): WardSelection {
  const { parentLinks } = useServices();
  const { id: parentId, wardIds } = useProfile();
  // A link is written together with wardIds, so a listener that starts after that change has it.
  const linksState = useSubscription([parentId, wardIds], () =>
    parentLinks.subscribeToWardLinks(parentId),
  );
  // The rules grant access by wardIds, which can arrive after the link.
  const links = (getLoadedData(linksState) ?? []).filter(link => wardIds.includes(link.studentId));

  const [selection, setSelection] = useState({ wardId: wardIds[0], knownWardIds: wardIds });
  const addedWardIds = wardIds.filter(wardId => !selection.knownWardIds.includes(wardId));
  const wardId = addedWardIds.at(-1) ?? selection.wardId;

  return {
    links,
    selectedLinkState: mapLoadState(
      linksState,
      () => links.find(link => link.studentId === wardId) ?? links[0],
    ),
    selectWard: studentId => setSelection({ wardId: studentId, knownWardIds: wardIds }),
  };
}
