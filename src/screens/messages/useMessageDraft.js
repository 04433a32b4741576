import { readDraft, saveDraft, useDraftStore } from '../../stores/draftStore';

const BLANK = { body: '', attachment: null };

/** What is being written to a person. It outlasts leaving and a reload. */
export function useMessageDraft(personId) {
  const key = `message:${personId}`;
  return {
    draft: useDraftStore((drafts) => drafts[key]) ?? BLANK,
    change: (changes) => saveDraft(key, { ...BLANK, ...readDraft(key), ...changes }),
    clear: () => saveDraft(key, undefined),
  };
}
