import { timingSafeEqual } from 'node:crypto';
import { MINUTE, toMillis } from '../../../common/time.js';
import { forbidden } from '../../utils/errors.js';

const LINK_LIFETIME = 15 * MINUTE;

const signatureOf = (cipher, { id, part, expires }) => cipher.sign('attachment', id, part, expires);

/** An address that needs no session, as an image tag sends none. `part` is file or thumbnail. */
export function signLink({ cipher, clock }, id, part) {
  const expires = String(toMillis(clock.now()) + LINK_LIFETIME);
  const signature = signatureOf(cipher, { id, part, expires });
  return `/api/attachments/${id}/${part}?expires=${expires}&signature=${signature}`;
}

export function requireValidLink({ cipher, clock }, link) {
  const given = Buffer.from(String(link.signature));
  const right = Buffer.from(signatureOf(cipher, link));
  if (given.length !== right.length || !timingSafeEqual(given, right))
    throw forbidden('This link is not valid.', { code: 'link_invalid' });
  if (Number(link.expires) <= toMillis(clock.now())) {
    throw forbidden('This link has expired. Open the file from its conversation.', {
      code: 'link_expired',
    });
  }
}
