import { agreedCharges } from '@bilty/domain/charges.js';
import { Loaded, Loading, Screen } from '../../components';
import { RecordPicker } from '../../components/RecordPicker';
import { useSession } from '../../context/SessionContext';
import { useList, useRecord } from '../../services/reads';
import { DraftInvoice } from './DraftInvoice';
import { IssuedInvoice } from './IssuedInvoice';

function JobInvoice({ id, jobId }) {
  const { business } = useSession();
  const invoice = useRecord('invoices', id);
  const { record } = invoice;
  const job = useRecord('jobs', !record?.number && (jobId ?? record?.jobId));
  const customer = useRecord('customers', job.record?.customerId);
  const quotation = useRecord('quotations', job.record?.quotationId);
  const billsFreight = Boolean(job.record) && !job.record.quotationId && !job.record.agreedAmount;
  const bilties = useList('bilties', { jobId: job.record?.id }, { enabled: billsFreight });
  if (record?.number) return <IssuedInvoice invoice={record} />;

  // A form reads its defaults once, so what fills a new one must have arrived or failed first.
  if (!id && [customer, quotation, bilties].some((read) => read.status === 'loading')) {
    return (
      <Screen title="Invoice">
        <Loading />
      </Screen>
    );
  }
  const known = { job: job.record, quotation: quotation.record, bilties: bilties.items, business };
  return (
    <Loaded result={id && !record ? invoice : job} title="Invoice">
      {() => (
        <DraftInvoice
          record={record}
          job={job.record}
          customer={customer.record}
          agreed={agreedCharges(known)}
        />
      )}
    </Loaded>
  );
}

export function InvoiceEditor({ route, navigation }) {
  const { id, jobId } = route.params ?? {};
  if (id || jobId) return <JobInvoice id={id} jobId={jobId} />;
  return (
    <RecordPicker
      resource="jobs"
      title="New invoice"
      onChoose={(job) => navigation.setParams({ jobId: job.id })}
    />
  );
}
