import { Card } from './Card';
import { hasBars } from './chartLayout';
import { Ranking } from './Ranking';
import { Text } from './Text';
import { Trend } from './Trend';

/** A chart from the server, in its own card, under `controls`. `onOpen(opens)` leads to a bar's records. */
export function Chart({ chart, controls, onOpen }) {
  const Drawing = chart.shape === 'trend' ? Trend : Ranking;
  return (
    <Card title={chart.title}>
      {hasBars(chart) ? (
        <>
          {controls}
          <Drawing key={chart.title} chart={chart} onOpen={onOpen} />
        </>
      ) : (
        <Text variant="caption">Nothing to chart yet.</Text>
      )}
    </Card>
  );
}
