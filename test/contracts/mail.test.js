import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { SMTPServer } from 'smtp-server';
import { createMailer } from '../../backend/adapters/mail.js';

const TO = 'sender.relay@example.com';

async function sendThrough(t, options, addressAt = (host) => `smtp://${host}`) {
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    ...options,
  });
  await once(smtp.on('error', () => {}).listen(0, '127.0.0.1'), 'listening');
  t.after(() => smtp.close());
  const SMTP_URL = addressAt(`127.0.0.1:${smtp.server.address().port}`);
  await createMailer({ SMTP_URL, MAIL_FROM: 'no-reply@example.org' }).send({
    to: TO,
    text: 'Hello',
  });
}

for (const [responseCode, words, isRecipientRefused] of [
  [550, `5.1.1 <${TO}>: Recipient address rejected: User unknown in relay recipient table`, true],
  [553, `<${TO}> is not a valid address`, true],
  [450, `4.2.0 <${TO}>: Greylisted`, false],
  [554, `5.7.1 <${TO}>: Relay access denied`, false],
  [550, 'relay not permitted', false],
  [550, 'Sender verify failed', false],
  [530, 'Log in first', false],
]) {
  test(`"${responseCode} ${words}" is ${isRecipientRefused ? 'final' : 'tried again'}`, async (t) => {
    const onRcptTo = (address, session, done) =>
      done(Object.assign(new Error(words), { responseCode }));
    const error = await sendThrough(t, { onRcptTo }).catch((refusal) => refusal);
    assert.equal(error.isRecipientRefused, isRecipientRefused);
    assert.ok(!error.stack.includes(TO));
  });
}

test('a login is percent-decoded', async (t) => {
  const logins = [];
  const onAuth = ({ username, password }, session, done) =>
    done(null, { user: logins.push([username, password]) });
  await sendThrough(
    t,
    { onAuth, allowInsecureAuth: true },
    (host) => `smtp://clerk%40example.org:50%25%2F@${host}`,
  );
  assert.deepEqual(logins, [['clerk@example.org', '50%/']]);
});

test('a certificate that nobody vouches for is refused', (t) =>
  assert.rejects(
    sendThrough(t, { secure: true }, (host) => `smtps://${host}`),
    /CERT/,
  ));
