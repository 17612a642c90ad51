import { readLead } from '@bilty/domain/lead-text.js';
import { LIMITS, requiredText } from '@bilty/domain/schemas/fields.js';
import { getStringAsync } from 'expo-clipboard';
import { useEffect } from 'react';
import { z } from 'zod';
import { Button, Sheet, TextField } from '../../components';
import { useSchemaForm } from '../../hooks';
import styles from '../../styles/EnquiryFormStyles';

const schema = z.object({ text: requiredText(LIMITS.note, 'Paste the message here') });

export function PasteSheet({ today, onRead, onClose }) {
  const form = useSchemaForm({ schema, defaults: { text: '' } });
  const { getValues, setValue } = form;

  useEffect(() => {
    // If the clipboard is refused, the box is still there to paste in.
    getStringAsync().then(
      (text) => getValues('text') || setValue('text', text),
      () => {},
    );
  }, [getValues, setValue]);

  const fill = form.submit(({ text }) => onRead(readLead(text, today), text));

  return (
    <Sheet
      title="Paste a message"
      subtitle="From WhatsApp, an SMS or a portal's e-mail"
      form={form}
      onClose={onClose}
      footer={<Button title="Fill the form" onPress={fill} />}
    >
      <TextField name="text" label="Message" placeholder="Paste it here" multiline style={styles.message} />
    </Sheet>
  );
}
