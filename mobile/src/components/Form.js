import { createContext } from 'react';
import { FormProvider } from 'react-hook-form';
import { Notice } from './Notice';

/** Brings a field's view into sight. A scrolling Screen provides it. */
export const RevealContext = createContext(null);

/** For each field on show, by name, the `{focus, reveal}` that take the user to it. */
export const FocusersContext = createContext(null);

/** Saves the form of a FormSheet, for the field that `submits` it on Enter. */
export const SubmitContext = createContext(null);

export function Form({ form, children }) {
  if (!form) return children;
  return (
    <FormProvider {...form}>
      <FocusersContext value={form.focusers}>{children}</FocusersContext>
    </FormProvider>
  );
}

export function FormFailure({ form }) {
  return form?.failure ? <Notice tone="red">{form.failure}</Notice> : null;
}

export function RestoredNotice({ form }) {
  if (!form?.restored) return null;
  return (
    <Notice tone="blue" action={{ title: 'Discard', onPress: form.discard }}>
      What you typed earlier is back.
    </Notice>
  );
}
