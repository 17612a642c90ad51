import { dayOf } from '@bilty/domain/days.js';
import { GROUPS, groupsFor, periodsOf } from '@bilty/domain/ranges.js';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Card, Chips, Notice, Text } from '../../components';
import { Chart } from '../../components/Chart';
import { DueActions } from '../../components/DueActions';
import { FigureGrid } from '../../components/FigureGrid';
import { openFigure } from '../../components/openFigure';
import { sizes, spacing } from '../../constants/theme';
import { useSession } from '../../context/SessionContext';
import styles from '../../styles/ReportTableStyles';
import { ReportTable, SummaryTable } from './ReportTable';
import { SourceSpend } from './SourceSpend';
import { TableTabs } from './TableTabs';

const DUE_ACTIONS = {
  title: 'Call, remind',
  width: 2 * sizes.touch + spacing.md,
  render: (due) => <DueActions due={due} />,
};

function Grouping({ report: { range, group }, onChange }) {
  const groups = groupsFor(range).filter((each) => each === group || periodsOf(range, each).length > 1);
  if (groups.length < 2) return null;
  const options = groups.map((value) => ({ value, label: GROUPS[value] }));
  return <Chips label="Group by" options={options} value={group} onChange={onChange} />;
}

/** What a report found. One table shows at a time: `summary`, or else the main one. */
export function Findings({ report, summary, view, onTable, onToday }) {
  const navigation = useNavigation();
  const { isOwner } = useSession();
  const { type, range, chart, tables } = report;
  const onOpen = (opens) => openFigure(navigation, opens);
  // A past day's balance may have been paid since, so nobody is chased for it.
  const chases = type === 'outstanding' && range.to >= dayOf(report.asOf);
  const chartsPeriods = chart?.shape === 'trend';
  const grouping = <Grouping report={report} onChange={view.regroup} />;
  return (
    <>
      <FigureGrid figures={report.figures} />
      {chart && (
        <View style={view.loading && chartsPeriods && styles.waiting}>
          <Chart chart={chart} controls={chartsPeriods && grouping} onOpen={onOpen} />
        </View>
      )}
      {type === 'outstanding' && !chases && report.rowCount > 0 && (
        <Notice tone="blue" action={{ title: 'See today', onPress: onToday }}>
          Some of these may have been paid since. Call and remind from today’s dues.
        </Notice>
      )}
      <Card style={styles.card}>
        <TableTabs
          tabs={[{ key: null, title: report.tableTitle }, ...tables]}
          chosen={summary?.key ?? null}
          onChoose={onTable}
        />
        {summary?.key === 'periods' && !chartsPeriods && grouping}
        <View aria-busy={view.loading} style={view.loading && styles.waiting}>
          {summary ? (
            <SummaryTable key={summary.key} table={summary} onOpen={onOpen} />
          ) : (
            <ReportTable
              table={report}
              aside={chases ? DUE_ACTIONS : undefined}
              empty={type === 'outstanding' ? 'Nothing is unpaid here.' : undefined}
              onOpen={onOpen}
              onSort={view.sortBy}
              onPage={view.showPage}
            />
          )}
        </View>
      </Card>
      {type === 'sources' && isOwner && <SourceSpend />}
      <Card title="How it is counted">
        <Text variant="caption">{report.counted}</Text>
      </Card>
    </>
  );
}
