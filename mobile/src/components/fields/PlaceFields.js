import { Columns } from '../Layout';
import { ChipsField } from './ChoiceFields';
import { TextField } from './TextFields';

export const YES_NO = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

const TITLES = { pickup: 'Pickup', drop: 'Drop' };

/** The address, floor and lift at one `end` of a move: `pickup` or `drop`. */
export function PlaceFields({ end }) {
  return (
    <>
      <TextField name={`${end}Address`} label={`${TITLES[end]} address`} multiline />
      <Columns>
        <TextField name={`${end}Floor`} label={`${TITLES[end]} floor`} />
        <ChipsField name={`${end}Lift`} label={`Lift at ${end}`} options={YES_NO} clearable />
      </Columns>
    </>
  );
}
