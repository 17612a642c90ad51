import { formatCell } from '@bilty/domain/reports/cells.js';
import { useState } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';
import Svg, { Rect, Text as SvgText } from 'react-native-svg';
import { colors, sizes } from '../constants/theme';
import styles from '../styles/ChartStyles';
import { IconButton } from './Button';
import { CHART_FONT, layOutChart, SERIES_COLORS } from './chartLayout';
import { Inline } from './Layout';
import { Row } from './Row';
import { Text } from './Text';
import { Touch } from './Touch';
import { useRoom } from './useRoom';

// A browser gives SVG text a serif unless told otherwise.
const FONT_FAMILY = Platform.select({ web: 'Roboto, system-ui, sans-serif' });
// Larger labels would leave no room for the bars. The reading under the chart grows without limit.
const LARGEST_SCALE = 1.4;

const spoken = ({ kind, series }, { title, bars }) =>
  `${title}: ${bars.map(({ value }, place) => `${series[place]} ${formatCell(kind, value)}`).join(', ')}`;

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

function Reading({ chart, chosen, steps, onChoose, onOpen }) {
  const { title, bars } = chart.points[chosen];
  const step = (label, icon, index) => (
    <IconButton label={label} icon={icon} disabled={!chart.points[index]} onPress={() => onChoose(index)} />
  );
  return (
    <View style={styles.reading}>
      {bars.map(({ value, opens }, place) => (
        <Row
          key={place}
          title={formatCell(chart.kind, value)}
          subtitle={`${chart.series[place]} · ${title}`}
          onPress={opens && (() => onOpen(opens))}
        />
      ))}
      {steps && (
        <Inline spread>
          {step('Earlier bar', 'arrow-back', chosen - 1)}
          {step('Later bar', 'arrow-forward', chosen + 1)}
        </Inline>
      )}
    </View>
  );
}

function Plot({ chart, width, onOpen }) {
  const font = CHART_FONT * Math.min(useWindowDimensions().fontScale, LARGEST_SCALE);
  const [chosen, setChosen] = useState(null);
  const { height, bars, labels, rules, targets } = layOutChart(chart, width, font);
  return (
    <>
      <Svg width={width} height={height} aria-hidden>
        {targets[chosen] && <Rect {...targets[chosen]} rx={6} fill={colors.fieldBorder} />}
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
            fontSize={font}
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
          onPress={() => setChosen(index === chosen ? null : index)}
          style={[styles.target, { left: x, top: y, ...size }]}
        />
      ))}
      {targets[chosen] && (
        // A thumb cannot pick one of many thin bars, so it lands near and then steps.
        <Reading
          steps={targets[chosen].width < sizes.touch}
          onChoose={setChosen}
          {...{ chart, chosen, onOpen }}
        />
      )}
    </>
  );
}

/** Upright bars over periods. A tap shows a period's exact values, and each of those opens its records. */
export function Trend({ chart, onOpen }) {
  const [width, onLayout] = useRoom();
  return (
    <>
      {chart.series.length > 1 && <Legend series={chart.series} />}
      <View onLayout={onLayout}>{width > 0 && <Plot chart={chart} width={width} onOpen={onOpen} />}</View>
    </>
  );
}
