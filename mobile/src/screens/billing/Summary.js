import { formatMoney } from '@bilty/domain/money.js';
import { View } from 'react-native';
import { Card, Inline, StatusPill, Text } from '../../components';

/** The card that opens an issued document: its status and the one amount that matters most. */
export function Summary({ label, amount, statuses, status, children }) {
  return (
    <Card>
      <Inline spread wrap>
        <View>
          <Text variant="caption">{label}</Text>
          <Text variant="figure">{formatMoney(amount)}</Text>
        </View>
        <View>
          <StatusPill table={statuses} status={status} />
        </View>
      </Inline>
      {children}
    </Card>
  );
}
