import { useSchemaForm } from '../hooks/useSchemaForm';
import { Button, OnlineButton } from './Button';
import { confirm } from './Dialog';
import { SubmitContext } from './Form';
import { Sheet } from './Sheet';

const DISCARD = { title: 'Discard what you typed?', action: 'Discard', cancel: 'Keep editing', danger: true };

/** A short form that closes once `onSave(values)` is through. With `online`, its button needs a connection. */
export function FormSheet({ schema, defaults, draftKey, action, variant, online, onSave, ...sheet }) {
  const form = useSchemaForm({ schema, defaults, draftKey });
  const save = form.submit(async (values) => {
    await onSave(values);
    sheet.onClose();
  });
  async function close() {
    const wouldLose = !draftKey && Object.keys(form.changes()).length > 0;
    if (!wouldLose || (await confirm(DISCARD))) sheet.onClose();
  }
  const Action = online ? OnlineButton : Button;
  return (
    <Sheet
      {...sheet}
      form={form}
      onClose={close}
      footer={<Action title={action} variant={variant} busy={form.busy} onPress={save} />}
    >
      <SubmitContext value={save}>{sheet.children}</SubmitContext>
    </Sheet>
  );
}
