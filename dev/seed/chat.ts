import { DAY_MS, getThreadId, HOUR_MS, MINUTE_MS } from '@lamplight/domain';
import { Timestamp } from 'firebase-admin/firestore';
import { handleNewMessage } from '../../functions/src/chat/handleNewMessage';
import { TEST_LOGINS, type TestLogin } from '../testLogins';
import type { SeedContext } from './types';

const { sunita, meera, anita } = TEST_LOGINS;

type SampleMessage = [sender: TestLogin, ageMs: number, text: string];

/** Model-written samples. Each side has read up to its own last message. */
const CONVERSATIONS: { teacher: TestLogin; messages: SampleMessage[] }[] = [
  {
    teacher: meera,
    messages: [
      [
        sunita,
        9 * DAY_MS,
        "Namaste ma'am. Asha is worried about pharmacology. What should she do?",
      ],
      [
        meera,
        9 * DAY_MS - 50 * MINUTE_MS,
        'Namaste. She knows the drugs, but rushes the calculations. Ten dose questions a day will fix it.',
      ],
      [sunita, 9 * DAY_MS - 55 * MINUTE_MS, 'धन्यवाद, मैं रोज़ याद दिला दूँगी।'],
      [sunita, DAY_MS, 'She has practised every day. How was her last mock?'],
      [meera, 3 * HOUR_MS, 'She did well in the last mock. Her speed is much better.'],
    ],
  },
  {
    teacher: anita,
    messages: [
      [sunita, 4 * DAY_MS, 'Rohan has a fever and will miss class today.'],
      [
        anita,
        4 * DAY_MS - HOUR_MS,
        'I hope he feels better soon. The recording will be in the app.',
      ],
      [sunita, 5 * HOUR_MS, 'He is well now. Which topics should he catch up on first?'],
    ],
  },
];

export async function seedChat(context: SeedContext): Promise<void> {
  const { firestore, invokeAs, clock, now } = context;

  for (const { teacher, messages } of CONVERSATIONS) {
    const participants = { parentId: sunita.id, teacherId: teacher.id };
    const threadId = getThreadId(participants);
    for (const [index, [sender, ageMs, text]] of messages.entries()) {
      const messageId = `sample-${teacher.id}-${index}`;
      clock.setTime(now - ageMs);
      await firestore.doc(`messages/${messageId}`).set({
        ...participants,
        threadId,
        senderId: sender.id,
        text,
        sentAt: Timestamp.fromMillis(now - ageMs),
      });
      await handleNewMessage(context, messageId);
      await invokeAs(sender, 'markThreadRead', { threadId });
    }
  }
}
