import { RESOURCES } from '@bilty/domain/resources.js';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { confirm, toast } from '../../components';
import { useAction, useSchemaForm } from '../../hooks';
import { createRecord, newId, removeRecord, updateRecord } from '../../services/changes';

/**
 * The form of a job's bilty, packing slip or car report. `blank` fills a new one, and `valuesOf` turns
 * a saved one into the form's values. `save()` resolves to the record, or to null when the form says why not.
 */
export function usePaperForm({ resource, schema, job, record, blank, valuesOf = (saved) => saved }) {
  const navigation = useNavigation();
  const { noun } = RESOURCES[resource];
  const [id] = useState(() => record?.id ?? newId());
  const opened = useRef(record);
  const form = useSchemaForm({
    schema,
    defaults: record ? valuesOf(record) : blank,
    draftKey: `${resource}:${record?.id ?? job.id}`,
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
        : createRecord(resource, { ...values, id, jobId: job.id }));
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
  return { form, save, saveAndLeave, deleteRow };
}
