import { SECOND } from '../../../common/time.js';
import { stopAll } from '../../utils/stopAll';
import { onSocketEvent, sendEvent } from '../socket';
import { createLink } from './link';

const REJOIN_AFTER = 2 * SECOND;

/**
 * Joins a room and stays in it until `leave`, replacing the link whenever it is lost. The server
 * numbers each attempt, and the highest round wins, so both sides may try again at once.
 * `onPeer` is given the link's news, or just a `state`: absent, left or failed.
 */
export function startVisit({ appointmentId, ownMedia, onPeer, onRefused }) {
  let admission = null;
  let joining = Promise.resolve();
  let link = null;
  let round = 0;
  let isConnected = false;
  let hasLeft = false;
  let retry;

  function notePeer(peer) {
    isConnected = peer.state === 'connected';
    onPeer(peer);
  }

  function joinSoon() {
    clearTimeout(retry);
    retry = setTimeout(join, REJOIN_AFTER);
  }

  async function takeSeat() {
    if (hasLeft) return;
    try {
      const visitId = admission?.visitId;
      admission = await sendEvent('call:join', { appointmentId, visitId, isConnected });
    } catch (error) {
      if (error.isRefusal) onRefused(error);
      else joinSoon();
    }
  }

  function join() {
    clearTimeout(retry);
    joining = joining.then(takeSeat);
  }

  function startRound(next) {
    clearTimeout(retry);
    link?.close();
    round = next;
    link = createLink({
      settings: admission.connection,
      send: (signal) => sendEvent('call:signal', { appointmentId, round: next, ...signal }),
      onChange: notePeer,
      onLost(state) {
        link = null;
        notePeer({ state });
        joinSoon();
      },
    });
    link.present(ownMedia());
  }

  const inRound = (act) => async (event) => {
    await joining;
    if (hasLeft || !admission) return;
    if (event.round > round) startRound(event.round);
    if (event.round === round && link) act(event);
  };

  const stops = [
    onSocketEvent('connect', join),
    onSocketEvent(
      'call:joined',
      inRound(() => link.offer()),
    ),
    onSocketEvent(
      'call:signal',
      inRound((signal) => link.receive(signal)),
    ),
  ];
  notePeer({ state: 'absent' });
  join();

  return {
    noteMediaChange: () => link?.present(ownMedia()),
    leave() {
      hasLeft = true;
      clearTimeout(retry);
      stopAll(stops);
      link?.close();
    },
  };
}
