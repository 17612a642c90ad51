import { fieldErrors } from '@bilty/domain/schemas/fields.js';
import { toNestErrors } from '@hookform/resolvers';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { changedFields } from './changedFields';
import { useFormDraft } from './useFormDraft';

/** Most saves are over sooner, and drawing the whole form as busy would only delay them. */
const BUSY_AFTER_MS = 150;

const copyOf = (values) => JSON.parse(JSON.stringify(values));

/** `{values}` as the schema reads them, or `{fields}` with the same messages that the server gives. */
function read({ schema, check }, typed) {
  const parsed = schema.safeParse(typed);
  const fields = parsed.success ? check?.(parsed.data) : fieldErrors(parsed.error.issues);
  return fields ? { fields } : { values: parsed.data };
}

function resolver(typed, rules, options) {
  const { values, fields } = read(rules, typed);
  if (values) return { values, errors: {} };
  const errors = Object.entries(fields).map(([name, message]) => [name, { type: 'invalid', message }]);
  return { values: {}, errors: toNestErrors(Object.fromEntries(errors), options) };
}

/** A react-hook-form form checked by a domain schema. LOOK.md describes its use. */
export function useSchemaForm({ schema, check, defaults = {}, draftKey }) {
  const rules = { schema, check };
  const [faulted, setFaulted] = useState(false);
  const mode = faulted ? 'onChange' : 'onSubmit';
  const form = useForm({ defaultValues: defaults, resolver, context: rules, mode });
  const [focusers] = useState(() => new Map());
  const [failure, setFailure] = useState(null);
  const [busy, setBusy] = useState(false);
  const running = useRef(false);
  const saved = useRef(defaults);
  const changes = () => changedFields(saved.current, form.getValues());
  const draft = useFormDraft(draftKey, form, changes);

  function showErrors(fields) {
    const names = Object.keys(fields);
    setFaulted(true);
    names.forEach((name) => form.setError(name, { type: 'invalid', message: fields[name] }));
    const [, first] = [...focusers].find(([name]) => names.includes(name)) ?? [];
    first?.focus();
    first?.reveal();
    const unseen = names.find((name) => !focusers.has(name));
    setFailure(unseen === undefined ? null : fields[unseen]);
  }

  async function save(onValid, values) {
    const typed = copyOf(form.getValues());
    try {
      if ((await onValid(values, changedFields(saved.current, typed, values))) === false) return;
    } catch (error) {
      if (error.fields) showErrors(error.fields);
      else setFailure(error.message);
      return;
    }
    saved.current = typed;
    await draft.forget();
  }

  // Not through `handleSubmit`, which draws every field again before it calls anything.
  const submit = (onValid) => async () => {
    if (running.current) return;
    running.current = true;
    const waiting = setTimeout(() => setBusy(true), BUSY_AFTER_MS);
    setFailure(null);
    if (faulted) form.clearErrors();
    const { values, fields } = read(rules, form.getValues());
    if (fields) showErrors(fields);
    else await save(onValid, values);
    clearTimeout(waiting);
    running.current = false;
    setBusy(false);
  };

  function restart(values) {
    saved.current = values;
    form.reset(values);
    setFaulted(false);
    setFailure(null);
    return draft.forget();
  }

  return {
    ...form,
    submit,
    busy,
    failure,
    showErrors,
    changes,
    restart,
    restored: draft.restored,
    discard: () => restart(saved.current),
    focus: (name) => focusers.get(name).focus(),
    focusers,
  };
}
