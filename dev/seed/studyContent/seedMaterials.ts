import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { DAY_MS, type MaterialContent, type MaterialType } from '@lamplight/domain';
import { ROOT_DIRECTORY } from '../../stack/paths';
import { COURSE_ID } from '../constants';
import type { SeedContext } from '../types';
import { getTeacher } from './authors';
import { drawHandout } from './drawing';
import handouts from './handouts.json';
import notes from './notes.json';
import { storeFile } from './storeFile';

type Sample = Omit<(typeof notes)[number], 'lines'>;

const VIDEO_FILE = path.join(ROOT_DIRECTORY, 'dev/fakes/liveRoom/sampleRecording.mp4');
const VIDEO: Sample = {
  id: 'shock-video',
  title: 'Shock: types and first response',
  subject: 'Medical-surgical',
  topic: 'Shock',
  ageDays: 9,
  author: 'meera',
};

async function storeContent(
  { id, author }: Sample,
  file: Buffer,
  mimeType: string,
): Promise<MaterialContent> {
  const mediaPath = `users/${getTeacher(author).id}/materials/${id}/file`;
  return { id, url: await storeFile(mediaPath, file, mimeType), sizeBytes: file.length };
}

export async function seedMaterials({ clock, now, invokeAs }: SeedContext): Promise<void> {
  async function publish(sample: Sample, type: MaterialType, content: MaterialContent) {
    const { id: materialId, title, subject, topic, ageDays, author } = sample;
    clock.setTime(now - ageDays * DAY_MS);
    await invokeAs(getTeacher(author), 'saveMaterial', {
      materialId,
      courseId: COURSE_ID,
      type,
      title,
      subject,
      topic,
      content,
    });
  }

  for (const note of notes) {
    await publish(note, 'note', { id: note.id, text: note.lines.join('\n') });
  }
  for (const handout of handouts) {
    const file = drawHandout(handout.title, handout.pages);
    await publish(handout, 'pdf', await storeContent(handout, file, 'application/pdf'));
  }
  await publish(VIDEO, 'video', await storeContent(VIDEO, await readFile(VIDEO_FILE), 'video/mp4'));
}
