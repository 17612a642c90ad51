export { Button, IconButton, OnlineButton } from './Button';
export { Card, Figure, Section } from './Card';
export { Chip, Chips } from './Chips';
export { LostSheet } from './contact/LostSheet';
export { TimeSheet } from './contact/TimeSheet';
export { useOpenItems } from './contact/useOpenItems';
export { askNextStep, ContactButtons, ContactHost, startCall, startMessage } from './ContactFlow';
export { askReason, confirm, DialogHost, tell } from './Dialog';
export {
  ChipsField,
  MemberField,
  PickButton,
  SheetField,
  StateField,
  SwitchField,
  Toggle,
} from './fields/ChoiceFields';
export { CityField } from './fields/CityField';
export { CustomerField, SamePhoneNotice } from './fields/CustomerField';
export { DateField, DateInput, DateTimeField } from './fields/DateFields';
export { FieldFrame } from './fields/FieldFrame';
export { Input } from './fields/Input';
export { MoneyField, NumberField } from './fields/NumberFields';
export { PlaceFields, YES_NO } from './fields/PlaceFields';
export { SelectField } from './fields/SelectField';
export { EmailField, GstinField, PhoneField, TextField } from './fields/TextFields';
export { Form, FormFailure } from './Form';
export { Icon, IconTile } from './Icon';
export { Columns, Divider, Inline, Stack } from './Layout';
export { List } from './List';
export { Notice } from './Notice';
export { OptionList, OptionSheet } from './OptionSheet';
export { Pill, StatusPill } from './Pill';
export { openRecord, RecordRow } from './RecordRow';
export { Facts, Row } from './Row';
export { Screen } from './Screen';
export { SearchBox } from './SearchBox';
export { MenuSheet, Sheet } from './Sheet';
export { Empty, Failed, Loaded, Loading } from './States';
export { Text } from './Text';
export { Timeline } from './Timeline';
export { toast, ToastHost } from './Toast';
export { Touch } from './Touch';
export { accessLabel, counted, customerLabel, customerName, dotted, routeLabel } from './words';
