import { useState } from 'react';
import { Button } from '../../components/Button';
import { FieldFrame } from '../../components/fields/FieldFrame';
import { Input } from '../../components/fields/Input';
import { Sheet } from '../../components/Sheet';
import { retryChange } from '../../services/changes';
import { nameOf, titleOf } from './wording';

/** Edits a parked note or comment, which has no form of its own. */
export function RewordSheet({ change, field, onClose }) {
  const [text, setText] = useState(change.body[field] ?? '');
  const [error, setError] = useState(change.problem.fields?.[field]);
  const save = () => retryChange(change, { [field]: text }).then(onClose, ({ message }) => setError(message));
  return (
    <Sheet
      title={titleOf(change)}
      subtitle={change.label}
      onClose={onClose}
      footer={<Button title="Save" onPress={save} />}
    >
      <FieldFrame label={nameOf(field)} error={error}>
        <Input
          label={nameOf(field)}
          value={text}
          onChangeText={setText}
          invalid={Boolean(error)}
          multiline
          autoFocus
        />
      </FieldFrame>
    </Sheet>
  );
}
