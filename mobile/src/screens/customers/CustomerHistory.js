import { dayOf, formatDay } from '@bilty/domain/days.js';
import { useEffect, useState } from 'react';
import { Button, Card, Loading, Notice, RecordRow, Section, Text, Timeline } from '../../components';
import { useList } from '../../services/reads';

const JOBS_AT_ONCE = 10;

/** A customer's records of one kind, newest first, with every page loaded back to the instant `since`. */
function useListSince(resource, customerId, since) {
  const list = useList(resource, { customerId });
  const { items, hasMore, loadMore, error } = list;
  const oldest = items.at(-1)?.createdAt;
  useEffect(() => {
    if (hasMore && !error && oldest >= since) loadMore();
  }, [hasMore, error, oldest, since, loadMore]);
  return list;
}

/** A document is never older than its job, but a quotation comes before it. */
function useDocuments(customerId, since) {
  return {
    quotations: useListSince('quotations', customerId, ''),
    bilties: useListSince('bilties', customerId, since),
    packingSlips: useListSince('packingSlips', customerId, since),
    carReports: useListSince('carReports', customerId, since),
    invoices: useListSince('invoices', customerId, since),
    receipts: useListSince('receipts', customerId, since),
  };
}

const rowsOf = (resource, records, plain) =>
  records.map((record) => (
    <RecordRow key={record.id} linked plain={plain} resource={resource} record={record} />
  ));

function entryFor(job, documents) {
  const linked = Object.entries(documents).flatMap(([resource, { items }]) =>
    rowsOf(
      resource,
      items.filter((one) => one.jobId === job.id || one.id === job.quotationId).reverse(),
      true,
    ),
  );
  return {
    title: `Booked ${formatDay(dayOf(job.createdAt))}`,
    content: [...rowsOf('jobs', [job], true), ...linked],
  };
}

/** `jobs` is the customer's list of jobs. */
export function CustomerHistory({ customerId, jobs }) {
  const [count, setCount] = useState(JOBS_AT_ONCE);
  const shown = jobs.items.slice(0, count);
  const documents = useDocuments(customerId, shown.at(-1)?.createdAt);
  const enquiries = useList('enquiries', { customerId });
  const failed = [jobs, enquiries, ...Object.values(documents)].filter((list) => list.status === 'failed');
  const quotationsOf = (enquiry) =>
    documents.quotations.items.filter((one) => one.enquiryId === enquiry.id && one.status !== 'accepted');

  function showEarlier() {
    setCount(count + JOBS_AT_ONCE);
    if (jobs.hasMore && jobs.items.length < count + JOBS_AT_ONCE) jobs.loadMore();
  }

  return (
    <>
      {failed.length > 0 && (
        <Notice action={{ title: 'Retry', onPress: () => failed.forEach((list) => list.refresh()) }}>
          Some of this history could not be loaded.
        </Notice>
      )}
      <Section title="Job history">
        <Card>
          {jobs.status === 'loading' && <Loading />}
          {jobs.status !== 'loading' && shown.length === 0 && (
            <Text variant="caption">No jobs yet. Accept a quotation, or add one with New job.</Text>
          )}
          {shown.length > 0 && <Timeline entries={shown.map((job) => entryFor(job, documents))} />}
          {(jobs.hasMore || jobs.items.length > count) && (
            <Button variant="link" title="Show earlier jobs" onPress={showEarlier} />
          )}
        </Card>
      </Section>
      {enquiries.items.length > 0 && (
        <Section title="Enquiries">
          <Card rows>
            {enquiries.items.flatMap((enquiry) => [
              ...rowsOf('enquiries', [enquiry]),
              ...rowsOf('quotations', quotationsOf(enquiry)),
            ])}
            {enquiries.hasMore && (
              <Button variant="link" title="Show earlier enquiries" onPress={enquiries.loadMore} />
            )}
          </Card>
        </Section>
      )}
    </>
  );
}
