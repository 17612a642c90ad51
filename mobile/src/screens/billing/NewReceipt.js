import { dayOf } from '@bilty/domain/days.js';
import { formatMoneyBrief } from '@bilty/domain/money.js';
import { receiptIssue, receiptProblem } from '@bilty/domain/schemas/billing.js';
import { PAYMENT_MODES } from '@bilty/domain/statuses.js';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import {
  Button,
  Card,
  ChipsField,
  customerLabel,
  DateField,
  MoneyField,
  OnlineButton,
  Row,
  Screen,
  TextField,
} from '../../components';
import { useSchemaForm } from '../../hooks';
import { newId } from '../../services/changes';
import { issueDocument } from '../../services/online';
import { useNow } from '../../services/reads';

const schema = receiptIssue.omit({ id: true, invoiceId: true });

const REFERENCES = { upi: 'UPI transaction ID', cheque: 'Cheque number and bank', bank: 'UTR number' };

export const receiptDraftKey = (invoiceId) => `receipts:${invoiceId}`;

export function NewReceipt({ invoice, onIssued, onChangeInvoice }) {
  const today = dayOf(useNow());
  // One id for the life of the form: however often it is sent, it is one receipt.
  const [id] = useState(newId);
  const form = useSchemaForm({
    schema,
    check: (values) => receiptProblem(values, invoice, today),
    defaults: { amount: invoice.balance, date: today },
    draftKey: receiptDraftKey(invoice.id),
  });
  const [amount, mode] = useWatch({ control: form.control, name: ['amount', 'mode'] });
  const remaining = Number.isInteger(amount) ? invoice.balance - amount : 0;
  const issue = form.submit(async (values) =>
    onIssued(await issueDocument('receipt', { ...values, id, invoiceId: invoice.id })),
  );

  return (
    <Screen
      title="Money receipt"
      subtitle={customerLabel(invoice)}
      form={form}
      footer={
        <OnlineButton
          title="Issue receipt"
          offline="A receipt needs a connection to get its number."
          busy={form.busy}
          onPress={issue}
        />
      }
    >
      <Card rows>
        <Row
          icon="receipt-outline"
          tone="amber"
          title={invoice.number}
          subtitle={`${formatMoneyBrief(invoice.balance)} due of ${formatMoneyBrief(invoice.total)}`}
          actions={
            <Button
              variant="link"
              title="Change"
              label="Change invoice"
              disabled={form.busy}
              onPress={onChangeInvoice}
            />
          }
        />
      </Card>
      <Card>
        <MoneyField
          name="amount"
          label="Amount"
          selectTextOnFocus
          hint={remaining > 0 ? `${formatMoneyBrief(remaining)} will still be due` : undefined}
        />
        <ChipsField name="mode" label="Paid by" options={PAYMENT_MODES} />
        <TextField
          name="reference"
          label="Reference (optional)"
          placeholder={REFERENCES[mode]}
          autoCorrect={false}
        />
        <DateField name="date" label="Date" max={today} />
      </Card>
    </Screen>
  );
}
