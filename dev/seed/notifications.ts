import { DAY_MS, HOUR_MS, type CallableInput } from '@lamplight/domain';
import { listDocuments } from '../../functions/src/common/documents';
import { writeInBatches } from '../../functions/src/common/writeInBatches';
import {
  buildFeedItem,
  toStoredItem,
  type PendingEvent,
} from '../../functions/src/notifications/buildFeedItem';
import { listRecipients, type Recipient } from '../../functions/src/notifications/listRecipients';
import { TEST_LOGINS, type TestLogin } from '../testLogins';
import { EVENING_BATCH_ID, MORNING_BATCH_ID } from './constants';
import type { SeedContext } from './types';

const FEED_HISTORY_MS = 21 * DAY_MS;
const UNREAD_ITEM_COUNT = 3;
const BOTH_BATCH_IDS = [MORNING_BATCH_ID, EVENING_BATCH_ID];

type SampleAnnouncement = CallableInput<'saveAnnouncement'> & { author: TestLogin; ageMs: number };

/** Model-written samples. Their dates are not those of any real exam. */
const ANNOUNCEMENTS: SampleAnnouncement[] = [
  {
    announcementId: 'skills-lab',
    author: TEST_LOGINS.kavita,
    ageMs: 12 * DAY_MS,
    batchIds: BOTH_BATCH_IDS,
    category: 'course',
    title: 'Skills lab sessions added to your course',
    body: 'Practise injections, catheter care and CPR in groups of eight. There is no extra fee. Give your name at the office to book a slot.',
  },
  {
    announcementId: 'toppers-talk',
    author: TEST_LOGINS.kavita,
    ageMs: 6 * DAY_MS,
    batchIds: BOTH_BATCH_IDS,
    category: 'event',
    title: "Meet last year's toppers",
    body: 'Three of our former students, now nursing officers, will talk about their last month of revision on Saturday at 5 pm. Parents are welcome.',
  },
  {
    announcementId: 'grand-mock',
    author: TEST_LOGINS.kavita,
    ageMs: 2 * DAY_MS,
    batchIds: BOTH_BATCH_IDS,
    category: 'exam_date',
    title: 'Grand mock on the last Sunday of the month',
    body: 'The full-length mock runs from 9:00 to 10:30 am, in five timed sections like the real Prelims.\n\nCharge your phone, find a quiet room and open the app ten minutes early. Ranks come out the same evening.',
  },
  {
    announcementId: 'sunday-revision',
    author: TEST_LOGINS.meera,
    ageMs: 2 * HOUR_MS,
    batchIds: [MORNING_BATCH_ID],
    category: 'special_class',
    title: 'Sunday revision class',
    body: 'We will go through drug calculations and the questions most of you missed in the last mock. Join at 10 am with a notebook, and send your doubts by Saturday night.',
  },
];

async function seedAnnouncements({ invokeAs, clock, now }: SeedContext): Promise<void> {
  for (const { author, ageMs, ...request } of ANNOUNCEMENTS) {
    clock.setTime(now - ageMs);
    await invokeAs(author, 'saveAnnouncement', request);
  }
}

/** Delivers the seed's events to the test logins only: nobody signs in as the other students. */
async function seedFeeds({ firestore, now }: SeedContext): Promise<void> {
  const loginIds = new Set<string>(Object.values(TEST_LOGINS).map(login => login.id));
  const events = await listDocuments<PendingEvent>(
    firestore.collection('notificationEvents').orderBy('createdAt', 'desc'),
  );
  const recipientsByAudience = new Map<string, Recipient[]>();
  const itemIdsByUserId = new Map([...loginIds].map(userId => [userId, new Set<string>()]));
  const writeBatch = firestore.batch();

  for (const event of events.filter(({ createdAt }) => now - createdAt < FEED_HISTORY_MS)) {
    const audienceKey = JSON.stringify(event.audience);
    const recipients =
      recipientsByAudience.get(audienceKey) ?? (await listRecipients(firestore, event.audience));
    recipientsByAudience.set(audienceKey, recipients);

    for (const recipient of recipients) {
      const item = buildFeedItem(event, recipient);
      const itemIds = itemIdsByUserId.get(item.userId);
      if (itemIds && !itemIds.has(item.id)) {
        const read = itemIds.size >= UNREAD_ITEM_COUNT;
        writeBatch.set(firestore.doc(`notifications/${item.id}`), toStoredItem({ ...item, read }));
        itemIds.add(item.id);
      }
    }
  }
  await writeBatch.commit();
  await writeInBatches(firestore, events, (deleteBatch, { id }) =>
    deleteBatch.delete(firestore.doc(`notificationEvents/${id}`)),
  );
}

export async function seedNotifications(context: SeedContext): Promise<void> {
  await seedAnnouncements(context);
  await seedFeeds(context);
}
