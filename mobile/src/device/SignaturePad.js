import { useRef } from 'react';
import SignatureCanvas from 'react-native-signature-canvas';
import { colors } from '../constants/theme.js';

const BARE_PAD = `
  .m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas { border: 0; box-shadow: none; bottom: 0; }
  .m-signature-pad--footer, img { display: none; }
`;

/** Fills its parent, and calls `onSigned` with a PNG data URI after each stroke. A new `key` clears it. */
export function SignaturePad({ onSigned }) {
  const pad = useRef(null);
  return (
    <SignatureCanvas
      ref={pad}
      penColor={colors.text}
      minWidth={1.2}
      webStyle={BARE_PAD}
      webviewProps={{ accessibilityLabel: 'Signature pad' }}
      onEnd={() => pad.current.readSignature()}
      onOK={onSigned}
    />
  );
}
