import { dayOf, daysBetween, formatDay } from '@bilty/domain/days.js';
import { formatMoney } from '@bilty/domain/money.js';
import { INVOICE_STATUSES, UNPAID_STATUSES } from '@bilty/domain/statuses.js';
import { useNavigation } from '@react-navigation/native';
import { Button, Card, counted, dotted, Facts, Notice, RecordRow, Row, Section } from '../../components';
import { DueActions } from '../../components/DueActions';
import { ListsState } from '../../components/ListsState';
import { LockedPaper } from '../../components/LockedPaper';
import { printedState } from '../../documents/parts';
import { useList, useNow } from '../../services/reads';
import { Summary } from './Summary';
import { IssuedCharges } from './Totals';
import { useWithdrawal } from './useWithdrawal';

function Receipts({ invoice }) {
  const list = useList('receipts', { invoiceId: invoice.id });
  if (list.items.length === 0 && invoice.paid === 0) return null;
  return (
    <Section title="Receipts">
      {list.items.length > 0 && (
        <Card rows>
          {list.items.map((receipt) => (
            <RecordRow key={receipt.id} linked resource="receipts" record={receipt} />
          ))}
        </Card>
      )}
      <ListsState lists={[list]} noun="receipts" />
    </Section>
  );
}

export function IssuedInvoice({ invoice }) {
  const navigation = useNavigation();
  const today = dayOf(useNow());
  const { status, total, paid, balance, dueDate } = invoice;
  const unpaid = UNPAID_STATUSES.includes(status);
  const daysLate = unpaid ? Math.max(daysBetween(dueDate, today), 0) : 0;
  const voidRow = useWithdrawal(
    'invoices',
    invoice,
    paid > 0 && 'It has receipts. The owner must cancel those first.',
  );
  const jobRow = {
    icon: 'cube-outline',
    title: 'Open the job',
    onPress: () => navigation.navigate('JobDetail', { id: invoice.jobId }),
  };
  const recordPayment = () => navigation.navigate('ReceiptForm', { invoiceId: invoice.id });

  return (
    <LockedPaper
      resource="invoices"
      record={invoice}
      title={invoice.number}
      menu={[jobRow, status !== 'void' && voidRow]}
      nextStep={unpaid && <Button title="Record payment" icon="cash-outline" onPress={recordPayment} />}
    >
      {status === 'void' && (
        <Notice icon="ban-outline">
          Voided on {formatDay(dayOf(invoice.voidedAt))}: {invoice.voidReason}
        </Notice>
      )}
      <Summary
        label={unpaid ? 'Balance due' : 'Invoice total'}
        amount={unpaid ? balance : total}
        statuses={INVOICE_STATUSES}
        status={status}
      >
        <Facts
          items={[
            unpaid && ['Invoice total', formatMoney(total)],
            paid > 0 && ['Received', formatMoney(paid)],
            ['Issued', formatDay(invoice.issuedDay)],
            unpaid && [
              'Due',
              dotted(formatDay(dueDate), daysLate && `${counted(daysLate, 'day')} overdue`),
              { tone: daysLate ? 'red' : undefined },
            ],
          ]}
        />
      </Summary>
      {unpaid && (
        <Card rows>
          <Row
            title="Ask for payment"
            subtitle="Call, or send a reminder"
            actions={
              <DueActions
                due={{ number: invoice.number, dueDate, phone: invoice.customerPhone, total: balance }}
              />
            }
          />
        </Card>
      )}
      <Receipts invoice={invoice} />
      <IssuedCharges resource="invoices" document={invoice} />
      <Card>
        <Facts
          items={[
            ['Place of supply', printedState(invoice.placeOfSupply)],
            ["Customer's GSTIN", invoice.customerGstin],
            ['SAC', invoice.sac],
          ]}
        />
      </Card>
    </LockedPaper>
  );
}
