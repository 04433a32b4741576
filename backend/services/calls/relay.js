import { createHmac } from 'node:crypto';
import { SECOND } from '../../../common/time.js';

/**
 * The RTCConfiguration for one party. The credential follows the TURN REST scheme (coturn's
 * `use-auth-secret`) and lapses when the room closes. Its name tells the relay's log nothing.
 */
export function connectionSettings({ settings, cipher }, user, { id, call }) {
  if (!settings.TURN_URLS) return { iceServers: [] };
  const username = `${Math.ceil(call.closesAt / SECOND)}:${cipher.sign('relay', id, user.id)}`;
  const credential = createHmac('sha1', settings.TURN_SECRET).update(username).digest('base64');
  return {
    iceServers: [{ urls: settings.TURN_URLS, username, credential }],
    iceTransportPolicy: settings.TURN_POLICY,
  };
}
