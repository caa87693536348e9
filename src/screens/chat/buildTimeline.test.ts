import { MINUTE_MS, parseIndiaDateTime } from '@lamplight/domain';
import { buildTimeline } from './buildTimeline';

const MIDNIGHT = parseIndiaDateTime('2027-01-11', '00:00');

function createMessage(id, sentAt, senderId = 'sunita') {
  return { id, sentAt, senderId, text: id };
}

function createUnsentItem(id) {
  return { id, createdAt: MIDNIGHT, payload: { text: id }, failure: null };
}

function build(sources) {
  return buildTimeline({
    userId: 'sunita',
    messages: [],
    unsentItems: [],
    partnerReadAt: 0,
    ...sources,
  });
}

it('orders unsent messages after stored ones', () => {
  const entries = build({
    messages: [createMessage('stored', MIDNIGHT + MINUTE_MS)],
    unsentItems: [createUnsentItem('first'), createUnsentItem('second')],
  });
  expect(entries.map(entry => entry.id)).toEqual(['second', 'first', 'stored']);
});

it('shows a write that the server has not accepted once, as unsent', () => {
  const unsentItem = createUnsentItem('echoed');
  const entries = build({
    messages: [createMessage('echoed', MIDNIGHT)],
    unsentItems: [unsentItem],
  });
  expect(entries).toMatchObject([{ unsentItem }]);
});

it('starts a day at midnight in India', () => {
  const messages = [MINUTE_MS, 0, -1].map(offset => createMessage(`${offset}`, MIDNIGHT + offset));
  expect(build({ messages }).map(entry => entry.startsDay)).toEqual([false, true, true]);
});

it('marks own messages up to partnerReadAt as seen, ignoring microseconds', () => {
  const messages = [createMessage('later', MIDNIGHT + 1), createMessage('read', MIDNIGHT + 0.4)];
  const entries = build({ messages, partnerReadAt: MIDNIGHT });
  expect(entries.map(entry => entry.isSeen)).toEqual([false, true]);
});
