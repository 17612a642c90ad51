import { formatMoneyBrief } from '@bilty/domain/money.js';
import { useNavigation } from '@react-navigation/native';
import { Card, Notice, RecordRow } from '../../components';
import { useList } from '../../services/reads';

/** A job's other invoices, drafts included, so that nothing is billed twice. */
export function AlreadyBilled({ job, exceptId }) {
  const navigation = useNavigation();
  const { items } = useList('invoices', { jobId: job.id });
  const others = items.filter(({ id, status }) => id !== exceptId && status !== 'void');
  return (
    <>
      {job.invoiceCount > 0 && (
        <Notice icon="alert-circle-outline">
          {formatMoneyBrief(job.billed)} is already billed for this job
          {job.agreedAmount ? `; ${formatMoneyBrief(job.agreedAmount)} was agreed.` : '.'}
        </Notice>
      )}
      {others.length > 0 && (
        <Card rows title="Other invoices for this job">
          {others.map((other) => (
            <RecordRow
              key={other.id}
              linked
              resource="invoices"
              record={other}
              onPress={() => navigation.push('InvoiceEditor', { id: other.id })}
            />
          ))}
        </Card>
      )}
    </>
  );
}
