import { useRef, useState } from 'react';
import { tell } from '../components/Dialog';
import { toast } from '../components/Toast';

/**
 * `[run, busy]`. `run` ignores a second tap and resolves to the action's answer. A failure is shown as
 * a toast, or in a dialog under the title `failed`, and resolves to undefined.
 */
export function useAction(action, { failed } = {}) {
  const [busy, setBusy] = useState(false);
  const running = useRef(false);

  async function run(...args) {
    if (running.current) return undefined;
    running.current = true;
    setBusy(true);
    try {
      return await action(...args);
    } catch (error) {
      if (failed) tell({ title: failed, message: error.message });
      else toast.error(error.message);
      return undefined;
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return [run, busy];
}
