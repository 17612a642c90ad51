import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { confirm } from '../../components/Dialog';
import { Columns, Divider } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Facts } from '../../components/Row';
import { Text } from '../../components/Text';
import { toast } from '../../components/Toast';
import { counted } from '../../components/words';
import { discardChange, keepMine, retryChange } from '../../services/changes';
import { withDependants } from '../../services/core/queue-rules';
import { useNow, useServersCopy } from '../../services/reads';
import { ChangeRow } from './ChangeRow';
import { RewordSheet } from './RewordSheet';
import { factsOf, nameOf, titleOf } from './wording';

/** A form opens on the record with the parked content laid over it, and saving it corrects the change. */
const FORMS = {
  customers: 'CustomerForm',
  enquiries: 'EnquiryForm',
  scheduleItems: 'ScheduleItem',
  quotations: 'QuotationEditor',
  jobs: 'JobForm',
  bilties: 'BiltyForm',
  packingSlips: 'PackingSlip',
  carReports: 'CarReport',
  invoices: 'InvoiceEditor',
};
const WORDED = { history: 'note', comments: 'text' };

function formFor({ kind, resource, id, body, problem }) {
  if (resource === 'business')
    return [body.sources || body.templates ? 'EnquirySettings' : 'BusinessProfile'];
  const cannotChange = kind === 'update' && ['locked', 'not_found'].includes(problem.code);
  if (!FORMS[resource] || cannotChange || !['create', 'update'].includes(kind)) return null;
  return kind === 'update' && body.inventory ? ['Survey', { enquiryId: id }] : [FORMS[resource], { id }];
}

const attempt = (action) => action.catch((error) => toast.error(error.message));

async function giveUp(change, changes, question) {
  const others = withDependants(changes, change.slot).length - 1;
  const also =
    others > 0 ? ` So will ${counted(others, 'later change that needs', 'later changes that need')} it.` : '';
  const message = `What you entered will be removed from this phone.${also}`;
  if (await confirm({ ...question, message, danger: true })) await attempt(discardChange(change));
}

function Clash({ change, changes }) {
  const now = useNow();
  const theirs = useServersCopy(change.resource, change.id);
  const question = { title: 'Use their version?', action: 'Use theirs' };
  return (
    <>
      <Notice>Someone else changed this while you were editing it. Choose which version to keep.</Notice>
      <Text variant="label">Yours</Text>
      <Facts items={factsOf(change, now)} />
      {theirs ? (
        <>
          <Divider />
          <Text variant="label">Theirs</Text>
          <Facts items={factsOf(change, now, theirs)} />
        </>
      ) : null}
      <Columns>
        <Button variant="secondary" title="Use theirs" onPress={() => giveUp(change, changes, question)} />
        <Button title="Keep mine" onPress={() => attempt(keepMine(change))} />
      </Columns>
    </>
  );
}

function Refusal({ change, changes }) {
  const navigation = useNavigation();
  const now = useNow();
  const [rewording, setRewording] = useState(false);
  const { message, fields = {} } = change.problem;
  const details = Object.entries(fields).filter(([, text]) => text !== message);
  const form = formFor(change);
  const field = WORDED[change.resource];
  const question = { title: `Discard “${titleOf(change)}”?`, action: 'Discard' };
  return (
    <>
      <Notice tone="red">
        {[message, ...details.map(([path, text]) => `${nameOf(path.split('.')[0])}: ${text}`)].join('\n')}
      </Notice>
      <Facts items={factsOf(change, now)} />
      <Columns>
        <Button variant="secondary" title="Discard" onPress={() => giveUp(change, changes, question)} />
        {form || field ? (
          <Button title="Edit" onPress={() => (form ? navigation.navigate(...form) : setRewording(true))} />
        ) : null}
      </Columns>
      <Button variant="link" title="Send again as it is" onPress={() => attempt(retryChange(change))} />
      {rewording && <RewordSheet change={change} field={field} onClose={() => setRewording(false)} />}
    </>
  );
}

export function ParkedChange({ change, changes }) {
  const Choice = change.problem.code === 'stale' ? Clash : Refusal;
  return (
    <Card>
      <ChangeRow change={change} />
      <Choice change={change} changes={changes} />
    </Card>
  );
}
