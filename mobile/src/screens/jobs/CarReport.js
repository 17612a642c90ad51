import { damageChecklist, formatStamp } from '@bilty/domain/job-documents.js';
import { carReport as schemas } from '@bilty/domain/schemas/jobs.js';
import { DAMAGE_KINDS, FUEL_LEVELS } from '@bilty/domain/statuses.js';
import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import {
  Button,
  Card,
  ChipsField,
  Columns,
  customerLabel,
  Notice,
  NumberField,
  Screen,
  Stack,
  TextField,
  Toggle,
} from '../../components';
import { ShareButton } from '../../components/PdfButtons';
import { currentPlace } from '../../device/location';
import { useAction } from '../../hooks';
import { usePaperForm } from '../../hooks/usePaperForm';
import { queueMedia, updateRecord } from '../../services/changes';
import { PhotosCard } from './CarPhotos';
import { JobPaper } from './JobPaper';
import { SignatureSheet } from './SignatureSheet';
import { SignedCarReport } from './SignedCarReport';

const withChecklist = (report) => ({ ...report, damages: damageChecklist(report.damages) });

function DamageCard() {
  const damages = useWatch({ name: 'damages' });
  return (
    <Card title="Damage by panel">
      {damages.map(({ panel, kind, note }, index) => (
        <Stack key={index} gap="sm">
          <ChipsField name={`damages.${index}.kind`} label={panel} options={DAMAGE_KINDS} />
          {kind !== 'none' || note ? (
            <TextField
              name={`damages.${index}.note`}
              label={`Note on ${panel.toLowerCase()}`}
              placeholder="Where and how big (optional)"
              hideLabel
            />
          ) : null}
        </Stack>
      ))}
    </Card>
  );
}

function StampCard() {
  const { setValue } = useFormContext();
  const [lat, lng] = useWatch({ name: ['lat', 'lng'] });
  const [missed, setMissed] = useState(false);
  const stamp = formatStamp({ lat, lng });
  const [switchTo, finding] = useAction(async (wanted) => {
    const place = wanted ? await currentPlace() : null;
    setMissed(wanted && !place);
    setValue('lat', place?.lat ?? null);
    setValue('lng', place?.lng ?? null);
  });
  const hint = finding
    ? 'Finding where you are…'
    : (stamp ?? 'Optional. Prints where the car was inspected.');
  return (
    <Card>
      <Toggle label="Location stamp" hint={hint} value={finding || Boolean(stamp)} onChange={switchTo} />
      {missed && (
        <Notice icon="location-outline">Your location is not available, so this report has no stamp.</Notice>
      )}
    </Card>
  );
}

function OpenReport({ job, record }) {
  const { form, save, saveAndLeave, deleteRow } = usePaperForm({
    resource: 'carReports',
    schema: schemas.patch,
    parent: { jobId: job.id },
    record,
    blank: withChecklist({ damages: [], photoKeys: [], signedBy: job.customerName }),
    valuesOf: withChecklist,
  });
  const [toSign, setToSign] = useState(null);

  async function askToSign() {
    Keyboard.dismiss();
    setToSign(await save());
  }

  const sign = async (signature) =>
    updateRecord('carReports', toSign, { signatureKey: await queueMedia(signature) });

  return (
    <Screen
      title="Car condition report"
      subtitle={customerLabel(job)}
      menu={[deleteRow]}
      form={form}
      footer={
        <Columns>
          <ShareButton variant="secondary" resource="carReports" recordToPrint={save} />
          <Button title="Save report" onPress={saveAndLeave} />
        </Columns>
      }
    >
      <Card>
        <TextField name="make" label="Make and model" autoCapitalize="words" />
        <TextField name="regNo" label="Registration number" autoCapitalize="characters" autoCorrect={false} />
        <NumberField name="odometer" label="Odometer" suffix="km" whole />
        <ChipsField name="fuel" label="Fuel" options={FUEL_LEVELS} clearable />
      </Card>
      <PhotosCard />
      <DamageCard />
      <StampCard />
      <Card title="Signature">
        <TextField
          name="signedBy"
          label="Signed by"
          hint="The customer or a member of staff. Signing locks the report."
          autoCapitalize="words"
        />
        <Button small variant="secondary" icon="create-outline" title="Sign on screen" onPress={askToSign} />
      </Card>
      {toSign && <SignatureSheet signer={toSign.signedBy} onSign={sign} onClose={() => setToSign(null)} />}
    </Screen>
  );
}

export function CarReport({ route }) {
  return (
    <JobPaper resource="carReports" title="Car condition report" route={route}>
      {({ job, record }) =>
        record?.signatureKey ? <SignedCarReport report={record} /> : <OpenReport job={job} record={record} />
      }
    </JobPaper>
  );
}
