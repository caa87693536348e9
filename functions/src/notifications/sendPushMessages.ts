import { isPushAllowed } from '@lamplight/domain';
import type { Dependencies } from '../dependencies';
import type { Delivery } from './deliverEvent';
import { getPushTokens, removePushToken } from './pushTokens';

/** Sends each item to its user's devices, unless the user has muted its category. */
export async function sendPushMessages(
  { firestore, pushSender }: Dependencies,
  deliveries: Delivery[],
): Promise<void> {
  const allowedDeliveries = deliveries.filter(({ user, item }) => isPushAllowed(user, item.kind));
  const userIds = new Set(allowedDeliveries.map(({ user }) => user.id));
  const tokensByUserId = await getPushTokens(firestore, [...userIds]);
  const messages = allowedDeliveries.flatMap(({ user, item }) =>
    (tokensByUserId.get(user.id) ?? []).map(token => ({ token, item, language: user.language })),
  );
  if (messages.length === 0) {
    return;
  }

  const { invalidTokens } = await pushSender.sendMessages(messages);
  for (const { token, item } of messages.filter(message => invalidTokens.includes(message.token))) {
    await removePushToken(firestore, item.userId, token);
  }
}
