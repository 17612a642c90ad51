import {
  chargesOf,
  chargesProblem,
  chargesTaxUnregistered,
  ignoringBlankLines,
  suggestedPlaceOfSupply,
  usualCharges,
} from '@bilty/domain/charges.js';
import { dayOf } from '@bilty/domain/days.js';
import { invoiceIssueProblem, invoice as schemas } from '@bilty/domain/schemas/billing.js';
import { stateFor } from '@bilty/domain/states.js';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import {
  Card,
  Columns,
  confirm,
  customerLabel,
  DateField,
  Notice,
  Screen,
  StateField,
  TextField,
} from '../../components';
import { DraftFooter } from '../../components/DraftFooter';
import { useSession } from '../../context/SessionContext';
import { useAction } from '../../hooks';
import { usePaperForm } from '../../hooks/usePaperForm';
import { useNow } from '../../services/reads';
import { AlreadyBilled } from './AlreadyBilled';
import { ChargeLines } from './ChargeLines';
import { CustomerNameSheet } from './CustomerNameSheet';
import { RunningTotal, Totals } from './Totals';

const schema = ignoringBlankLines(schemas.patch);

const SOURCES = {
  quotation: 'the accepted quotation',
  agreedAmount: 'the agreed amount',
  freight: 'the freight on the bilties',
};

const UNREGISTERED = {
  title: 'Charge GST without a GSTIN?',
  message: 'Only a business registered for GST may collect it, and your business profile has no GSTIN.',
  action: 'Issue anyway',
  cancel: 'Go back',
};

function valuesOf({ placeOfSupply, dueDate, sac, notes, ...saved }) {
  return { ...chargesOf(saved), placeOfSupply, dueDate, sac, notes };
}

function PlaceOfSupply({ job, customer }) {
  const chosen = useWatch({ name: 'placeOfSupply' });
  const suggested = suggestedPlaceOfSupply(customer, job);
  const why = customer?.stateCode ? "The customer's state" : 'The state of the pickup city';
  const reminder = chosen === suggested ? why : `${why} is ${stateFor(suggested)?.name}`;
  return (
    <StateField
      name="placeOfSupply"
      label="Place of supply"
      hint={suggested ? reminder : 'Decides between CGST with SGST, and IGST'}
    />
  );
}

/** `record` is the saved draft, if there is one; `agreed` is what `agreedCharges` gives for the job. */
export function DraftInvoice({ record, job, customer, agreed }) {
  const { business } = useSession();
  const today = dayOf(useNow());
  const [askingName, setAskingName] = useState(false);
  // A second invoice starts empty: filled in, one tap would bill the whole move again.
  const [prefilled] = useState(() => !record && job.invoiceCount === 0 && agreed);
  const paper = usePaperForm({
    resource: 'invoices',
    schema,
    check: chargesProblem,
    parent: { jobId: job.id },
    record,
    valuesOf,
    blank: {
      ...(prefilled ? prefilled.charges : usualCharges(business)),
      placeOfSupply: suggestedPlaceOfSupply(customer, job),
      sac: business.sac,
    },
  });

  const [issue, issuing] = useAction(
    async (customerName = job.customerName) => {
      if (!customerName) return setAskingName(true);
      return paper.issue(
        ({ placeOfSupply }) => invoiceIssueProblem({ customerName, placeOfSupply }),
        (draft) => !chargesTaxUnregistered(draft, business) || confirm(UNREGISTERED),
      );
    },
    { failed: 'The invoice was not issued' },
  );

  const start = agreed && { title: `Copy ${SOURCES[agreed.source]}`, icon: 'copy-outline', ...agreed };
  return (
    <Screen
      title="Draft invoice"
      subtitle={customerLabel(job)}
      menu={[paper.deleteRow]}
      form={paper.form}
      footer={
        <DraftFooter paper={paper} title="Issue" busy={issuing} onPress={issue}>
          <RunningTotal />
        </DraftFooter>
      }
    >
      <AlreadyBilled job={job} exceptId={paper.id} />
      {prefilled ? (
        <Notice tone="green">
          Filled in from {SOURCES[prefilled.source]}.
          {prefilled.source !== 'quotation' && business.defaultTaxPct > 0 && ' GST is added on top.'}
        </Notice>
      ) : null}
      {job.quotationId && !agreed && !record ? (
        <Notice>The accepted quotation is not on this phone. Connect to copy its charges.</Notice>
      ) : null}
      <ChargeLines starts={[start]} />
      <Totals resource="invoices" />
      <Card>
        <PlaceOfSupply job={job} customer={customer} />
        <Columns>
          <DateField name="dueDate" label="Due date" placeholder="On issue" min={today} clearable />
          <TextField name="sac" label="SAC" inputMode="numeric" />
        </Columns>
        <TextField name="notes" label="Notes for the customer" multiline />
      </Card>
      <Notice tone="blue">Once issued, it has a number and cannot be changed.</Notice>
      {askingName && (
        <CustomerNameSheet customerId={job.customerId} onNamed={issue} onClose={() => setAskingName(false)} />
      )}
    </Screen>
  );
}
