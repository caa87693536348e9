import { HEARTBEAT_INTERVAL_MS, SECOND_MS } from '@lamplight/domain';
import { json, Router } from 'express';
import type { FakeServerContext } from '../types';
import type { CommandRequest } from './protocol';
import { deliverRecording } from './recording';
import { createRoom, type Room } from './room';
import { createSimulationStore, sendSimulatedHeartbeats } from './simulation';
import { parseToken } from './tokens';

/** Long enough to see "Recording on its way". */
const RECORDING_DELAY_MS = 5 * SECOND_MS;

export function createLiveRoomRouter(context: FakeServerContext): Router {
  const simulations = createSimulationStore(context.dataDirectory);
  const rooms = new Map<string, Room>();

  // Rooms are in memory. After a restart of the dev server, the next poll creates the room again.
  function getRoom(roomName: string): Room {
    const room =
      rooms.get(roomName) ?? createRoom(simulations.findSimulation(roomName)?.users ?? []);
    rooms.set(roomName, room);
    return room;
  }

  function sendHeartbeats(): void {
    for (const simulation of simulations.listSimulations()) {
      sendSimulatedHeartbeats(context.dependencies.firestore, simulation).catch(console.error);
    }
  }
  sendHeartbeats();
  const intervalId = setInterval(sendHeartbeats, HEARTBEAT_INTERVAL_MS).unref();
  context.stopSignal?.addEventListener('abort', () => clearInterval(intervalId));

  return Router()
    .post('/commands', json(), (request, response) => {
      const { token, connectionId, command } = request.body as CommandRequest;
      const grant = parseToken(token);
      const state = grant && getRoom(grant.roomName).runCommand(grant, connectionId, command);
      response.status(state ? 200 : 403).json(state);
    })
    .post('/rooms/:roomName/open', (request, response) => {
      getRoom(request.params.roomName);
      response.sendStatus(204);
    })
    .post('/rooms/:roomName/simulation', json(), (request, response) => {
      simulations.saveSimulation(request.params.roomName, request.body);
      rooms.delete(request.params.roomName);
      response.sendStatus(204);
    })
    .post('/rooms/:roomName/close', (request, response) => {
      const { roomName } = request.params;
      getRoom(roomName).close();
      simulations.removeSimulation(roomName);
      setTimeout(
        () => deliverRecording(context.address, roomName).catch(console.error),
        RECORDING_DELAY_MS,
      ).unref();
      response.sendStatus(204);
    });
}
