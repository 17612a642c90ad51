import { formatCell } from '@bilty/domain/reports/cells.js';
import { useState } from 'react';
import { Platform, View } from 'react-native';
import Svg, { Rect, Text as SvgText } from 'react-native-svg';
import { colors, sizes } from '../constants/theme';
import styles from '../styles/ChartStyles';
import { Card } from './Card';
import { CHART_FONT, hasBars, layOutChart, SERIES_COLORS } from './chartLayout';
import { Inline } from './Layout';
import { Row } from './Row';
import { Text } from './Text';
import { Touch } from './Touch';

// A browser gives SVG text a serif unless told otherwise.
const FONT_FAMILY = Platform.select({ web: 'Roboto, system-ui, sans-serif' });

const spoken = ({ kind, series }, { title, bars }) =>
  `${title}: ${bars.map(({ value }, place) => `${series[place]} ${formatCell(kind, value)}`).join(', ')}`;

function Plot({ chart, width, chosen, onChoose }) {
  const { height, bars, labels, rules, targets } = layOutChart(chart, width, sizes.touch);
  return (
    <>
      <Svg width={width} height={height} aria-hidden>
        {targets[chosen] && <Rect {...targets[chosen]} rx={6} fill={colors.page} />}
        {rules.map((rule, index) => (
          <Rect key={index} {...rule} fill={colors.hairline} />
        ))}
        {bars.map((bar, index) => (
          <Rect key={index} {...bar} rx={3} />
        ))}
        {labels.map(({ text, anchor, ...place }, index) => (
          <SvgText
            key={index}
            {...place}
            textAnchor={anchor}
            fontSize={CHART_FONT}
            fontFamily={FONT_FAMILY}
            fill={colors.label}
          >
            {text}
          </SvgText>
        ))}
      </Svg>
      {targets.map(({ x, y, ...size }, index) => (
        <Touch
          key={index}
          label={spoken(chart, chart.points[index])}
          aria-expanded={index === chosen}
          onPress={() => onChoose(index === chosen ? null : index)}
          style={[styles.target, { left: x, top: y, ...size }]}
        />
      ))}
    </>
  );
}

function Legend({ series }) {
  return (
    <Inline wrap gap="md">
      {series.map((name, place) => (
        <Inline key={name} gap="xs">
          <View style={[styles.swatch, { backgroundColor: SERIES_COLORS[place] }]} />
          <Text variant="small">{name}</Text>
        </Inline>
      ))}
    </Inline>
  );
}

function Reading({ chart, point, onOpen }) {
  return (
    <View style={styles.reading}>
      {point.bars.map(({ value, opens }, place) => (
        <Row
          key={place}
          title={formatCell(chart.kind, value)}
          subtitle={`${chart.series[place]} · ${point.title}`}
          onPress={opens && (() => onOpen(opens))}
        />
      ))}
    </View>
  );
}

/** A chart from the server, in its own card. A tap shows a bar's value, which calls `onOpen(opens)`. */
export function Chart({ chart, onOpen }) {
  const [width, setWidth] = useState(0);
  const [chosen, setChosen] = useState(null);
  if (!hasBars(chart))
    return (
      <Card title={chart.title}>
        <Text variant="caption">Nothing to chart yet.</Text>
      </Card>
    );

  const point = chart.points[chosen];
  return (
    <Card title={chart.title}>
      {chart.series.length > 1 && <Legend series={chart.series} />}
      {/* A screen under another measures as nothing in a browser, and must keep its drawing. */}
      <View onLayout={({ nativeEvent: { layout } }) => setWidth((known) => layout.width || known)}>
        {width > 0 && <Plot chart={chart} width={width} chosen={chosen} onChoose={setChosen} />}
      </View>
      {point && <Reading chart={chart} point={point} onOpen={onOpen} />}
    </Card>
  );
}
