import { dayOf, formatDay, ist } from '@bilty/domain/days.js';
import { useNavigation } from '@react-navigation/native';
import { Loaded, Screen, Section } from '../../components';
import { Chart } from '../../components/Chart';
import { FigureGrid } from '../../components/FigureGrid';
import { LastUpdated } from '../../components/LastUpdated';
import { openFigure } from '../../components/openFigure';
import { ENDPOINTS } from '../../constants/endpoints';
import { useSession } from '../../context/SessionContext';
import { useSync } from '../../context/SyncContext';
import { useAnswer, useNow } from '../../services/reads';
import { Attention } from './Attention';
import { FirstSteps } from './FirstSteps';
import { Pipeline } from './Pipeline';
import { Today } from './Today';
import { useHeldWork } from './useHeldWork';

function Overview({ dashboard, now }) {
  const answer = useHeldWork(dashboard, now);
  const navigation = useNavigation();
  const open = (opens) => openFigure(navigation, opens);
  const today = dayOf(now);
  if (!answer.started.enquiries && !answer.started.jobs) return <FirstSteps started={answer.started} />;
  return (
    <>
      <Attention items={answer.attention} />
      <FigureGrid figures={answer.headline} />
      <Today
        title={answer.day === today ? 'Today' : formatDay(answer.day, today)}
        items={answer.today}
        count={answer.todayCount}
        opens={answer.todayOpens}
      />
      <FigureGrid figures={answer.moves} />
      <Chart chart={answer.chart} onOpen={open} />
      <Section title="This month">
        <FigureGrid figures={answer.month} />
      </Section>
      <Pipeline stages={answer.pipeline} />
      {answer.unpaidTotal > 0 && <Chart chart={answer.dues} onOpen={open} />}
    </>
  );
}

export function Home({ navigation }) {
  const { business, isOwner } = useSession();
  const { pendingCount } = useSync();
  const now = useNow();
  const result = useAnswer(ENDPOINTS.dashboard);
  const go = (route) => () => navigation.navigate(route);
  return (
    <Screen
      overline={ist(now).format('dddd, D MMMM')}
      title={business?.name}
      pill={isOwner ? 'Owner' : 'Staff'}
      actions={[
        { icon: 'calendar-outline', label: 'Schedule', onPress: go('Schedule') },
        { icon: 'stats-chart-outline', label: 'Reports', onPress: go('Reports') },
      ]}
      fab={{ title: 'Enquiry', onPress: go('EnquiryForm') }}
      onRefresh={result.refresh}
    >
      <LastUpdated result={result}>
        {pendingCount > 0 && '. Some do not count your pending changes yet.'}
      </LastUpdated>
      <Loaded result={result}>{(dashboard) => <Overview dashboard={dashboard} now={now} />}</Loaded>
    </Screen>
  );
}
