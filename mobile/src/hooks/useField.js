import { useContext, useEffect, useRef } from 'react';
import { useController } from 'react-hook-form';
import { FocusersContext, RevealContext } from '../components/Form';

/** Binds a control to the form around it. A failed submit scrolls to `frameRef` and focuses `inputRef`. */
export function useField(name, onValue) {
  const { field, fieldState } = useController({ name });
  const focusers = useContext(FocusersContext);
  const reveal = useContext(RevealContext);
  const frameRef = useRef(null);
  const inputRef = useRef(null);

  useEffect(() => {
    focusers.set(name, {
      focus: () => inputRef.current?.focus(),
      reveal: () => frameRef.current && reveal?.(frameRef.current),
    });
    return () => focusers.delete(name);
  }, [focusers, name, reveal]);

  function onChange(value) {
    field.onChange(value);
    onValue?.(value);
  }

  return { value: field.value, onChange, error: fieldState.error?.message, frameRef, inputRef };
}
