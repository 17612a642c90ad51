import { groupDigits } from '@bilty/domain/money.js';
import { formatCell } from '@bilty/domain/reports/cells.js';
import { useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Button, Card, Inline, Section, Text, Touch } from '../../components';
import styles from '../../styles/ReportTableStyles';
import { layOutTable } from './tableLayout';

export const PAGE_ROWS = 25;

const DIRECTIONS = { asc: { arrow: '↑', name: 'rising' }, desc: { arrow: '↓', name: 'falling' } };

function Headings({ columns, sort, onSort }) {
  return (
    <View style={styles.line}>
      {columns.map(({ key, label, sortable, right, flex }, index) => {
        const direction = sort?.key === key && DIRECTIONS[sort.direction];
        const sorts = sortable && onSort;
        const Heading = sorts ? Touch : View;
        const name = direction ? `Sort by ${label}, now ${direction.name}` : `Sort by ${label}`;
        return (
          <View key={key} style={flex}>
            <Heading style={styles.heading} {...(sorts && { label: name, onPress: () => onSort(key) })}>
              <Text
                variant="small"
                style={[
                  styles.cell,
                  index === 0 && styles.first,
                  right && styles.right,
                  direction && styles.bold,
                ]}
              >
                {direction ? `${label}\u00a0${direction.arrow}` : label}
              </Text>
            </Heading>
          </View>
        );
      })}
    </View>
  );
}

function Line({ columns, row, isTotal, onPress }) {
  const Frame = onPress ? Touch : View;
  return (
    <Frame style={[styles.line, styles.ruled]} {...(onPress && { onPress })}>
      {columns.map(({ key, kind, right, flex }, index) => (
        <View key={key} style={flex}>
          <Text
            style={[
              styles.cell,
              styles.value,
              right && styles.right,
              isTotal && styles.bold,
              index === 0 && [styles.first, onPress && styles.link],
            ]}
          >
            {isTotal && index === 0 ? 'Total' : formatCell(kind, row[key])}
          </Text>
        </View>
      ))}
    </Frame>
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
      <Text variant="caption">{`${groupDigits(offset + 1)}–${groupDigits(end)} of ${groupDigits(rowCount)}`}</Text>
      <Button variant="link" title="Next" disabled={end === rowCount} onPress={() => onPage(end)} />
    </Inline>
  );
}

/** One page of a table. `under(row)` adds something below each row. */
export function ReportTable({ title, table, onOpen, onSort, onPage, under }) {
  const { fontScale } = useWindowDimensions();
  const [room, setRoom] = useState(0);
  const [everything, setEverything] = useState(false);
  const { rows, totals, rowCount } = table;
  const { columns, width, hasMore } = layOutTable(table, { room, fontScale, everything });
  const toggle = {
    title: everything ? 'Fewer columns' : 'All columns',
    onPress: () => setEverything(!everything),
  };
  if (rowCount === 0)
    return (
      <Card title={title}>
        <Text variant="caption">Nothing here for these days. Choose another range.</Text>
      </Card>
    );

  return (
    <Section title={title} action={hasMore && toggle}>
      <Card style={styles.card}>
        <ScrollView
          horizontal
          tabIndex={0}
          onLayout={({ nativeEvent: { layout } }) => setRoom((known) => layout.width || known)}
        >
          {room > 0 && (
            <View style={{ width }}>
              <Headings columns={columns} sort={table.sort} onSort={onSort} />
              {rows.map((row) => (
                <View key={row.id}>
                  <Line columns={columns} row={row} onPress={row.opens && (() => onOpen(row.opens))} />
                  {under?.(row)}
                </View>
              ))}
              {columns.some(({ key }) => key in totals) && <Line isTotal columns={columns} row={totals} />}
            </View>
          )}
        </ScrollView>
        {rows.length < rowCount && <Pager offset={table.offset} rowCount={rowCount} onPage={onPage} />}
      </Card>
    </Section>
  );
}

/** A table that came whole, paged on the phone. */
export function SummaryTable({ table, onOpen }) {
  const [wanted, setWanted] = useState(0);
  const rowCount = table.rows.length;
  const offset = wanted < rowCount ? wanted : 0;
  const page = { ...table, rowCount, offset, rows: table.rows.slice(offset, offset + PAGE_ROWS) };
  return <ReportTable title={table.title} table={page} onOpen={onOpen} onPage={setWanted} />;
}
