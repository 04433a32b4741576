import { SECOND } from '../../../common/time.js';

const GIVE_UP_AFTER = 20 * SECOND;

// Every source has its place from the start, so turning one on or off needs no new offer.
const SOURCES = ['microphone', 'camera', 'screen'];

/**
 * One attempt at a WebRTC connection with the other party. `onChange` is given what is known of
 * them. `onLost` is told `left` when they hung up, and `failed` when the network gave out.
 */
export function createLink({ settings, send, onChange, onLost }) {
  const connection = new RTCPeerConnection(settings);
  const channel = connection.createDataChannel('status', { negotiated: true, id: 0 });
  const earlyCandidates = [];
  let own = {};
  let theirs = null;
  let deadline;

  function close() {
    clearTimeout(deadline);
    connection.close();
  }

  function lose(reason) {
    if (connection.signalingState === 'closed') return;
    close();
    onLost(reason);
  }

  const fail = () => lose('failed');

  function report() {
    const isConnected = connection.connectionState === 'connected' && theirs !== null;
    clearTimeout(deadline);
    if (!isConnected) deadline = setTimeout(fail, GIVE_UP_AFTER);
    const [microphone, camera, screen] = connection.getReceivers().map(({ track }) => track);
    const showsVideo = isConnected && !own.isAudioOnly;
    onChange({
      state: isConnected ? 'connected' : theirs ? 'interrupted' : 'connecting',
      microphone,
      camera: showsVideo && theirs.hasCamera ? camera : null,
      screen: showsVideo && theirs.hasScreen ? screen : null,
      isMuted: Boolean(theirs?.isMuted),
      isAudioOnly: Boolean(theirs?.isAudioOnly),
    });
  }

  function sendTracks() {
    connection.getSenders().forEach((sender, index) => {
      const isWanted = SOURCES[index] === 'microphone' || !theirs?.isAudioOnly;
      sender.replaceTrack((isWanted && own[SOURCES[index]]) || null).catch(fail);
    });
  }

  function sendStatus() {
    if (channel.readyState !== 'open') return;
    const { isMuted, isAudioOnly, camera, screen } = own;
    const status = { isMuted, isAudioOnly, hasCamera: Boolean(camera), hasScreen: Boolean(screen) };
    channel.send(JSON.stringify(status));
  }

  async function describe() {
    // Tracks of one stream are played in step, which keeps lips and voice together.
    const person = new MediaStream();
    connection.getTransceivers().forEach((transceiver, index) => {
      transceiver.direction = 'sendrecv';
      if (SOURCES[index] !== 'screen') transceiver.sender.setStreams(person);
    });
    sendTracks();
    await connection.setLocalDescription();
    await send({ description: connection.localDescription.toJSON() });
  }

  async function receive({ description, candidate }) {
    // Between server processes, a candidate can overtake its description.
    if (candidate) earlyCandidates.push(candidate);
    else await connection.setRemoteDescription(description);
    if (description?.type === 'offer') await describe();
    if (!connection.remoteDescription) return;
    // One unusable candidate must not spoil the rest.
    await Promise.allSettled(
      earlyCandidates.splice(0).map((each) => connection.addIceCandidate(each)),
    );
  }

  connection.onicecandidate = ({ candidate }) =>
    candidate && send({ candidate: candidate.toJSON() }).catch(fail);
  connection.onconnectionstatechange = () =>
    connection.connectionState === 'failed' ? fail() : report();
  channel.onopen = sendStatus;
  channel.onclose = () => lose('left');
  channel.onmessage = ({ data }) => {
    theirs = JSON.parse(data);
    sendTracks();
    report();
  };

  return {
    close,
    receive: (signal) => receive(signal).catch(fail),
    offer() {
      for (const source of SOURCES)
        connection.addTransceiver(source === 'microphone' ? 'audio' : 'video');
      describe().catch(fail);
    },
    /** Sets what this side sends: a track for each source, `isMuted` and `isAudioOnly`. */
    present(media) {
      own = media;
      sendTracks();
      sendStatus();
      report();
    },
  };
}
