import { formatCell } from '@bilty/domain/reports/cells.js';
import { View } from 'react-native';
import styles from '../styles/ChartStyles';
import { valuesOf } from './chartLayout';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touch } from './Touch';

/** Named bars, lying down. Each shows its exact value, so one tap is enough to open its records. */
export function Ranking({ chart, onOpen }) {
  const most = Math.max(...valuesOf(chart));
  return (
    <View style={styles.ranking}>
      {chart.points.map(({ title, bars: [{ value, opens }] }, index) => {
        const Frame = opens ? Touch : View;
        const amount = formatCell(chart.kind, value);
        return (
          <Frame
            key={index}
            style={styles.rank}
            {...(opens && { label: `${title}: ${amount}`, onPress: () => onOpen(opens) })}
          >
            <View style={styles.rankBody}>
              <View style={styles.rankWords}>
                <Text style={styles.rankName}>{title}</Text>
                <Text variant="strong">{amount}</Text>
              </View>
              <View style={styles.track}>
                {value > 0 && <View style={[styles.lyingBar, { width: `${(value / most) * 100}%` }]} />}
              </View>
            </View>
            {opens ? <Icon name="chevron-forward" size={16} /> : null}
          </Frame>
        );
      })}
    </View>
  );
}
