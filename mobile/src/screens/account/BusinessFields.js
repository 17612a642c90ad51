import { documentNumber, DEFAULT_PREFIXES, SERIES_LABELS } from '@bilty/domain/numbering.js';
import { dayOf, yearOf } from '@bilty/domain/days.js';
import { useWatch } from 'react-hook-form';
import { Image, View } from 'react-native';
import {
  Button,
  Card,
  GstinField,
  IconTile,
  Inline,
  NumberField,
  PhoneField,
  StateField,
  Text,
  TextField,
} from '../../components';
import { pickLogo } from '../../device/logoPicker';
import { useAction } from '../../hooks';
import { useNow } from '../../services/reads';
import styles from '../../styles/BusinessFieldsStyles';

export function DetailFields({ onGstin }) {
  return (
    <>
      <GstinField onValue={onGstin} />
      <StateField />
      <TextField name="address" label="Address" multiline />
      <PhoneField name="phone" label="Business phone" hint="A mobile, or a landline with its STD code" />
    </>
  );
}

/** `onChange` gets the picked `{uri, type}`, or null to remove the logo. */
export function LogoCard({ uri, hasLogo = Boolean(uri), onChange }) {
  const [choose, busy] = useAction(async () => {
    const picture = await pickLogo();
    if (picture) await onChange(picture);
  });
  const [remove] = useAction(() => onChange(null));
  return (
    <Card>
      <Inline gap="md">
        {uri ? (
          <Image
            source={{ uri }}
            alt="Your logo"
            aria-label="Your logo"
            resizeMode="contain"
            style={styles.logo}
          />
        ) : (
          <IconTile icon="image-outline" tone="slate" size={64} />
        )}
        <View style={styles.beside}>
          <Text variant="caption">Your logo is printed on every document.</Text>
          <Inline gap="lg" wrap style={styles.logoLinks}>
            <Button
              variant="link"
              title={hasLogo ? 'Change logo' : 'Add logo'}
              busy={busy}
              onPress={choose}
            />
            {hasLogo && <Button variant="link" title="Remove" label="Remove logo" onPress={remove} />}
          </Inline>
        </View>
      </Inline>
    </Card>
  );
}

/** One field for each series of numbers, two to a row. */
export function SeriesGrid({ children }) {
  return (
    <View style={styles.grid}>
      {Object.entries(SERIES_LABELS).map(([series, label]) => (
        <View key={series} style={styles.cell}>
          {children(series, label)}
        </View>
      ))}
    </View>
  );
}

export function TaxRateField() {
  const [gstin, rate] = useWatch({ name: ['gstin', 'defaultTaxPct'] });
  return (
    <NumberField
      name="defaultTaxPct"
      label="Default tax rate"
      suffix="%"
      blank={0}
      warning={!gstin && rate > 0 ? 'Only a business with a GSTIN may collect GST.' : undefined}
    />
  );
}

export function PrefixFields() {
  const year = yearOf(dayOf(useNow()));
  const prefix = useWatch({ name: 'prefixes.inv' })?.trim().toUpperCase() || DEFAULT_PREFIXES.inv;
  return (
    <>
      <SeriesGrid>
        {(series, label) => (
          <TextField
            name={`prefixes.${series}`}
            label={`${label} prefix`}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        )}
      </SeriesGrid>
      <Text variant="caption">An invoice number looks like {documentNumber(prefix, year, 1)}.</Text>
    </>
  );
}
