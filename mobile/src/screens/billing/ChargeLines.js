import { isBlankLine, KNOWN_CHARGES, unpricedLine } from '@bilty/domain/charges.js';
import { formatMoneyBrief } from '@bilty/domain/money.js';
import { LIMITS, lineItems } from '@bilty/domain/schemas/fields.js';
import { lineAmount } from '@bilty/domain/totals.js';
import { Fragment, useState } from 'react';
import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import {
  Button,
  Card,
  Chip,
  ChipStrip,
  Divider,
  IconButton,
  MoneyField,
  NumberField,
  Text,
  TextField,
} from '../../components';
import { useFit } from '../../components/useFit';
import styles from '../../styles/ChargeLinesStyles';

export const lineWorking = ({ qty, rate }) => `${qty} × ${formatMoneyBrief(rate)}`;

const lineFigures = lineItems.element.omit({ desc: true });

function LineAmount({ name }) {
  const line = useWatch({ name });
  if (line?.qty === 1 || !lineFigures.safeParse(line).success) return null;
  return (
    <Text variant="caption" style={styles.amount}>
      {lineWorking(line)} = {formatMoneyBrief(lineAmount(line))}
    </Text>
  );
}

function Line({ index, focus, onRemove }) {
  const name = `items.${index}`;
  const { cramped } = useFit();
  const labelled = (label) => ({ label: `${label}, line ${index + 1}`, hideLabel: true });
  return (
    <View style={styles.line}>
      <View style={styles.fields}>
        <TextField
          name={`${name}.desc`}
          {...labelled('Description')}
          placeholder="Description"
          autoFocus={focus === 'desc'}
        />
        <View style={[styles.figures, cramped && styles.stacked]}>
          <View style={!cramped && styles.qty}>
            <NumberField name={`${name}.qty`} {...labelled('Quantity')} prefix="Qty" selectTextOnFocus />
          </View>
          <View style={!cramped && styles.rate}>
            <MoneyField
              name={`${name}.rate`}
              {...labelled('Rate')}
              placeholder="Rate"
              autoFocus={focus === 'rate'}
            />
          </View>
        </View>
        <LineAmount name={name} />
      </View>
      <View style={styles.remove}>
        <IconButton icon="close" label={`Remove line ${index + 1}`} onPress={onRemove} />
      </View>
    </View>
  );
}

const isEmpty = (line) => !line.desc && isBlankLine(line);

/** Ways to fill an empty editor at a tap. */
function Starts({ starts }) {
  const { getValues, reset } = useFormContext();
  if (!useWatch({ name: 'items' }).every(isEmpty)) return null;
  return starts
    .filter(Boolean)
    .map(({ title, icon, charges }) => (
      <Button
        key={title}
        small
        variant="secondary"
        icon={icon}
        title={title}
        onPress={() => reset({ ...getValues(), ...charges }, { keepDefaultValues: true })}
      />
    ));
}

function Additions({ onAdd }) {
  const lines = useWatch({ name: 'items' });
  if (lines.length >= LIMITS.lines)
    return <Text variant="caption">A document holds {LIMITS.lines} lines.</Text>;
  const unused = KNOWN_CHARGES.filter((desc) => !lines.some((line) => line.desc === desc));
  return (
    <View>
      {lines.some((line) => line.desc && isBlankLine(line)) && (
        <Text variant="caption">Lines without a rate are left out.</Text>
      )}
      <ChipStrip>
        <Chip selected title="+ Add line" label="Add line" onPress={() => onAdd()} />
        {unused.map((desc) => (
          <Chip key={desc} title={`+ ${desc}`} label={`Add ${desc}`} onPress={() => onAdd(desc)} />
        ))}
      </ChipStrip>
    </View>
  );
}

/** The lines of a quotation or an invoice. `starts` are `{title, icon, charges}`; false ones are left out. */
export function ChargeLines({ starts }) {
  const { getValues } = useFormContext();
  const { fields, append, remove, replace, update } = useFieldArray({ name: 'items' });
  const [added, setAdded] = useState(null);

  function add(desc) {
    const last = fields.length - 1;
    const fillsLast = Boolean(desc) && isEmpty(getValues(`items.${last}`));
    setAdded({ index: fillsLast ? last : last + 1, focus: desc ? 'rate' : 'desc' });
    if (fillsLast) update(last, unpricedLine(desc));
    else append(unpricedLine(desc), { shouldFocus: false });
  }

  return (
    <Card title="Charges">
      <Starts starts={starts} />
      {fields.map(({ id }, index) => (
        <Fragment key={id}>
          {index > 0 && <Divider />}
          <Line
            index={index}
            focus={added?.index === index && added.focus}
            onRemove={() => (fields.length > 1 ? remove(index) : replace([unpricedLine()]))}
          />
        </Fragment>
      ))}
      <Additions onAdd={add} />
    </Card>
  );
}
