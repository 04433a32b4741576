import { updateTurn } from '../../queries/assistant/assistantTurns.js';
import { withoutMarkdown } from './markdown.js';

const BEAT_MILLIS = 250;
const BEATS_PER_IDLE_SAVE = 4;
// Each event repeats some of the last, so that an app which has just loaded can join in.
const OVERLAP = 400;

/**
 * Saves an answer as it grows and sends it to the lawyer's sockets. Each save also shows that this
 * process is alive, and calls `onGone` once the answer has been stopped or deleted elsewhere.
 */
export function reportProgress(context, lawyer, { id }, onGone) {
  const { db, cipher, clock, realtime, log } = context;
  let written = '';
  let saved = '';
  let timer;

  async function save(beat) {
    const text = withoutMarkdown(written);
    const hasChanged = text !== saved;
    if (!hasChanged && beat % BEATS_PER_IDLE_SAVE !== 0) return;
    const changes = { heardAt: clock.now(), content: hasChanged ? cipher.seal(text) : undefined };
    if (!(await updateTurn(db, id, ['writing'], changes))) {
      onGone();
    } else if (hasChanged) {
      const kept = saved.slice(0, -OVERLAP);
      const offset = text.startsWith(kept) ? kept.length : 0;
      realtime.emit([lawyer.id], 'assistant:text', { id, offset, text: text.slice(offset) });
      saved = text;
    }
  }

  function schedule(beat) {
    timer = setTimeout(async () => {
      await save(beat).catch((error) => log.failure('Progress was not saved', error, { id }));
      if (timer) schedule(beat + 1);
    }, BEAT_MILLIS);
  }

  schedule(1);
  return {
    update: (text) => (written = text),
    end() {
      clearTimeout(timer);
      timer = null;
    },
  };
}
