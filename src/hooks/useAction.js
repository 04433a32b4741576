import { useRef, useState } from 'react';
import { showError, showToast } from '../utils/toast';

/**
 * Something a button does. `run` ignores a second tap while the first is under way, and never
 * rejects: a failure is kept in `error` and, unless `showsOwnError`, shown as a toast.
 */
export function useAction(perform, { done, showsOwnError = false } = {}) {
  const isRunning = useRef(false);
  const [state, setState] = useState({ isBusy: false, error: null });

  async function run(...args) {
    if (isRunning.current) return;
    isRunning.current = true;
    setState({ isBusy: true, error: null });
    let error = null;
    try {
      await perform(...args);
      if (done) showToast(done);
    } catch (failure) {
      error = failure;
      if (!showsOwnError) showError(error);
    }
    isRunning.current = false;
    setState({ isBusy: false, error });
  }

  return { ...state, run };
}
