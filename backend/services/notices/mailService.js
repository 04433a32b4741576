import { layOutMail } from '../../utils/mailLayout.js';

export async function mailNotice(context, notice, { title, text, path, action, invite }) {
  const { PUBLIC_URL } = context.settings;
  const message = {
    to: notice.email,
    subject: title,
    // Keeps out-of-office replies from answering.
    headers: { 'Auto-Submitted': 'auto-generated' },
    icalEvent: await invite?.(context, notice),
    ...layOutMail({
      heading: title,
      paragraphs: [text(notice)],
      action: { label: action, url: PUBLIC_URL + path(notice) },
      footnote: 'To choose which e-mails you get, open Me, then Notification settings.',
    }),
  };
  try {
    await context.mail.send(message);
  } catch (error) {
    if (!error.isRecipientRefused) throw error;
    context.log.warn('The mail server refused a recipient', { noticeId: notice.id });
  }
}
