import { describeChange, formatCell } from '@bilty/domain/reports/cells.js';
import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions } from 'react-native';
import { sizes, spacing } from '../constants/theme';
import { Figure } from './Card';
import { Columns, Stack } from './Layout';
import { openFigure } from './openFigure';

/** A value's letter, and a long value's, which a Figure sets smaller. */
const LETTER = 12;
const LONG_LETTER = 9.3;
const LONG_FROM = 12;
/** Room for a label, however short the value. */
const FEWEST_LETTERS = 9;

const widthOf = ({ length }) =>
  Math.max(length, FEWEST_LETTERS) * (length < LONG_FROM ? LETTER : LONG_LETTER);

/** Four, two or one: as many tiles in a row as leave every value on one line. */
function useTilesAcross(values) {
  const { width, fontScale } = useWindowDimensions();
  const tile = Math.max(...values.map(widthOf)) * fontScale + 3 * spacing.md;
  const room = Math.min(width, sizes.readable) - 2 * spacing.card + spacing.md;
  return [4, 2].find((count) => count * tile <= room) ?? 1;
}

// A line must not break inside "33 quoted" or "6 Jan 2026".
const keptWhole = (text) =>
  text.replace(/\d ([a-z]+|GST|[A-Z][a-z]{2}( \d{4})?)/g, (words) => words.replaceAll(' ', '\u00a0'));

function changeOf(figure) {
  const change = describeChange(figure);
  return change && { ...change, text: keptWhole(change.text) };
}

/** The server's figures, each with its comparison and a tap to its records. */
export function FigureGrid({ figures }) {
  const navigation = useNavigation();
  const across = useTilesAcross(figures.map(({ kind, value }) => formatCell(kind, value)));
  const rows = figures.flatMap((_, index) => (index % across ? [] : [figures.slice(index, index + across)]));
  return (
    <Stack>
      {rows.map((row) => (
        <Columns key={row[0].key}>
          {row.map((figure) => (
            <Figure
              key={figure.key}
              label={figure.label}
              value={formatCell(figure.kind, figure.value)}
              change={changeOf(figure)}
              note={figure.note && keptWhole(figure.note)}
              noteTone={figure.warning ? 'red' : undefined}
              onPress={figure.opens ? () => openFigure(navigation, figure.opens) : undefined}
            />
          ))}
        </Columns>
      ))}
    </Stack>
  );
}
