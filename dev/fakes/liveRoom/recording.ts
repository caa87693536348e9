import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { RoomRecording } from '../../../functions/src/classes/liveRoomProvider';
import { getFunctionUrl, type StackAddress } from '../../addresses';
import { ROOT_DIRECTORY } from '../../stack/paths';
import { getFakeUrl } from '../getFakeUrl';
import { createMediaControls } from '../media/controls';
import { createSignature } from '../signatures';
import { SIGNATURE_HEADER } from './protocol';

const SAMPLE_FILE = path.join(ROOT_DIRECTORY, 'dev/fakes/liveRoom/sampleRecording.mp4');
export const SAMPLE_DURATION_SECONDS = 128;

/** Stores the sample video in the media fake, and returns its MediaStore URL. */
export async function storeSampleRecording(address: StackAddress, name: string): Promise<string> {
  return createMediaControls({ baseUrl: getFakeUrl(address, 'media') }).storeFile({
    path: `recordings/${name}.mp4`,
    mimeType: 'video/mp4',
    content: await readFile(SAMPLE_FILE),
  });
}

export function signRecordingCallback(recording: RoomRecording): {
  body: string;
  headers: Record<string, string>;
} {
  const body = JSON.stringify(recording);
  return {
    body,
    headers: { 'content-type': 'application/json', [SIGNATURE_HEADER]: createSignature(body) },
  };
}

export async function deliverRecording(address: StackAddress, roomName: string): Promise<void> {
  const recordingUrl = await storeSampleRecording(address, roomName);
  const response = await fetch(getFunctionUrl(address, 'receiveRecording'), {
    method: 'POST',
    ...signRecordingCallback({ roomName, recordingUrl }),
  });
  if (!response.ok) {
    throw new Error(`receiveRecording returned status ${response.status} for room ${roomName}`);
  }
}
