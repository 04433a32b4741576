import { MINUTE, toMillis } from '../../../common/time.js';
import { forbidden } from '../../utils/errors.js';

const LINK_LIFETIME = 15 * MINUTE;

const signedParts = ({ id, part, expires }) => ['attachment', id, part, expires];

/** Needs no session, as an image tag sends none. `part` is file, thumbnail or (a PDF's) reading. */
export function signLink({ cipher, clock }, id, part) {
  const expires = String(toMillis(clock.now()) + LINK_LIFETIME);
  const signature = cipher.sign(...signedParts({ id, part, expires }));
  return `/api/attachments/${id}/${part}?expires=${expires}&signature=${signature}`;
}

export function requireValidLink({ cipher, clock }, link) {
  if (!cipher.verify(link.signature, ...signedParts(link)))
    throw forbidden('This link is not valid.', { code: 'link_invalid' });
  if (Number(link.expires) <= toMillis(clock.now())) {
    throw forbidden('This link has expired. Open the file from its conversation.', {
      code: 'link_expired',
    });
  }
}
