import { UNPAID_STATUSES } from '@bilty/domain/statuses.js';
import { useNavigation } from '@react-navigation/native';
import { Button, Card, Inline, RecordRow, Section } from '../../components';
import { ListsState } from '../../components/ListsState';
import { useList } from '../../services/reads';
import styles from '../../styles/JobDocumentsStyles';

export function JobDocuments({ job }) {
  const navigation = useNavigation();
  const ofJob = { jobId: job.id };
  const lists = {
    bilties: useList('bilties', ofJob),
    packingSlips: useList('packingSlips', ofJob),
    carReports: useList('carReports', ofJob),
    invoices: useList('invoices', ofJob),
    receipts: useList('receipts', ofJob),
  };
  const rows = Object.entries(lists).flatMap(([resource, { items }]) =>
    items.map((record) => <RecordRow key={record.id} linked resource={resource} record={record} />),
  );
  const unpaid = lists.invoices.items.findLast((invoice) => UNPAID_STATUSES.includes(invoice.status));
  const additions = [
    job.status !== 'cancelled' && ['Bilty', 'BiltyForm', ofJob],
    ['Packing slip', 'PackingSlip', ofJob],
    ['Car report', 'CarReport', ofJob],
    ['Invoice', 'InvoiceEditor', ofJob],
    unpaid && ['Receipt', 'ReceiptForm', { invoiceId: unpaid.id }],
  ].filter(Boolean);

  return (
    <Section title="Documents">
      {rows.length > 0 && <Card rows>{rows}</Card>}
      <Card>
        <ListsState
          lists={Object.values(lists)}
          noun="documents"
          empty="No documents yet. Add the first one."
        />
        <Inline wrap>
          {additions.map(([title, screen, params]) => (
            <Button
              key={title}
              small
              variant="secondary"
              icon="add"
              title={title}
              label={`Add ${title.toLowerCase()}`}
              style={styles.addition}
              onPress={() => navigation.navigate(screen, params)}
            />
          ))}
        </Inline>
      </Card>
    </Section>
  );
}
