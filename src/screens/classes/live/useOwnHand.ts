import type { ClassSession, HandRaise } from '@lamplight/domain';
import { useEffect, useEffectEvent } from 'react';
import { getLoadedData } from '../../../hooks/loadState';
import { useAction } from '../../../hooks/useAction';
import { useServices } from '../../../hooks/useAppScope';
import { useSubscription } from '../../../hooks/useSubscription';
import { useProfile } from '../../../hooks/useUserScope';

export interface OwnHand {
  state: HandRaise['state'];
  raise: () => void;
  lower: () => void;
}

/** The student's hand in this class. Unmounting lowers it. */
export function useOwnHand(session: ClassSession): OwnHand {
  const { handRaises } = useServices();
  const profile = useProfile();
  const handState = useSubscription(['ownHand', session.id], () =>
    handRaises.subscribeToOwnHand(session.id, profile.id),
  );
  const state = getLoadedData(handState)?.state ?? 'lowered';

  const raise = useAction(() => handRaises.raiseHand(session, profile));
  const lower = useAction(() => handRaises.lowerHand(session.id, profile.id));

  const lowerOnLeave = useEffectEvent(() => {
    if (state === 'raised') {
      // If this write is lost, the teacher sees that the student has left.
      handRaises.lowerHand(session.id, profile.id).catch(() => undefined);
    }
  });
  useEffect(() => () => lowerOnLeave(), []);

  return { state, raise: raise.run, lower: lower.run };
}
