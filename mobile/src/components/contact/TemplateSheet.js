import { fillTemplate } from '@bilty/domain/message-templates.js';
import { useSession } from '../../context/SessionContext';
import styles from '../../styles/ChoicesStyles';
import { Button } from '../Button';
import { Card } from '../Card';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { customerLabel } from '../words';

export function TemplateSheet({ about, onChoose, onClose }) {
  const { member, business } = useSession();
  const values = { name: about.customerName, me: member.name, business: business.name };
  return (
    <Sheet
      title="Send on WhatsApp"
      subtitle={customerLabel(about)}
      onClose={onClose}
      footer={<Button variant="secondary" title="Write my own" onPress={() => onChoose({})} />}
    >
      {business.templates.map((template, index) => {
        const text = fillTemplate(template.text, values);
        return (
          <Card key={index} onPress={() => onChoose({ name: template.name, text })} style={styles.template}>
            <Text variant="strong">{template.name}</Text>
            <Text variant="caption">{text}</Text>
          </Card>
        );
      })}
    </Sheet>
  );
}
