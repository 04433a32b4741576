import { z } from 'zod';
import { SECOND } from '../../common/time.js';

/** Under gorush's default `max_notification`, which is 100 a request. */
export const MAX_PHONES_PER_PUSH = 20;

// gorush masks the token in what it reports, so `notif_id` carries the phone's id there and back.
export const pushFailureSchema = z.object({
  notif_id: z.guid('Give the id that the push was sent with.'),
  error: z.string('Say why the push failed.'),
});

const replySchema = z.object({ counts: z.number(), logs: z.array(pushFailureSchema) });

// gorush passes on the words of Apple's and Google's services, and no code.
const DEAD_TOKEN =
  /unregistered|NotRegistered|BadDeviceToken|ExpiredToken|entity was not found|not a valid FCM registration token/i;

export const deadPhoneIds = (failures) =>
  failures.filter(({ error }) => DEAD_TOKEN.test(error)).map((failure) => failure.notif_id);

const PLATFORM_FIELDS = {
  ios: ({ id, badge }, topic) => ({
    platform: 1,
    topic,
    push_type: 'alert',
    collapse_id: id,
    badge,
  }),
  // No `topic` here: on Android it would broadcast to everyone subscribed to that name.
  android: ({ id }) => ({
    platform: 2,
    android: { notification: { tag: id, channel_id: 'default' } },
  }),
};

/** A client of the operator's gorush, or null when the settings name none. */
export function createPushClient({ PUSH_URL, PUSH_TOKEN, PUSH_IOS_TOPIC }) {
  if (!PUSH_URL) return null;

  const notificationFor = (phone, alert) => ({
    notif_id: phone.id,
    tokens: [phone.pushToken],
    message: alert.text,
    priority: 'high',
    sound: 'default',
    // On iOS, expo-notifications hands the app only what lies under `body`.
    data: { body: alert.data },
    ...PLATFORM_FIELDS[phone.platform](alert, PUSH_IOS_TOPIC),
  });

  return {
    /**
     * Sends `{id, text, badge, data}`; a repeat of an id replaces the alert on the phone. Gives the
     * ids of the phones whose tokens are dead, and rejects when another fault stopped them all.
     */
    async send(phones, alert) {
      const response = await fetch(`${PUSH_URL}/api/push`, {
        method: 'POST',
        headers: {
          'Content-Type': 'application/json',
          ...(PUSH_TOKEN && { Authorization: `Bearer ${PUSH_TOKEN}` }),
        },
        body: JSON.stringify({
          notifications: phones.map((phone) => notificationFor(phone, alert)),
        }),
        redirect: 'error',
        signal: AbortSignal.timeout(20 * SECOND),
      });
      const reply = replySchema.safeParse(await response.json().catch(() => null)).data;
      if (!response.ok || !reply) throw new Error(`The push gateway answered ${response.status}`);

      // It answers 200 whatever became of each push, and leaves a disabled platform uncounted.
      const failedCount = new Set(reply.logs.map((failure) => failure.notif_id)).size;
      const dead = deadPhoneIds(reply.logs);
      if (dead.length > 0 || reply.counts > failedCount) return dead;
      throw new Error(`No push was sent: ${reply.logs[0]?.error ?? 'the platform is disabled'}`);
    },
  };
}
