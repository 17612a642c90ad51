import { businessPatch } from '@bilty/domain/schemas/account.js';
import { stateFor } from '@bilty/domain/states.js';
import { Button, Card, Columns, Facts, Screen, Text, TextField, toast } from '../../components';
import { useSession } from '../../context/SessionContext';
import { useSchemaForm } from '../../hooks';
import { usePicture } from '../../hooks/usePicture';
import { updateBusiness } from '../../services/changes';
import { DetailFields, LogoCard, PrefixFields, TaxRateField } from './BusinessFields';
import { NextNumbers } from './NextNumbers';
import { saveLogo } from './saveLogo';

const TITLE = 'Business profile';
const schema = businessPatch.omit({ logoKey: true, nextNumbers: true, sources: true, templates: true });

function ProfileForm({ business, onSaved }) {
  const logo = usePicture(business.logoKey);
  const form = useSchemaForm({ schema, defaults: business, draftKey: 'business-profile' });
  const save = form.submit(async (_values, changed) => {
    await updateBusiness(changed);
    toast.success('Profile saved');
    onSaved();
  });
  const nextNumbers = <NextNumbers business={business} />;

  return (
    <Screen
      title={TITLE}
      subtitle="Issued documents do not change"
      form={form}
      footer={<Button title="Save profile" busy={form.busy} onPress={save} />}
    >
      {!business.numbersConfirmed && nextNumbers}
      <LogoCard uri={logo} hasLogo={Boolean(business.logoKey)} onChange={saveLogo} />
      <Card>
        <TextField name="name" label="Business name" autoCapitalize="words" />
        <DetailFields />
      </Card>
      <Card title="On your invoices">
        <Columns>
          <TaxRateField />
          <TextField name="sac" label="SAC" inputMode="numeric" />
        </Columns>
        <TextField
          name="upiId"
          label="UPI id"
          placeholder="name@bank"
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <TextField
          name="bankDetails"
          label="Bank details"
          placeholder="Bank, account number and IFSC"
          multiline
        />
        <TextField name="terms" label="Terms" multiline />
      </Card>
      <Card title="Prefixes">
        <PrefixFields />
      </Card>
      {business.numbersConfirmed && nextNumbers}
    </Screen>
  );
}

export function BusinessProfile({ navigation }) {
  const { business, isOwner } = useSession();
  if (isOwner) return <ProfileForm business={business} onSaved={navigation.goBack} />;
  return (
    <Screen title={TITLE}>
      <Card title={business.name}>
        <Facts
          items={[
            ['GSTIN', business.gstin],
            ['State', stateFor(business.stateCode).name],
            ['Address', business.address],
            ['Phone', business.phone],
            ['Default tax rate', `${business.defaultTaxPct}%`],
            ['UPI id', business.upiId],
            ['Bank details', business.bankDetails],
            ['Terms', business.terms],
          ]}
        />
      </Card>
      <Text variant="caption" center>
        Only the owner can change these.
      </Text>
    </Screen>
  );
}
