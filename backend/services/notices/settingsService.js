import { NOTICE_TOPICS } from '../../../common/schemas/notices.js';
import { addChoices, findChoices } from '../../queries/notices/noticeSettings.js';

/** Each channel's switches by topic. Until it is chosen, mail is on for whoever push cannot serve. */
export async function getSettings({ db, push }, userId) {
  const { choices, usesOnlyPhones } = await findChoices(db, userId);
  const hasPush = Boolean(push);
  const switches = (channel, byDefault) =>
    Object.fromEntries(
      NOTICE_TOPICS.map((topic) => [topic, choices[`${channel}.${topic}`] ?? byDefault]),
    );
  return {
    hasPush,
    mail: switches('mail', !(hasPush && usesOnlyPhones)),
    push: switches('push', true),
  };
}

export async function changeSetting(context, user, { channel, topic, isOn }) {
  await addChoices(context.db, user.id, { [`${channel}.${topic}`]: isOn });
  return getSettings(context, user.id);
}
