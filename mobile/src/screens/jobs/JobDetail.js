import { formatDay } from '@bilty/domain/days.js';
import { formatMoneyBrief } from '@bilty/domain/money.js';
import { formatPhone } from '@bilty/domain/phone.js';
import { JOB_STATUSES, UNPAID_STATUSES } from '@bilty/domain/statuses.js';
import {
  accessLabel,
  Button,
  Card,
  Columns,
  confirm,
  customerLabel,
  dotted,
  Facts,
  IconButton,
  Loaded,
  RecordRow,
  routeLabel,
  Row,
  Screen,
  Section,
  StatusPill,
  toast,
} from '../../components';
import { callNumber } from '../../device/reach';
import { useAction } from '../../hooks';
import { setStatus } from '../../services/changes';
import { useList, useRecord } from '../../services/reads';
import { Comments } from './Comments';
import { JobDocuments } from './JobDocuments';

const MOVES = {
  in_transit: 'Mark in transit',
  delivered: 'Mark delivered',
  closed: 'Close job',
  cancelled: 'Cancel job',
};

function questionFor(job, status) {
  const cancelling = status === 'cancelled';
  const consequences = [
    cancelling && job.enquiryId && 'Its enquiry will be marked lost.',
    cancelling && job.invoiceCount > 0 && 'Its invoices stay due until you void them.',
    status === 'closed' && !job.invoiceCount && 'No invoice has been issued for this job.',
    'This cannot be undone.',
  ];
  return {
    title: `${MOVES[status]}?`,
    message: consequences.filter(Boolean).join(' '),
    action: cancelling ? MOVES.cancelled : 'Yes',
    cancel: cancelling ? 'Keep job' : 'Not yet',
    danger: cancelling,
  };
}

const shiftingFacts = (job) => [
  ['Pickup date', job.pickupDate ? formatDay(job.pickupDate) : 'Not fixed'],
  ['Pickup address', job.pickupAddress],
  ['Pickup floor', accessLabel(job.pickupFloor, job.pickupLift)],
  ['Delivery date', job.deliveryDate ? formatDay(job.deliveryDate) : 'Not fixed'],
  ['Drop address', job.dropAddress],
  ['Drop floor', accessLabel(job.dropFloor, job.dropLift)],
  ['Access notes', job.floorInfo],
];

function Origin({ job }) {
  const { record: enquiry } = useRecord('enquiries', job.enquiryId);
  const { record: quotation } = useRecord('quotations', job.quotationId);
  if (!enquiry && !quotation) return null;
  return (
    <Section title="Booked from">
      <Card rows>
        {quotation && <RecordRow linked resource="quotations" record={quotation} />}
        {enquiry && <RecordRow linked resource="enquiries" record={enquiry} />}
      </Card>
    </Section>
  );
}

/** What is left to do about a delivered job's money, as a button's props; nothing once it is paid. */
function useBillingStep(navigation, job) {
  const { items } = useList('invoices', { jobId: job.id });
  if (!['delivered', 'closed'].includes(job.status)) return null;
  const unpaid = items.findLast(({ status }) => UNPAID_STATUSES.includes(status));
  if (unpaid)
    return {
      title: 'Record payment',
      onPress: () => navigation.navigate('ReceiptForm', { invoiceId: unpaid.id }),
    };
  if (job.invoiceCount > 0 || job.status === 'closed') return null;
  const draft = items.find(({ status }) => status === 'draft');
  return {
    title: 'Make invoice',
    onPress: () => navigation.navigate('InvoiceEditor', draft ? { id: draft.id } : { jobId: job.id }),
  };
}

function Job({ navigation, job, refresh }) {
  const [move] = useAction(async (status) => {
    if (!(await confirm(questionFor(job, status)))) return;
    await setStatus('jobs', job.id, { status });
    toast.success(`Job is ${JOB_STATUSES[status].label.toLowerCase()}`);
  });
  const [call] = useAction(() => callNumber(job.customerPhone));
  const { next } = JOB_STATUSES[job.status];
  const moves = next
    .filter((status) => status !== 'cancelled')
    .map((status) => ({ title: MOVES[status], onPress: () => move(status) }));
  const buttons = [useBillingStep(navigation, job), ...moves]
    .filter(Boolean)
    .map((step, index) => (
      <Button key={step.title} {...step} variant={index === 0 ? 'primary' : 'secondary'} />
    ));

  return (
    <Screen
      title={customerLabel(job)}
      subtitle={dotted('Job', job.pending && 'Not sent yet')}
      onRefresh={refresh}
      menu={[
        next.includes('cancelled') && {
          icon: 'close-circle-outline',
          tone: 'red',
          title: MOVES.cancelled,
          onPress: () => move('cancelled'),
        },
      ]}
      footer={buttons.length > 0 && <Columns>{buttons.reverse()}</Columns>}
    >
      <Card rows>
        <Row
          icon="cube-outline"
          title={routeLabel(job) ?? 'Route not set'}
          subtitle={Number.isInteger(job.agreedAmount) && `Agreed ${formatMoneyBrief(job.agreedAmount)}`}
          trailing={<StatusPill table={JOB_STATUSES} status={job.status} />}
        />
        <Row
          icon="person-outline"
          tone="blue"
          title={job.customerName ?? 'Customer'}
          subtitle={formatPhone(job.customerPhone)}
          onPress={() => navigation.navigate('CustomerDetail', { id: job.customerId })}
          actions={<IconButton icon="call-outline" tone="blue" label="Call the customer" onPress={call} />}
        />
      </Card>
      <Section
        title="Shifting details"
        action={{
          title: 'Edit',
          label: 'Edit shifting details',
          onPress: () => navigation.navigate('JobForm', { id: job.id }),
        }}
      >
        <Card>
          <Facts items={shiftingFacts(job)} />
        </Card>
      </Section>
      <JobDocuments job={job} />
      <Comments jobId={job.id} />
      <Origin job={job} />
    </Screen>
  );
}

export function JobDetail({ navigation, route }) {
  const result = useRecord('jobs', route.params.id);
  return (
    <Loaded result={result} title="Job">
      {(job) => <Job key={job.id} navigation={navigation} job={job} refresh={result.refresh} />}
    </Loaded>
  );
}
