import { z } from 'zod';
import { Button, Sheet, TextField } from '../../components';
import { useSession } from '../../context/SessionContext';
import { useSchemaForm } from '../../hooks';

const server = z.object({
  address: z
    .string()
    .trim()
    .regex(/^(https?:\/\/[^\s/?#@]+(\/[^\s?#]*)?)?$/i, 'Enter an address like https://bilty.example.com'),
});

export function ServerSheet({ onClose }) {
  const { serverUrl, setServerUrl } = useSession();
  const form = useSchemaForm({ schema: server, defaults: { address: serverUrl } });
  const save = form.submit(async ({ address }) => {
    await setServerUrl(address);
    onClose();
  });
  return (
    <Sheet
      title="Your server"
      form={form}
      onClose={onClose}
      footer={<Button title="Save" busy={form.busy} onPress={save} />}
    >
      <TextField
        name="address"
        label="Server address"
        placeholder="https://bilty.example.com"
        hint="Ask whoever set up Bilty for your business. Leave it empty for the usual one."
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        onSubmitEditing={save}
      />
    </Sheet>
  );
}
