import { existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import { getAttendanceReference } from '../../../functions/src/classes/attendanceDocuments';
import { writeInBatches } from '../../../functions/src/common/writeInBatches';
import type { SimulatedUser } from './room';

/** Users who attend a class without a device, so that one developer can see a populated room. */
export interface Simulation {
  sessionId: string;
  users: SimulatedUser[];
}

/** Keeps one file per room, so that a simulation outlasts a restart of the dev server. */
export interface SimulationStore {
  findSimulation(roomName: string): Simulation | null;
  listSimulations(): Simulation[];
  saveSimulation(roomName: string, simulation: Simulation): void;
  removeSimulation(roomName: string): void;
}

export function createSimulationStore(dataDirectory: string): SimulationStore {
  const getFilePath = (roomName: string) => path.join(dataDirectory, path.basename(roomName));
  const readSimulation = (roomName: string): Simulation =>
    JSON.parse(readFileSync(getFilePath(roomName), 'utf8'));

  return {
    findSimulation: roomName =>
      existsSync(getFilePath(roomName)) ? readSimulation(roomName) : null,
    listSimulations: () => readdirSync(dataDirectory).map(readSimulation),
    saveSimulation: (roomName, simulation) =>
      writeFileSync(getFilePath(roomName), JSON.stringify(simulation)),
    removeSimulation: roomName => rmSync(getFilePath(roomName), { force: true }),
  };
}

export function sendSimulatedHeartbeats(
  firestore: Firestore,
  { sessionId, users }: Simulation,
): Promise<void> {
  const students = users.filter(user => !user.isHost);
  return writeInBatches(firestore, students, (writeBatch, { userId }) =>
    writeBatch.update(getAttendanceReference(firestore, sessionId, userId), {
      lastSeenAt: FieldValue.serverTimestamp(),
      isPresent: true,
    }),
  );
}
