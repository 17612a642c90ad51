import { describeChange, formatCell } from '@bilty/domain/reports/cells.js';
import { useNavigation } from '@react-navigation/native';
import { Figure } from './Card';
import { Columns, Stack } from './Layout';
import { openFigure } from './openFigure';

// A line must not break between "33" and "quoted".
const keepCountsWhole = (note) => note.replace(/(\d) (?=[a-z])/g, '$1\u00a0');

/** The server's figures, two to a row, each with its comparison and a tap to its records. */
export function FigureGrid({ figures }) {
  const navigation = useNavigation();
  const pairs = figures.flatMap((_, index) => (index % 2 ? [] : [figures.slice(index, index + 2)]));
  return (
    <Stack>
      {pairs.map((pair) => (
        <Columns key={pair[0].key}>
          {pair.map((figure) => (
            <Figure
              key={figure.key}
              label={figure.label}
              value={formatCell(figure.kind, figure.value)}
              change={describeChange(figure)}
              note={figure.note && keepCountsWhole(figure.note)}
              noteTone={figure.warning ? 'red' : undefined}
              onPress={figure.opens ? () => openFigure(navigation, figure.opens) : undefined}
            />
          ))}
        </Columns>
      ))}
    </Stack>
  );
}
