import { Loaded, Loading, Screen } from '../../components';
import { useRecord } from '../../services/reads';

/**
 * Loads a job's bilty, packing slip or car report for a route with `id`, or what a new one starts from
 * for a route with `jobId`. Calls `children` with `{record, job, customer, enquiry, quotation}`;
 * only `job` is sure.
 */
export function JobPaper({ resource, title, route, children }) {
  const { id, jobId } = route.params;
  const paper = useRecord(resource, id);
  const job = useRecord('jobs', jobId ?? paper.record?.jobId);
  const customer = useRecord('customers', !id && job.record?.customerId);
  const enquiry = useRecord('enquiries', !id && job.record?.enquiryId);
  const quotation = useRecord('quotations', !id && job.record?.quotationId);
  const awaited = id && !paper.record ? paper : job;

  // A form reads its defaults once, so what fills it in must have arrived or failed first.
  if ([customer, enquiry, quotation].some((read) => read.status === 'loading')) {
    return (
      <Screen title={title}>
        <Loading />
      </Screen>
    );
  }
  return (
    <Loaded result={awaited} title={title}>
      {() =>
        children({
          record: paper.record,
          job: job.record,
          customer: customer.record,
          enquiry: enquiry.record,
          quotation: quotation.record,
        })
      }
    </Loaded>
  );
}
