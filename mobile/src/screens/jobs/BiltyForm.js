import { biltyFromJob } from '@bilty/domain/job-documents.js';
import { biltyIssueProblem, bilty as schemas } from '@bilty/domain/schemas/jobs.js';
import { PAY_BASES } from '@bilty/domain/statuses.js';
import {
  Button,
  Card,
  ChipsField,
  CityField,
  Columns,
  customerLabel,
  dotted,
  MoneyField,
  Notice,
  NumberField,
  OnlineButton,
  PhoneField,
  Screen,
  TextField,
} from '../../components';
import { shareDocument } from '../../documents';
import { useAction } from '../../hooks';
import { issueDocument } from '../../services/online';
import { IssuedBilty } from './IssuedBilty';
import { JobPaper } from './JobPaper';
import { PreviewButton } from './PdfButtons';
import { usePaperForm } from './usePaperForm';

function DraftBilty({ job, record, customer, enquiry }) {
  const { form, save, saveAndLeave, deleteRow } = usePaperForm({
    resource: 'bilties',
    schema: schemas.patch,
    job,
    record,
    blank: biltyFromJob(job, { gstin: customer?.gstin, goodsType: enquiry?.goodsType }),
  });

  const [share, sharing] = useAction(
    async () => {
      const draft = await save();
      if (!draft) return;
      const missing = biltyIssueProblem(draft);
      if (missing) form.showErrors(missing);
      else
        await shareDocument(
          'bilties',
          await issueDocument('bilty', { id: draft.id, version: draft.version }),
        );
    },
    { failed: 'The bilty was not shared' },
  );

  return (
    <Screen
      title="Bilty"
      subtitle={dotted(customerLabel(job), 'Draft')}
      menu={[deleteRow]}
      form={form}
      footer={
        <>
          <Columns>
            <Button small variant="secondary" title="Save draft" disabled={sharing} onPress={saveAndLeave} />
            <PreviewButton small resource="bilties" recordToPrint={save} disabled={sharing} />
          </Columns>
          <OnlineButton
            title="Share"
            icon="share-social-outline"
            offline="A bilty needs a connection to get its number."
            busy={sharing}
            onPress={share}
          />
        </>
      }
    >
      <Notice tone="blue">Sharing numbers the bilty and locks it.</Notice>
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
        <Columns>
          <CityField name="fromCity" label="From" />
          <CityField name="toCity" label="To" />
        </Columns>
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
        <MoneyField name="freight" label="Freight" />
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
