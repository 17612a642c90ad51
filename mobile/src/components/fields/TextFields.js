import { gstinChecksOut, gstinState, isGstin, tidyGstin } from '@bilty/domain/gstin.js';
import { useContext } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useField } from '../../hooks/useField';
import { SubmitContext } from '../Form';
import { FieldFrame } from './FieldFrame';
import { Input } from './Input';

/** The label, input and error of a typed field; `field` is what `useField` gave. */
export function TypedField({ field, label, hideLabel, hint, warning, submits, children, ...input }) {
  const { error, frameRef, inputRef } = field;
  const submit = useContext(SubmitContext);
  return (
    <FieldFrame ref={frameRef} {...{ label, hideLabel, error, warning, hint }}>
      <Input
        ref={inputRef}
        label={label}
        invalid={Boolean(error)}
        onSubmitEditing={submits && submit}
        {...input}
      />
      {children}
    </FieldFrame>
  );
}

export function TextField({ name, onValue, ...props }) {
  const field = useField(name, onValue);
  return <TypedField field={field} value={field.value ?? ''} onChangeText={field.onChange} {...props} />;
}

export function PhoneField(props) {
  return <TextField label="Mobile number" inputMode="tel" autoComplete="off" {...props} />;
}

export function EmailField(props) {
  return (
    <TextField
      label="E-mail"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="off"
      {...props}
    />
  );
}

/** A whole GSTIN also fills the form's state field. */
export function GstinField({ name = 'gstin', stateName = 'stateCode', onValue, ...props }) {
  const { setValue } = useFormContext();
  const gstin = tidyGstin(useWatch({ name }) ?? '');
  const doubtful = isGstin(gstin) && !gstinChecksOut(gstin);

  function fillState(text) {
    const typed = tidyGstin(text);
    const state = isGstin(typed) && gstinState(typed);
    if (state) setValue(stateName, state, { shouldValidate: true, shouldDirty: true });
    onValue?.(text);
  }

  return (
    <TextField
      name={name}
      label="GSTIN (optional)"
      autoCapitalize="characters"
      autoCorrect={false}
      warning={
        doubtful
          ? 'The last character does not match: check for a typing slip. You can still save.'
          : undefined
      }
      onValue={fillState}
      {...props}
    />
  );
}
