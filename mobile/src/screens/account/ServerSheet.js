import { z } from 'zod';
import { FormSheet, TextField } from '../../components';
import { useSession } from '../../context/SessionContext';

const server = z.object({
  address: z
    .string()
    .trim()
    .regex(/^(https?:\/\/[^\s/?#@]+(\/[^\s?#]*)?)?$/i, 'Enter an address like https://bilty.example.com'),
});

export function ServerSheet({ onClose }) {
  const { serverUrl, setServerUrl } = useSession();
  return (
    <FormSheet
      title="Your server"
      schema={server}
      defaults={{ address: serverUrl }}
      action="Save"
      onSave={({ address }) => setServerUrl(address)}
      onClose={onClose}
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
        submits
      />
    </FormSheet>
  );
}
