import { useEffect } from 'react';
import { get, set, useForm as useHookForm } from 'react-hook-form';
import { readDraft, saveDraft } from '../stores/draftStore';
import { useAction } from './useAction';

/** The input that a fault lies in. Its path can go deeper, into what the input's text was read as. */
function inputAt(values, path) {
  const name = path.join('.');
  return path.length > 1 && get(values, name) === undefined
    ? inputAt(values, path.slice(0, -1))
    : name;
}

/** Gives each field its first fault, as the server's `fields` do. */
const resolverFor = (schema) => (values) => {
  const { data, error } = schema.safeParse(values);
  const errors = {};
  for (const { path, message } of error?.issues ?? []) {
    const name = inputAt(values, typeof path.at(-1) === 'number' ? path.slice(0, -1) : path);
    if (!get(errors, name)) set(errors, name, { type: 'schema', message });
  }
  return { values: data ?? {}, errors };
};

/**
 * A react-hook-form whose `submit` checks `schema`, then calls `onSubmit` with what it read. The
 * server's field errors go beside their fields, and any other is `submitError`. What was typed
 * always stays; with a `draftKey` it also outlasts leaving and a reload, until it is submitted
 * (or, with `keepsDraft`, until the caller drops the draft).
 */
export function useForm({ schema, defaults, onSubmit, draftKey, keepsDraft = false }) {
  const form = useHookForm({
    resolver: resolverFor(schema),
    defaultValues: { ...defaults, ...(draftKey && readDraft(draftKey)) },
  });
  const { subscribe } = form;

  useEffect(() => {
    if (!draftKey) return undefined;
    return subscribe({
      formState: { values: true },
      callback: ({ name, values }) => name && saveDraft(draftKey, { ...values }),
    });
  }, [draftKey, subscribe]);

  async function send(values) {
    try {
      await onSubmit(values, form);
      if (draftKey && !keepsDraft) saveDraft(draftKey, undefined);
    } catch (error) {
      const faults = Object.entries(error.fields ?? {}).filter(([name]) => name in defaults);
      if (faults.length === 0) throw error;
      faults.forEach(([name, message], index) =>
        form.setError(name, { message }, { shouldFocus: index === 0 }),
      );
    }
  }

  const action = useAction(() => form.handleSubmit(send)(), { showsOwnError: true });
  return { ...form, submit: action.run, isSubmitting: action.isBusy, submitError: action.error };
}
