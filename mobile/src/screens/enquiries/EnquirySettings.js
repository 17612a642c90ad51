import { usualSource } from '@bilty/domain/defaults.js';
import { fillTemplate, PLACEHOLDERS, templateProblem } from '@bilty/domain/message-templates.js';
import { businessPatch } from '@bilty/domain/schemas/account.js';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import {
  Button,
  Card,
  Columns,
  confirm,
  Empty,
  IconButton,
  Notice,
  Row,
  Screen,
  Section,
  Sheet,
  Text,
  TextField,
} from '../../components';
import { useSession } from '../../context/SessionContext';
import { useAction, useSchemaForm } from '../../hooks';
import { updateBusiness } from '../../services/changes';

const sourceSchema = z.object({ source: businessPatch.shape.sources.unwrap().element });
const templateSchema = businessPatch.shape.templates.unwrap().element;

const PLACEHOLDER_HINT = Object.entries(PLACEHOLDERS)
  .map(([key, meaning]) => `{${key}} is ${meaning}`)
  .join(', ');

/** The lists have a longest length, which only the whole of one can be checked against. */
async function saveLists(lists) {
  const { error } = businessPatch.safeParse(lists);
  if (error) throw new Error(`This list is full: ${error.issues[0].message}. Remove one first.`);
  await updateBusiness(lists);
}

function SourceSheet({ sources, onClose }) {
  const form = useSchemaForm({
    schema: sourceSchema,
    check: ({ source }) =>
      sources.includes(usualSource(source, sources)) ? { source: 'This is already on the list' } : null,
    defaults: { source: '' },
  });
  const save = form.submit(async ({ source }) => {
    await saveLists({ sources: [...sources, source] });
    onClose();
  });
  return (
    <Sheet
      title="New source"
      form={form}
      onClose={onClose}
      footer={<Button title="Save source" onPress={save} />}
    >
      <TextField name="source" label="Source" autoCapitalize="words" autoFocus onSubmitEditing={save} />
    </Sheet>
  );
}

function Sources({ sources }) {
  const [adding, setAdding] = useState(false);
  const [save] = useAction(saveLists);
  const without = (source) => sources.filter((other) => other !== source);

  async function remove(source) {
    const message = 'Enquiries that came from it keep their source, and still count in reports.';
    if (await confirm({ title: `Remove ${source}?`, message, action: 'Remove', danger: true }))
      await save({ sources: without(source) });
  }

  return (
    <Section title="Sources" action={{ title: 'Add', label: 'Add source', onPress: () => setAdding(true) }}>
      <Text variant="caption">Where enquiries come from. The first five are one tap away in the form.</Text>
      <Card rows>
        {sources.map((source, index) => (
          <Row
            key={source}
            title={source}
            actions={
              <>
                {index > 0 && (
                  <IconButton
                    icon="arrow-up"
                    label={`Put ${source} first`}
                    onPress={() => save({ sources: [source, ...without(source)] })}
                  />
                )}
                <IconButton icon="trash-outline" label={`Remove ${source}`} onPress={() => remove(source)} />
              </>
            }
          />
        ))}
        {sources.length === 0 && <Row title="No sources yet" />}
      </Card>
      {adding && <SourceSheet sources={sources} onClose={() => setAdding(false)} />}
    </Section>
  );
}

function Preview() {
  const { member, business } = useSession();
  const text = fillTemplate(useWatch({ name: 'text' }), {
    name: 'Meera',
    me: member.name,
    business: business.name,
  });
  return text ? (
    <Notice tone="green" icon="logo-whatsapp">
      {text}
    </Notice>
  ) : null;
}

function TemplateSheet({ templates, index, onClose }) {
  const template = templates[index];
  const form = useSchemaForm({
    schema: templateSchema,
    check: templateProblem,
    defaults: template ?? { name: '', text: '' },
    draftKey: `template:${template?.name ?? ''}`,
  });

  async function replaceWith(...values) {
    await saveLists({ templates: [...templates.slice(0, index), ...values, ...templates.slice(index + 1)] });
    onClose();
  }

  const save = form.submit((values) => replaceWith(values));
  const [remove] = useAction(async () => {
    if (await confirm({ title: `Remove “${template.name}”?`, action: 'Remove', danger: true }))
      await replaceWith();
  });

  return (
    <Sheet
      title={template ? 'Edit message' : 'New message'}
      form={form}
      onClose={onClose}
      footer={
        <Columns>
          {template && <Button variant="danger" title="Remove" onPress={remove} />}
          <Button title="Save message" onPress={save} />
        </Columns>
      }
    >
      <TextField name="name" label="Title" />
      <TextField name="text" label="Message" hint={`${PLACEHOLDER_HINT}.`} multiline numberOfLines={5} />
      <Preview />
    </Sheet>
  );
}

function Templates({ templates }) {
  const [editing, setEditing] = useState(null);
  return (
    <Section
      title="WhatsApp messages"
      action={{ title: 'Add', label: 'Add message', onPress: () => setEditing(templates.length) }}
    >
      <Card rows>
        {templates.map(({ name, text }, index) => (
          <Row key={index} title={name} subtitle={text} onPress={() => setEditing(index)} />
        ))}
        {templates.length === 0 && <Row title="No messages yet" />}
      </Card>
      {editing !== null && (
        <TemplateSheet templates={templates} index={editing} onClose={() => setEditing(null)} />
      )}
    </Section>
  );
}

export function EnquirySettings() {
  const { business, isOwner } = useSession();
  return (
    <Screen title="Sources and messages">
      {isOwner ? (
        <>
          <Templates templates={business.templates} />
          <Sources sources={business.sources} />
        </>
      ) : (
        <Empty icon="lock-closed-outline" message="Only an owner can change these." />
      )}
    </Screen>
  );
}
