import { defaultTaxPct } from '@bilty/domain/defaults.js';
import { DEFAULT_PREFIXES } from '@bilty/domain/numbering.js';
import { businessCreate } from '@bilty/domain/schemas/account.js';
import { useState } from 'react';
import { Button, Card, Notice, OnlineButton, Row, Screen, TextField, toast } from '../../components';
import { ENDPOINTS } from '../../constants/endpoints';
import { useSession } from '../../context/SessionContext';
import { useAction, useSchemaForm } from '../../hooks';
import { send } from '../../services/online';
import { DetailFields, LogoCard, PrefixFields, TaxRateField } from './BusinessFields';
import { saveLogo } from './saveLogo';

const BLANK = {
  name: '',
  ownerName: '',
  gstin: '',
  stateCode: null,
  address: '',
  phone: '',
  prefixes: DEFAULT_PREFIXES,
  defaultTaxPct: defaultTaxPct(null),
};

function Invite({ invite }) {
  const { adoptTokens } = useSession();
  const [accept, busy] = useAction(async () =>
    adoptTokens(await send('POST', `/invites/${invite.id}/accept`, {})),
  );
  return (
    <Card>
      <Row
        icon="business-outline"
        title={invite.businessName}
        subtitle={`invites you to join its staff as ${invite.name}`}
      />
      <OnlineButton title="Accept invite" busy={busy} onPress={accept} />
    </Card>
  );
}

function SetupForm({ notice, ...screen }) {
  const { adoptTokens } = useSession();
  const [logo, setLogo] = useState(null);
  const form = useSchemaForm({ schema: businessCreate, defaults: BLANK, draftKey: 'business-setup' });

  function suggestTaxRate(gstin) {
    if (!form.getFieldState('defaultTaxPct').isDirty)
      form.resetField('defaultTaxPct', { defaultValue: defaultTaxPct(gstin.trim()) });
  }

  const save = form.submit(async (values) => {
    const { accessToken, refreshToken } = await send('POST', ENDPOINTS.business, values);
    // The draft is filed under the person as they were before joining, so it must go before the tokens change.
    await form.restart(form.getValues());
    await adoptTokens({ accessToken, refreshToken });
    if (logo) await saveLogo(logo).catch(() => toast.error('The logo was not saved. Add it under More.'));
  });

  return (
    <Screen
      title="Business setup"
      subtitle="This is printed on your documents"
      form={form}
      footer={<Button title="Save and start" busy={form.busy} onPress={save} />}
      {...screen}
    >
      {notice}
      <Card>
        <TextField name="name" label="Business name" autoCapitalize="words" />
        <TextField name="ownerName" label="Your name" autoCapitalize="words" autoComplete="name" />
        <DetailFields onGstin={suggestTaxRate} />
      </Card>
      <LogoCard uri={logo?.uri} onChange={setLogo} />
      <Card title="Tax and numbering">
        <TaxRateField />
        <PrefixFields />
      </Card>
    </Screen>
  );
}

export function BusinessSetup() {
  const { invites, identify, signOut } = useSession();
  const [founding, setFounding] = useState(false);
  const [leave] = useAction(signOut);
  const [lookAgain, looking] = useAction(async () => {
    await identify();
    toast.info('Checked for invites');
  });
  const actions = [{ icon: 'log-out-outline', label: 'Sign out', onPress: leave }];

  if (invites.length === 0) {
    const notice = (
      <Notice
        tone="blue"
        action={{ title: 'Check', label: 'Check for an invite', busy: looking, onPress: lookAgain }}
      >
        Joining as staff? Ask the owner to invite you.
      </Notice>
    );
    return <SetupForm actions={actions} notice={notice} />;
  }
  if (founding) return <SetupForm actions={actions} onBack={() => setFounding(false)} />;
  return (
    <Screen title="You are invited" actions={actions}>
      {invites.map((invite) => (
        <Invite key={invite.id} invite={invite} />
      ))}
      <Button variant="link" title="Set up my own business instead" onPress={() => setFounding(true)} />
    </Screen>
  );
}
