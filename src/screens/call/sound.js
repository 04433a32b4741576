const SAMPLE_EVERY = 100;
const TONE_SECONDS = 0.8;

/** Tells `onLevel` how loud a track is, from 0 to 1. Gives the function that stops it. */
export function watchLevel(track, onLevel) {
  const audio = new AudioContext();
  const analyser = audio.createAnalyser();
  audio.createMediaStreamSource(new MediaStream([track])).connect(analyser);
  const samples = new Float32Array(analyser.fftSize);
  const timer = setInterval(() => {
    analyser.getFloatTimeDomainData(samples);
    onLevel(Math.min(1, Math.sqrt(Math.max(0, ...samples))));
  }, SAMPLE_EVERY);
  return () => {
    clearInterval(timer);
    audio.close();
  };
}

export function playTone() {
  const audio = new AudioContext();
  const tone = new OscillatorNode(audio, { frequency: 523 });
  const volume = new GainNode(audio, { gain: 0.3 });
  volume.gain.setTargetAtTime(0, 0, TONE_SECONDS / 4);
  tone.connect(volume).connect(audio.destination);
  tone.onended = () => audio.close();
  tone.start();
  tone.stop(TONE_SECONDS);
}
