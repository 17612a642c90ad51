import { dayOf, formatTime, formatWhen } from '@bilty/domain/days.js';
import { REPORTS } from '@bilty/domain/reports/catalogue.js';
import { useState } from 'react';
import { dotted, Empty, Loaded, Notice, Screen } from '../../components';
import { LastUpdated } from '../../components/LastUpdated';
import { useNow } from '../../services/reads';
import { Downloads } from './Downloads';
import { Findings } from './Findings';
import { RangeChoice } from './RangeChoice';
import { filterParams, ReportFilters } from './ReportFilters';
import { useReport } from './useReport';

const asOfLabel = ({ asOf }, now) =>
  `as of ${dayOf(asOf) === dayOf(now) ? formatTime(asOf) : formatWhen(asOf, now)}`;

function KnownReport({ navigation, type, scope }) {
  const definition = REPORTS[type];
  const { title, filters, listed } = definition;
  const now = useNow();
  const [filtering, setFiltering] = useState(false);
  const [tableKey, setTableKey] = useState(null);
  const { result, errors, query, view } = useReport(type, scope);
  const report = result.data;
  const summary = report?.tables.find(({ key }) => key === tableKey);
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
      top={
        view.failure && <Notice action={{ title: 'Retry', onPress: result.refresh }}>{view.failure}</Notice>
      }
      onRefresh={result.refresh}
      footer={report && <Downloads report={report} summary={summary} query={query} />}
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
      <LastUpdated result={result} />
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
              summary={summary}
              view={view}
              onTable={setTableKey}
              onToday={() => change({ range: 'today', from: undefined, to: undefined })}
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
