import { dayOf, formatTime, formatWhen } from '@bilty/domain/days.js';
import { GROUPS, groupsFor } from '@bilty/domain/ranges.js';
import { REPORTS } from '@bilty/domain/reports/catalogue.js';
import { useState } from 'react';
import { Card, Chips, dotted, Empty, Loaded, Notice, Screen, Text } from '../../components';
import { Chart } from '../../components/Chart';
import { FigureGrid } from '../../components/FigureGrid';
import { openFigure } from '../../components/openFigure';
import { useSession } from '../../context/SessionContext';
import { useNow } from '../../services/reads';
import { Downloads } from './Downloads';
import { DueActions } from './DueActions';
import { RangeChoice } from './RangeChoice';
import { filterParams, ReportFilters } from './ReportFilters';
import { ReportTable, SummaryTable } from './ReportTable';
import { SourceSpend } from './SourceSpend';
import { useReport } from './useReport';

function Findings({ report, onOpen, onChange, onSort, onPage }) {
  const { isOwner } = useSession();
  const { type, range, group, chart } = report;
  // A past day's balance may have been paid since, so nobody is chased for it.
  const chases = type === 'outstanding' && range.to >= dayOf(report.asOf);
  const chartsPeriods = chart?.shape === 'trend';
  const grouping = group && (
    <Chips
      label="Group by"
      options={groupsFor(range).map((value) => ({ value, label: GROUPS[value] }))}
      value={group}
      onChange={(chosen) => onChange({ group: chosen })}
    />
  );
  return (
    <>
      <FigureGrid figures={report.figures} />
      {chartsPeriods && grouping}
      {chart && <Chart chart={chart} onOpen={onOpen} />}
      <ReportTable
        title={report.tableTitle}
        table={report}
        under={chases ? (due) => <DueActions due={due} /> : undefined}
        {...{ onOpen, onSort, onPage }}
      />
      {type === 'sources' && isOwner && <SourceSpend />}
      {!chartsPeriods && grouping}
      {report.tables
        .filter(({ rows }) => rows.length > 0)
        .map((table) => (
          <SummaryTable key={table.key} table={table} onOpen={onOpen} />
        ))}
      <Card title="How it is counted">
        <Text variant="caption">{report.counted}</Text>
      </Card>
    </>
  );
}

const asOfLabel = ({ asOf }, now) =>
  `as of ${dayOf(asOf) === dayOf(now) ? formatTime(asOf) : formatWhen(asOf, now)}`;

function KnownReport({ navigation, type, scope }) {
  const definition = REPORTS[type];
  const { title, filters, listed } = definition;
  const now = useNow();
  const [filtering, setFiltering] = useState(false);
  const { result, errors, query, sortBy, showPage } = useReport(type, scope);
  const report = result.data;
  const change = (params) => navigation.setParams(params);
  const filter = filters.length > 0 && {
    icon: 'options-outline',
    label: 'Filter',
    badge: filters.some((name) => scope[name]),
    onPress: () => setFiltering(true),
  };

  return (
    <Screen
      wide
      title={title}
      subtitle={report && dotted(report.range.label, asOfLabel(report, now))}
      actions={[filter]}
      onRefresh={result.refresh}
      footer={report && <Downloads report={report} query={query} />}
    >
      <RangeChoice definition={definition} scope={scope} errors={errors} onChange={change} />
      {report?.narrowedTo.length > 0 && (
        <Notice
          tone="blue"
          action={listed && { title: 'Show all', onPress: () => change(filterParams(filters)) }}
        >
          {dotted(...report.narrowedTo)}
        </Notice>
      )}
      {errors ? (
        <Empty
          icon="calendar-outline"
          message={
            errors.from || errors.to ? 'Correct the days to see this report.' : Object.values(errors)[0]
          }
        />
      ) : (
        <Loaded result={result}>
          {() => (
            <Findings
              report={report}
              onOpen={(opens) => openFigure(navigation, opens)}
              onChange={change}
              onSort={sortBy}
              onPage={showPage}
            />
          )}
        </Loaded>
      )}
      {filtering && (
        <ReportFilters names={filters} scope={scope} onChange={change} onClose={() => setFiltering(false)} />
      )}
    </Screen>
  );
}

export function Report({ navigation, route }) {
  const { type, ...scope } = route.params ?? {};
  if (Object.hasOwn(REPORTS, type)) return <KnownReport key={type} {...{ navigation, type, scope }} />;
  return (
    <Screen title="Report">
      <Empty message="There is no such report. Go back and choose one from Reports." />
    </Screen>
  );
}
