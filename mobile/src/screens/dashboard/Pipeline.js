import { formatMoneyBrief, groupDigits } from '@bilty/domain/money.js';
import { ENQUIRY_STATUSES } from '@bilty/domain/statuses.js';
import { useNavigation } from '@react-navigation/native';
import { Card, Row, Section, Text } from '../../components';
import { openFigure } from '../../components/openFigure';

const ICONS = { new: 'chatbubbles-outline', surveyed: 'clipboard-outline', quoted: 'document-text-outline' };

export function Pipeline({ stages }) {
  const navigation = useNavigation();
  return (
    <Section title="Pipeline">
      <Card rows>
        {stages.map(({ key, label, count, quotedValue, opens }) => (
          <Row
            key={key}
            icon={ICONS[key]}
            tone={ENQUIRY_STATUSES[key].tone}
            title={label}
            subtitle={quotedValue ? `${formatMoneyBrief(quotedValue)} quoted` : undefined}
            trailing={<Text variant="heading">{groupDigits(count)}</Text>}
            onPress={() => openFigure(navigation, opens)}
          />
        ))}
      </Card>
    </Section>
  );
}
