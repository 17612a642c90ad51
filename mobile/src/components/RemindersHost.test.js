import { MINUTE, toIso } from '@bilty/domain/days.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';
import App from '../../App';
import { phone, requestPermissionsAsync, resetPhone } from '../../testing/notifications';
import { navigationRef } from '../navigation/navigationRef';
import { createRecord, updateRecord } from '../services/changes';
import { KEYS } from '../services/core/disk';
import { currentAccount, session } from '../services/runtime';
import { RemindersNotice } from './RemindersNotice';

jest.mock('axios', () => ({ create: () => ({ request: () => Promise.reject(new Error('No signal')) }) }));

const NOW = Date.parse('2027-01-06T10:00:00+05:30');
const wait = (ms = 50) => act(() => jest.advanceTimersByTimeAsync(ms));
const triggers = () => [...phone.waiting.values()].map(({ trigger }) => trigger);
const tapOn = (request) => ({ notification: { request } });

async function openApp() {
  const app = render(<App />);
  await wait();
  await wait(500);
  return app;
}

async function planSurvey(minutes) {
  const ids = {};
  await act(async () => {
    await createRecord('customers', { name: 'Kavita Nair', phone: '9000000201' });
    const only = (resource) => currentAccount().view.all(resource)[0];
    await createRecord('enquiries', { customerId: only('customers').id, fromCity: 'Pune', toCity: 'Kochi' });
    ids.enquiryId = only('enquiries').id;
    await createRecord('scheduleItems', { ...ids, type: 'survey', at: toIso(NOW + minutes * MINUTE) });
    ids.item = only('scheduleItems');
  });
  await wait();
  return ids;
}

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  await AsyncStorage.clear();
  await session.resume();
  resetPhone();
  const member = { id: 'asha', name: 'Asha', role: 'owner', active: true };
  const business = { id: 'sahyadri', name: 'Sahyadri Packers', sources: [] };
  await session.disk.keep(KEYS.tokens, { userId: 'user', memberId: 'asha', expiresAt: null });
  await session.disk.keep(KEYS.profile, { userId: 'user', profile: { member, business, invites: [] } });
});

// The phone is asked once in a run, so only this first test meets the question.
test('permission is asked when there is first a reminder, and a refusal is shown until it is lifted', async () => {
  phone.answer = 'denied';
  await openApp();
  expect(requestPermissionsAsync).not.toHaveBeenCalled();
  await planSurvey(40);
  expect(requestPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(triggers()).toEqual([]);

  render(<RemindersNotice />);
  fireEvent.press(screen.getByText('Open Settings'));
  expect(Linking.openSettings).toHaveBeenCalled();

  phone.permission = { status: 'granted' };
  await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
  await wait();
  expect(screen.queryByText('Open Settings')).toBeNull();
  expect(triggers()).toHaveLength(1);
});

describe('with notifications allowed', () => {
  beforeEach(() => {
    phone.permission = { status: 'granted' };
  });

  test('a survey 40 minutes ahead rings 30 minutes before, follows a move, and goes when done', async () => {
    await openApp();
    const { item } = await planSurvey(40);
    expect(triggers()).toEqual([{ type: 'date', date: NOW + 10 * MINUTE, channelId: 'reminders' }]);
    expect([...phone.waiting.values()][0].content).toMatchObject({
      title: 'Survey at 10:40 am',
      body: 'Kavita Nair · Pune → Kochi',
    });
    await act(() => updateRecord('scheduleItems', item, { at: toIso(NOW + 90 * MINUTE) }));
    await wait();
    expect(triggers()).toEqual([{ type: 'date', date: NOW + 60 * MINUTE, channelId: 'reminders' }]);
    await act(() => updateRecord('scheduleItems', item, { done: true }));
    await wait();
    expect(triggers()).toEqual([]);
    expect(phone.shown).toEqual([]);
  });

  test('a nearer survey rings once, straight away, and signing out leaves nothing behind', async () => {
    await openApp();
    await planSurvey(10);
    await planSurvey(40);
    await wait(MINUTE);
    expect(phone.shown.map(({ trigger }) => trigger)).toEqual([{ channelId: 'reminders' }]);
    expect(triggers()).toHaveLength(1);
    await act(() => session.signOut());
    await wait();
    expect([...triggers(), ...phone.shown]).toEqual([]);
  });

  test('a tapped reminder opens its enquiry, also when the tap starts the app', async () => {
    const app = await openApp();
    const { enquiryId } = await planSurvey(10);
    const opened = { name: 'EnquiryDetail', params: { id: enquiryId } };
    act(() => phone.onTap(tapOn(phone.shown[0])));
    await wait();
    expect(navigationRef.getCurrentRoute()).toMatchObject(opened);

    app.unmount();
    phone.tapped = tapOn(phone.shown[0]);
    await openApp();
    expect(navigationRef.getCurrentRoute()).toMatchObject(opened);
    expect(phone.tapped).toBeNull();
  });
});
