import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { warnBeforeUnload } from '../utils/browserWindow';
import { askToConfirm } from '../stores/confirmStore';

/** Asks before a screen with unsaved edits is closed or reloaded. */
export function useUnsavedWarning(hasEdits) {
  const navigation = useNavigation();

  useEffect(() => (hasEdits ? warnBeforeUnload() : undefined), [hasEdits]);

  usePreventRemove(hasEdits, ({ data }) =>
    askToConfirm({
      title: 'Discard your changes?',
      message: 'They have not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDanger: true,
      onConfirm: () => navigation.dispatch(data.action),
    }),
  );
}
