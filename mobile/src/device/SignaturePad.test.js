import { fireEvent, render, screen } from '@testing-library/react-native';
import { SignaturePad } from './SignaturePad';

const mockInject = jest.fn();

jest.mock('react-native-webview', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  return {
    WebView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ injectJavaScript: mockInject }));
      return createElement('View', props);
    },
  };
});

test('the end of a stroke reads the signature from the pad', () => {
  const onSigned = jest.fn();
  render(<SignaturePad onSigned={onSigned} />);
  const post = (data) =>
    fireEvent(screen.getByLabelText('Signature pad'), 'message', { nativeEvent: { data } });

  post('END');
  expect(mockInject).toHaveBeenCalledWith('readSignature();true;');
  post('data:image/png;base64,AAAA');
  expect(onSigned).toHaveBeenCalledWith('data:image/png;base64,AAAA');
});
