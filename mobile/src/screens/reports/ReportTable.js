import { groupDigits } from '@bilty/domain/money.js';
import { formatCell } from '@bilty/domain/reports/cells.js';
import { useContext, useEffect, useRef, useState } from 'react';
import { Animated, Platform, useWindowDimensions, View } from 'react-native';
import { Button, counted, dotted, Inline, Text, Touch } from '../../components';
import { RevealContext } from '../../components/Form';
import { useRoom } from '../../components/useRoom';
import { sizes } from '../../constants/theme';
import styles from '../../styles/ReportTableStyles';
import { layOutTable } from './tableLayout';

export const PAGE_ROWS = 25;

/** In letters: a label stays with its value, unless large text could not fit the two on a line. */
const UNBROKEN_WORDS = 20;

const DIRECTIONS = { asc: { arrow: '↑', name: 'rising' }, desc: { arrow: '↓', name: 'falling' } };

/** A row's frames, each around `children(column, index)`. The first is held in sight by `pin`. */
function Cells({ layout: { columns, pin }, children }) {
  return (
    <View style={styles.cells}>
      {columns.map((column, index) => {
        const pinned = index === 0 && pin;
        const Frame = pinned ? Animated.View : View;
        return (
          <Frame
            key={column.key}
            style={[
              styles.cell,
              { width: column.width },
              index > 0 && (column.followsNumber ? styles.apart : styles.later),
              pinned && [styles.pinned, { transform: [{ translateX: pin }] }],
            ]}
          >
            {children(column, index)}
          </Frame>
        );
      })}
    </View>
  );
}

function Heading({ column: { key, label, sortable, right }, sort, onSort }) {
  const direction = sort?.key === key && DIRECTIONS[sort.direction];
  const sorts = sortable && onSort;
  const Frame = sorts ? Touch : View;
  const name = direction ? `Sort by ${label}, now ${direction.name}` : `Sort by ${label}`;
  return (
    <Frame
      style={[styles.heading, right && styles.numberHeading]}
      {...(sorts && { label: name, onPress: () => onSort(key) })}
    >
      <Text variant="small" style={[right && styles.right, direction && styles.bold]}>
        {direction ? `${label}\u00a0${direction.arrow}` : label}
      </Text>
    </Frame>
  );
}

/** A cell away from its heading. Names and dates speak for themselves; the rest take their label along. */
function inWords({ key, kind, label }, row) {
  if ((row[key] ?? null) === null) return null;
  const value = formatCell(kind, row[key]);
  if (kind === 'text' ? label !== 'To' : label === 'Date') return value;
  const words = `${label} ${value}`;
  return words.length > UNBROKEN_WORDS ? words : words.replaceAll(' ', '\u00a0');
}

function Line({ layout, row, isTotal, onPress, children }) {
  const Frame = onPress ? Touch : View;
  const words = dotted(...layout.beneath.map((column) => inWords(column, row)));
  return (
    <View style={[styles.line, styles.ruled]}>
      <Frame style={[styles.entry, { width: layout.width }]} {...(onPress && { onPress })}>
        <Cells layout={layout}>
          {({ key, kind, right }, index) => (
            <Text
              style={[
                styles.value,
                right && styles.right,
                isTotal && styles.bold,
                index === 0 && onPress && styles.link,
              ]}
            >
              {isTotal && index === 0 ? 'Total' : formatCell(kind, row[key])}
            </Text>
          )}
        </Cells>
        {words ? <Text variant="caption">{words}</Text> : null}
      </Frame>
      {children}
    </View>
  );
}

function Pager({ offset, rowCount, onPage }) {
  const end = Math.min(offset + PAGE_ROWS, rowCount);
  return (
    <Inline spread style={styles.ruled}>
      <Button
        variant="link"
        title="Previous"
        disabled={offset === 0}
        onPress={() => onPage(Math.max(offset - PAGE_ROWS, 0))}
      />
      <Text variant="caption" center style={styles.shrinking}>
        {`${groupDigits(offset + 1)}–${groupDigits(end)} of ${groupDigits(rowCount)}`}
      </Text>
      <Button variant="link" title="Next" disabled={end === rowCount} onPress={() => onPage(end)} />
    </Inline>
  );
}

function Grid({ table, room, aside, onOpen, onSort }) {
  const { fontScale } = useWindowDimensions();
  const [everything, setEverything] = useState(room > sizes.readable);
  const [scrolled] = useState(() => new Animated.Value(0));
  const { rows, totals, rowCount, sort } = table;
  const fitted = layOutTable(table, { room: room - (aside?.width ?? 0), fontScale, everything });
  const { columns, beneath, hasMore } = fitted;
  const unseenSort = beneath.find(({ key }) => key === sort?.key);
  const layout = {
    ...fitted,
    pin: hasMore && everything && columns[0].width < room * 0.6 && scrolled,
  };
  return (
    <>
      {hasMore && (
        <Inline spread>
          <Text variant="caption" style={styles.shrinking}>
            {dotted(
              counted(rowCount, 'row'),
              unseenSort && `${unseenSort.label}\u00a0${DIRECTIONS[sort.direction].arrow}`,
            )}
          </Text>
          <Button
            variant="link"
            title={everything ? 'Fewer columns' : 'All columns'}
            onPress={() => setEverything(!everything)}
          />
        </Inline>
      )}
      <Animated.ScrollView
        horizontal
        tabIndex={0}
        scrollEventThrottle={16}
        onScroll={Animated.event([{ nativeEvent: { contentOffset: { x: scrolled } } }], {
          useNativeDriver: Platform.OS !== 'web',
        })}
      >
        <View>
          <View style={styles.line}>
            <Cells layout={layout}>{(column) => <Heading {...{ column, sort, onSort }} />}</Cells>
            {aside && (
              <Text variant="small" style={[styles.right, { width: aside.width }]}>
                {aside.title}
              </Text>
            )}
          </View>
          {rows.map((row) => (
            <Line key={row.id} layout={layout} row={row} onPress={row.opens && (() => onOpen(row.opens))}>
              {aside && <View style={[styles.aside, { width: aside.width }]}>{aside.render(row)}</View>}
            </Line>
          ))}
          {[...columns, ...beneath].some(({ key }) => key in totals) && (
            <Line isTotal layout={layout} row={totals} />
          )}
        </View>
      </Animated.ScrollView>
    </>
  );
}

/** One page of a table. `aside` is `{title, width, render(row)}`, for buttons at the end of each row. */
export function ReportTable({
  table,
  empty = 'Nothing here for these days. Choose another range.',
  onPage,
  ...grid
}) {
  const [room, onLayout] = useRoom();
  const top = useRef(null);
  const reveal = useContext(RevealContext);
  const { rows, rowCount, offset } = table;
  const shownOffset = useRef(offset);
  // The pager is at the foot, so a new page is shown from its first row.
  useEffect(() => {
    if (shownOffset.current !== offset && top.current) reveal(top.current);
    shownOffset.current = offset;
  }, [offset, reveal]);
  if (rowCount === 0)
    return (
      <Text variant="caption" style={styles.nothing}>
        {empty}
      </Text>
    );

  return (
    <View ref={top} onLayout={onLayout}>
      {room > 0 && <Grid table={table} room={room} {...grid} />}
      {rows.length < rowCount && <Pager offset={offset} rowCount={rowCount} onPage={onPage} />}
    </View>
  );
}

/** A table that came whole, paged on the phone. */
export function SummaryTable({ table, onOpen }) {
  const [wanted, setWanted] = useState(0);
  const rowCount = table.rows.length;
  const offset = wanted < rowCount ? wanted : 0;
  const page = { ...table, rowCount, offset, rows: table.rows.slice(offset, offset + PAGE_ROWS) };
  return <ReportTable table={page} onOpen={onOpen} onPage={setWanted} />;
}
