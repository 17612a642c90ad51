import { isOpen } from '@bilty/domain/statuses.js';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { Button, Columns, LostSheet, toast } from '../../components';
import { AssignSheet } from './AssignSheet';
import { countedEnquiries } from './wording';

/** Each chosen enquiry becomes a queued change of its own, and the phone must have room for them. */
const MOST_AT_ONCE = 100;

/** Choosing several of `items`. Only those still listed and open count as chosen. */
export function useSelection(items) {
  const [ids, setIds] = useState(null);
  const active = ids !== null;
  const stop = useCallback(() => setIds(null), []);
  const toggle = useCallback(
    (id) => setIds((old) => (old?.includes(id) ? old.filter((other) => other !== id) : [...(old ?? []), id])),
    [],
  );

  useFocusEffect(
    useCallback(() => {
      if (!active || Platform.OS !== 'android') return undefined;
      const back = BackHandler.addEventListener('hardwareBackPress', () => {
        stop();
        return true;
      });
      return () => back.remove();
    }, [active, stop]),
  );

  function selectAll() {
    const open = items.filter(isOpen);
    if (open.length > MOST_AT_ONCE) toast.info(`The first ${MOST_AT_ONCE} are selected. Do the rest next.`);
    setIds(open.slice(0, MOST_AT_ONCE).map((enquiry) => enquiry.id));
  }

  const chosen = active ? items.filter((enquiry) => ids.includes(enquiry.id) && isOpen(enquiry)) : [];
  return { active, chosen, has: (id) => ids?.includes(id), start: () => setIds([]), stop, toggle, selectAll };
}

export function SelectionActions({ selection: { chosen, stop } }) {
  // The list changes while the work is done, so a sheet keeps the enquiries that it opened with.
  const [asked, setAsked] = useState(null);
  const close = () => setAsked(null);
  const button = (sheet) => ({
    disabled: chosen.length === 0,
    onPress: () => setAsked({ sheet, enquiries: chosen }),
  });
  return (
    <>
      <Columns>
        <Button variant="secondary" title="Mark lost" {...button('lost')} />
        <Button title="Assign" {...button('assign')} />
      </Columns>
      {asked?.sheet === 'assign' && (
        <AssignSheet enquiries={asked.enquiries} onClose={close} onAssigned={stop} />
      )}
      {asked?.sheet === 'lost' && (
        <LostSheet
          enquiryIds={asked.enquiries.map((enquiry) => enquiry.id)}
          subtitle={countedEnquiries(asked.enquiries.length)}
          onClose={close}
          onLost={stop}
        />
      )}
    </>
  );
}
