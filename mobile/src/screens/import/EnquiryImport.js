import { dayOf } from '@bilty/domain/days.js';
import {
  Button,
  Card,
  Chips,
  DateInput,
  FieldFrame,
  Notice,
  OnlineButton,
  Row,
  Screen,
} from '../../components';
import { useSession } from '../../context/SessionContext';
import { useNow } from '../../services/reads';
import { ColumnChoices } from './ColumnChoices';
import { enquiryCount, FirstRows, Problems, Totals } from './Outcome';
import { Progress } from './Progress';
import { useImport } from './useImport';

const OFFLINE = 'Importing needs a connection';
const DATE_ORDERS = [
  { value: 'day', label: 'Day first (18/02)' },
  { value: 'month', label: 'Month first (02/18)' },
];

function Introduction() {
  return (
    <Card rows>
      <Row
        icon="document-text-outline"
        tone="blue"
        title="Excel (.xlsx) or CSV"
        subtitle="From Justdial, Sulekha, IndiaMART or your own sheet. Up to 50,000 rows and 10 MB."
      />
      <Row
        icon="call-outline"
        tone="green"
        title="Only a mobile number is needed"
        subtitle="Name, From, To, Move date, Goods and Source are read when they are there."
      />
      <Row
        icon="eye-outline"
        tone="purple"
        title="You check it first"
        subtitle="Nothing is saved until you say so, and no row is added twice."
      />
    </Card>
  );
}

function Preview({ preview, choices, choose, reread }) {
  const { business } = useSession();
  const today = dayOf(useNow());
  const where = (label, field) => (field in preview.columns ? `${label}, where a row has none` : label);
  const [received, source] = [where('Received on', 'receivedDate'), where('Source', 'source')];
  return (
    <>
      <Totals outcome={preview} />
      <Problems outcome={preview} />
      <FirstRows outcome={preview} source={choices.source} />
      <Card>
        <FieldFrame label={received}>
          <DateInput
            label={received}
            value={choices.receivedDate ?? today}
            max={today}
            onChange={(receivedDate) => choose({ receivedDate })}
          />
        </FieldFrame>
        <FieldFrame label={source}>
          <Chips
            label={source}
            options={business.sources}
            value={choices.source}
            limit={5}
            clearable
            onChange={(value) => choose({ source: value })}
          />
        </FieldFrame>
      </Card>
      <ColumnChoices
        headings={preview.headings}
        columns={preview.columns}
        onChange={(columns) => reread({ columns })}
      />
    </>
  );
}

function MainAction({ file, preview, result, step, error, pick, start, reread, onDone }) {
  if (result) return <Button title="See enquiries" onPress={onDone} />;
  const action = (title, onPress) => (
    <OnlineButton title={title} offline={OFFLINE} busy={Boolean(step)} onPress={onPress} />
  );
  if (preview?.created) return action(`Import ${enquiryCount(preview.created)}`, start);
  const fileAtFault = !error?.code || ['invalid', 'too_large'].includes(error.code);
  return fileAtFault
    ? action(file ? 'Choose another file' : 'Choose a file', pick)
    : action('Try again', () => reread({}));
}

export function EnquiryImport({ navigation }) {
  const job = useImport();
  const { file, preview, result, step, error, choices } = job;
  const asksOrder = !step && !result && Boolean(error?.fields?.dateOrder ?? choices.dateOrder);
  return (
    <Screen
      title="Import enquiries"
      subtitle={file?.name}
      actions={
        file && !step ? [{ icon: 'folder-open-outline', label: 'Change the file', onPress: job.pick }] : []
      }
      footer={<MainAction {...job} onDone={() => navigation.popTo('Tabs', { screen: 'Enquiries' })} />}
    >
      {!file && <Introduction />}
      {error && (
        <Notice tone="red" icon="alert-circle-outline">
          {preview ? `${error.message} Import again to add the rest; no row is added twice.` : error.message}
        </Notice>
      )}
      {asksOrder && (
        <Card title="Dates in this file">
          <Chips
            label="Dates in this file"
            options={DATE_ORDERS}
            value={choices.dateOrder}
            onChange={(dateOrder) => job.reread({ dateOrder })}
          />
        </Card>
      )}
      {step && <Progress {...job.progress} total={step === 'importing' ? preview.created : undefined} />}
      {preview && !step && !result && <Preview {...job} />}
      {result && (
        <>
          <Notice tone="green" icon="checkmark-circle-outline">
            {`${enquiryCount(result.created)} added to your To do list as not contacted.`}
          </Notice>
          <Totals outcome={result} done />
          <Problems outcome={result} />
        </>
      )}
    </Screen>
  );
}
