import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { toast } from '../components/Toast';
import { readDraft, removeDraft, writeDraft } from '../services/drafts';

const PAUSE_MS = 400;

const warn = () => toast.error('This phone could not keep a copy of what you typed. Save before you leave.');

/**
 * Keeps what the user changed in a form on the phone. Only changes are kept, so that a draft restored
 * over a record leaves alone what others have edited since.
 */
export function useFormDraft(key, form, readChanges) {
  const [restored, setRestored] = useState(false);
  const timer = useRef(null);

  function stopTimer() {
    clearTimeout(timer.current);
    timer.current = null;
  }

  async function store() {
    stopTimer();
    if (!key) return;
    const changes = readChanges();
    await (Object.keys(changes).length > 0 ? writeDraft(key, changes) : removeDraft(key)).catch(warn);
  }

  const flush = useEffectEvent(() => timer.current && store());
  const restore = useEffectEvent((draft) => {
    if (!draft) return;
    form.reset({ ...form.getValues(), ...draft, ...readChanges() }, { keepDefaultValues: true });
    setRestored(true);
  });

  const { watch } = form;
  useEffect(() => {
    if (!key) return undefined;
    readDraft(key).then((draft) => restore(draft), warn);
    const typing = watch(() => {
      timer.current ??= setTimeout(() => flush(), PAUSE_MS);
    });
    const leaving = AppState.addEventListener('change', () => flush());
    return () => {
      typing.unsubscribe();
      leaving.remove();
      flush();
    };
  }, [key, watch]);

  /** To be called once the form has no changes left. */
  function forget() {
    setRestored(false);
    return store();
  }

  return { restored, forget };
}
