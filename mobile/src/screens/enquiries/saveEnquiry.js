import { contactPart, customerGains, movePart, suggestedState } from '@bilty/domain/enquiry-capture.js';
import { followUpAt } from '@bilty/domain/follow-up-times.js';
import { createCaller, createRecord, updateRecord } from '../../services/changes';

/** `ids` stay the same for as long as the form is open, so saving again after a failure doubles nothing. */
export async function saveNewEnquiry(values, known, ids) {
  const { followUp, assigneeId, stateCode, fromCity } = values;
  const customerId = known?.id ?? ids.customer;
  if (customerId === ids.customer) {
    const contact = contactPart(values);
    const state = stateCode ?? suggestedState(fromCity);
    await createCaller({ ...contact, id: customerId, stateCode: state }, { ...contact, fromCity });
  } else {
    await updateRecord('customers', known, customerGains(known, values));
  }
  await createRecord('enquiries', { ...movePart(values), id: ids.enquiry, customerId });
  if (!followUp) return;
  await createRecord('scheduleItems', {
    id: ids.followUp,
    enquiryId: ids.enquiry,
    type: 'followup',
    at: followUpAt(followUp, Date.now()),
    assigneeId,
  });
}

export async function saveEdits({ enquiry, customer }, changed) {
  const stateCode = customer.stateCode ?? suggestedState(changed.fromCity);
  await updateRecord('customers', customer, { stateCode, ...contactPart(changed) });
  await updateRecord('enquiries', enquiry, movePart(changed));
}
