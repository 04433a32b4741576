import { create } from 'zustand';

export const useConfirmStore = create(() => ({ question: null }));

/**
 * Asks before doing something: `{title, message, confirmLabel, cancelLabel, isDanger, onConfirm}`.
 * The dialog stays open while `onConfirm` runs, and shows its error if it fails.
 */
export const askToConfirm = (question) => useConfirmStore.setState({ question });

export const dismissQuestion = () => useConfirmStore.setState({ question: null });
