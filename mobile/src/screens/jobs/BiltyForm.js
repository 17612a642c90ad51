import { biltyFromJob } from '@bilty/domain/job-documents.js';
import { biltyIssueProblem, bilty as schemas } from '@bilty/domain/schemas/jobs.js';
import { PAY_BASES } from '@bilty/domain/statuses.js';
import {
  Card,
  ChipsField,
  CityFields,
  Columns,
  customerLabel,
  dotted,
  MoneyField,
  Notice,
  NumberField,
  PhoneField,
  Screen,
  TextField,
} from '../../components';
import { DraftFooter } from '../../components/DraftFooter';
import { shareDocument } from '../../documents';
import { useAction } from '../../hooks';
import { usePaperForm } from '../../hooks/usePaperForm';
import { IssuedBilty } from './IssuedBilty';
import { JobPaper } from './JobPaper';

function DraftBilty({ job, record, customer, enquiry, quotation }) {
  const paper = usePaperForm({
    resource: 'bilties',
    schema: schemas.patch,
    parent: { jobId: job.id },
    record,
    blank: biltyFromJob(job, { gstin: customer?.gstin, goodsType: enquiry?.goodsType, quotation }),
  });

  const [share, sharing] = useAction(
    async () => {
      const bilty = await paper.issue(biltyIssueProblem);
      if (bilty) await shareDocument('bilties', bilty);
    },
    { failed: 'The bilty was not shared' },
  );

  return (
    <Screen
      title="Bilty"
      subtitle={dotted(customerLabel(job), 'Draft')}
      menu={[paper.deleteRow]}
      form={paper.form}
      footer={
        <DraftFooter paper={paper} title="Share" icon="share-social-outline" busy={sharing} onPress={share} />
      }
    >
      <Notice tone="blue">Once shared, it has a number and cannot be changed.</Notice>
      <Card title="Vehicle">
        <TextField name="vehicleNo" label="Vehicle number" autoCapitalize="characters" autoCorrect={false} />
        <TextField name="driverName" label="Driver's name" autoCapitalize="words" />
        <PhoneField name="driverPhone" label="Driver's phone" />
      </Card>
      <Card title="Parties">
        <TextField
          name="consignor"
          label="Consignor"
          hint="Name on the first line, then the address"
          multiline
        />
        <TextField name="consignee" label="Consignee" multiline />
        <CityFields
          fields={[
            { name: 'fromCity', label: 'From' },
            { name: 'toCity', label: 'To' },
          ]}
        />
      </Card>
      <Card title="Goods">
        <TextField name="goods" label="Description" />
        <Columns>
          <NumberField name="packages" label="Packages" whole />
          <NumberField name="weightKg" label="Weight" suffix="kg" />
        </Columns>
        <MoneyField name="declaredValue" label="Declared value" />
        <TextField name="ewayBillNo" label="E-way bill number (optional)" inputMode="numeric" />
      </Card>
      <Card title="Charges">
        <MoneyField name="freight" label="Freight" hint="Before GST" />
        <ChipsField
          name="payBasis"
          label="Who pays"
          options={PAY_BASES}
          hint="Paid by the consignor, to-pay by the consignee, or billed later"
        />
        <TextField name="remarks" label="Remarks" multiline />
      </Card>
    </Screen>
  );
}

export function BiltyForm({ route }) {
  return (
    <JobPaper resource="bilties" title="Bilty" route={route}>
      {(paper) => (paper.record?.number ? <IssuedBilty bilty={paper.record} /> : <DraftBilty {...paper} />)}
    </JobPaper>
  );
}
