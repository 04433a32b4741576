import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** An SMTP server that keeps what it receives. Set `refusalCode` to make it refuse recipients. */
export async function startMailbox(port) {
  const mailbox = {
    messages: [],
    refusalCode: null,
    messagesTo: (address) => mailbox.messages.filter(({ recipient }) => recipient === address),
  };

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, session, done) {
      const responseCode = mailbox.refusalCode;
      done(responseCode && Object.assign(new Error(`<${address}> refused`), { responseCode }));
    },
    async onData(stream, { envelope }, done) {
      const message = await simpleParser(stream);
      mailbox.messages.push(
        ...envelope.rcptTo.map(({ address }) => ({ ...message, recipient: address })),
      );
      done();
    },
  });
  // A sender that is killed mid-message resets its connection.
  smtp.on('error', () => {});
  await once(smtp.listen(port, '127.0.0.1'), 'listening');

  return Object.assign(mailbox, {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  });
}
