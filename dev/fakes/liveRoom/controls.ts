import type { ClassSession } from '@lamplight/domain';
import type { StackAddress } from '../../addresses';
import { getFakeUrl } from '../getFakeUrl';
import { postJson } from '../postJson';
import type { Simulation } from './simulation';

/** Fills the room with its teacher, who shares a screen, and `students`, who must have joined. */
export async function simulateParticipants(
  address: StackAddress,
  session: ClassSession,
  students: { id: string; name: string }[],
): Promise<void> {
  const simulation: Simulation = {
    sessionId: session.id,
    users: [
      { userId: session.teacherId, userName: session.teacherName, isHost: true },
      ...students.map(({ id, name }) => ({ userId: id, userName: name, isHost: false })),
    ],
  };
  await postJson(
    `${getFakeUrl(address, 'liveRoom')}/rooms/${session.roomName}/simulation`,
    simulation,
  );
}
