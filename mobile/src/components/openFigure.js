import { StackActions } from '@react-navigation/native';
import { openRecord } from './RecordRow';

const OPENERS = {
  list: (navigation, { resource, title, filters, sum }) =>
    navigation.navigate('Records', { ...filters, resource, title, ...(sum && { sum }) }),
  todo: (navigation, { filters }) => navigation.navigate('Tabs', { screen: 'Enquiries', params: filters }),
  record: (navigation, { resource, id }) => openRecord(navigation, resource, { id }),
  // Pushed, so that Back from a report opened by another returns to the first.
  report: (navigation, { type, query }) =>
    navigation.dispatch(StackActions.push('Report', { ...query, type })),
};

/** Goes to what stands behind one of the server's figures, bars or rows. `opens` may be null. */
export function openFigure(navigation, opens) {
  if (opens) OPENERS[opens.kind](navigation, opens);
}
