import { createAccountStore } from './accountStore';

export const useDraftStore = createAccountStore('drafts', {});

export const readDraft = (key) => useDraftStore.getState()[key];

/** Saving `undefined` drops the draft. */
export const saveDraft = (key, draft) => useDraftStore.setState({ [key]: draft });
