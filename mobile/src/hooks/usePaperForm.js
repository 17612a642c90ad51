import { RESOURCES } from '@bilty/domain/resources.js';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { confirm } from '../components/Dialog';
import { toast } from '../components/Toast';
import { createRecord, newId, removeRecord, updateRecord } from '../services/changes';
import { issueDocument } from '../services/online';
import { useAction } from './useAction';
import { useSchemaForm } from './useSchemaForm';

/**
 * The form of a document that belongs to `parent`: `{jobId}` or `{enquiryId}`. `blank` fills a new one,
 * `origin` is the id of what it was copied from, and `valuesOf` turns a saved one into the form's values.
 * `save()` resolves to the record, or to null when the form says why not.
 */
export function usePaperForm({
  resource,
  schema,
  check,
  parent,
  origin,
  record,
  blank,
  valuesOf = (saved) => saved,
}) {
  const navigation = useNavigation();
  const { noun } = RESOURCES[resource];
  const [id] = useState(() => record?.id ?? newId());
  const opened = useRef(record);
  const form = useSchemaForm({
    schema,
    check,
    defaults: record ? valuesOf(record) : blank,
    draftKey: `${resource}:${record?.id ?? origin ?? parent.jobId ?? parent.enquiryId}`,
  });

  // The phone's copy opens first; a colleague's later edit replaces it unless something was typed.
  const catchUp = useEffectEvent(() => {
    if (!(record?.version > opened.current?.version) || form.busy || Object.keys(form.changes()).length > 0)
      return;
    opened.current = record;
    form.restart(valuesOf(record));
  });
  useEffect(() => {
    catchUp();
  }, [record?.version]);

  async function save() {
    let saved = null;
    await form.submit(async (values, changed) => {
      saved = await (opened.current
        ? updateRecord(resource, opened.current, changed)
        : createRecord(resource, { ...values, id, ...parent }));
      opened.current = saved;
    })();
    if (saved) navigation.setParams({ id });
    return saved;
  }

  async function saveAndLeave() {
    if (!(await save())) return;
    toast.success('Saved');
    navigation.goBack();
  }

  /** Saves and issues. Resolves to null when `problemOf(draft)` names fields or `agreed(draft)` says no. */
  async function issue(problemOf, agreed = () => true) {
    const draft = await save();
    if (!draft) return null;
    const problem = problemOf(draft);
    if (problem) form.showErrors(problem);
    if (problem || !(await agreed(draft))) return null;
    return issueDocument(noun, { id, version: draft.version });
  }

  const [remove] = useAction(async () => {
    const question = {
      title: `Delete this ${noun}?`,
      message: 'This cannot be undone.',
      action: 'Delete',
      danger: true,
    };
    if (!(await confirm(question))) return;
    await form.discard();
    await removeRecord(resource, id);
    navigation.goBack();
  });

  const deleteRow = record && {
    icon: 'trash-outline',
    tone: 'red',
    title: `Delete ${noun}`,
    onPress: remove,
  };
  return { resource, id, form, save, saveAndLeave, issue, deleteRow };
}
