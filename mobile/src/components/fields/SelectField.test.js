import { job } from '@bilty/domain/schemas/jobs.js';
import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { useSchemaForm } from '../../hooks';
import { Button, Form, SelectField } from '..';

const LIFT = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

function LiftForm({ onSave }) {
  const form = useSchemaForm({ schema: job.patch, defaults: { pickupLift: null } });
  return (
    <Form form={form}>
      <SelectField name="pickupLift" label="Lift" options={LIFT} none="Not known" />
      <Button title="Save" onPress={form.submit(onSave)} />
    </Form>
  );
}

test("the form gets the option's own value and not the picker's text", async () => {
  const save = jest.fn();
  render(<LiftForm onSave={save} />);
  if (Platform.OS === 'ios') fireEvent.press(screen.getByLabelText('Lift: Not known'));
  await act(async () => screen.UNSAFE_getByType(Picker).props.onValueChange('false', 2));
  await act(async () => fireEvent.press(screen.getByText('Save')));
  expect(save).toHaveBeenCalledWith({ pickupLift: false }, { pickupLift: false });
});
