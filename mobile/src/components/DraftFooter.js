import { RESOURCES } from '@bilty/domain/resources.js';
import { Keyboard } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Button, OnlineButton } from './Button';
import { Columns } from './Layout';
import { PreviewButton } from './PdfButtons';

/** Save draft and Preview for a `usePaperForm`, above the button that issues it; `children` sit beside that. */
export function DraftFooter({ paper, children, ...issuing }) {
  const { resource, save, saveAndLeave } = paper;
  const { noun } = RESOURCES[resource];
  const typing = useKeyboardState((keyboard) => keyboard.isVisible);

  // Above the keyboard, two rows would hide the form, and a slip of the thumb would issue the document.
  if (typing) {
    return (
      <Columns>
        {children}
        <Button variant="secondary" title="Done" onPress={Keyboard.dismiss} />
      </Columns>
    );
  }
  return (
    <>
      <Columns>
        <Button small variant="secondary" title="Save draft" disabled={issuing.busy} onPress={saveAndLeave} />
        <PreviewButton small resource={resource} recordToPrint={save} disabled={issuing.busy} />
      </Columns>
      <Columns>
        {children}
        <OnlineButton offline={`This ${noun} needs a connection to get its number.`} {...issuing} />
      </Columns>
    </>
  );
}
