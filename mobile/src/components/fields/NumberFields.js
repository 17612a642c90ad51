import { formatMoneyBrief, parseAmount } from '@bilty/domain/money.js';
import { useState } from 'react';
import { useField } from '../../hooks/useField';
import { TypedField } from './TextFields';

/**
 * The form holds a number, `blank` for an empty field, or the typed text when that is no number: the
 * schema then refuses it, and the text stays in the field and in the draft.
 */
function ParsedField({ name, blank = null, parse, format, onValue, ...input }) {
  const field = useField(name, onValue);
  const { value, onChange } = field;
  const [typed, setTyped] = useState(null);
  const read = (text) => (text.trim() ? (parse(text) ?? text) : blank);

  function shown() {
    if (typed !== null && read(typed) === value) return typed;
    if (typeof value === 'string') return value;
    return typeof value === 'number' && value !== blank ? format(value) : '';
  }

  return (
    <TypedField
      field={field}
      inputMode="decimal"
      placeholder={blank === 0 ? '0' : undefined}
      value={shown()}
      onChangeText={(text) => {
        setTyped(text);
        onChange(read(text));
      }}
      {...input}
    />
  );
}

// A comma counts only as a digit separator: "1,5" is refused, not read as 15.
const TYPED_NUMBER = /^(?:(?:\d{1,15}|\d{1,3}(?:,\d{2,3}){0,4},\d{3})(?:\.\d*)?|\.\d+)$/;
const parseNumber = (text) => (TYPED_NUMBER.test(text.trim()) ? Number(text.replace(/,/g, '')) : null);

export function NumberField({ whole, ...props }) {
  return (
    <ParsedField parse={parseNumber} format={String} inputMode={whole ? 'numeric' : 'decimal'} {...props} />
  );
}

const formatRupees = (paise) => formatMoneyBrief(paise).replace('₹', '');

export function MoneyField(props) {
  return <ParsedField parse={parseAmount} format={formatRupees} prefix="₹" {...props} />;
}
