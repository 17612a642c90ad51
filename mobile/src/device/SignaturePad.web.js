import { useLayoutEffect, useRef } from 'react';
import { colors } from '../constants/theme.js';

const SHARPNESS = 2;
const FILL_PARENT = { width: '100%', height: '100%', touchAction: 'none', cursor: 'crosshair' };

export function SignaturePad({ onSigned }) {
  const canvas = useRef(null);

  useLayoutEffect(() => {
    const pad = canvas.current;
    pad.width = pad.clientWidth * SHARPNESS;
    pad.height = pad.clientHeight * SHARPNESS;
    Object.assign(pad.getContext('2d'), {
      strokeStyle: colors.text,
      lineWidth: 2.2 * SHARPNESS,
      lineCap: 'round',
      lineJoin: 'round',
    });
  }, []);

  function draw({ currentTarget: pad, nativeEvent: { offsetX, offsetY }, pointerId }) {
    if (!pad.hasPointerCapture(pointerId)) return;
    const pen = pad.getContext('2d');
    pen.lineTo((offsetX * pad.width) / pad.clientWidth, (offsetY * pad.height) / pad.clientHeight);
    pen.stroke();
  }

  function begin(event) {
    event.currentTarget.setPointerCapture(event.pointerId);
    event.currentTarget.getContext('2d').beginPath();
    draw(event);
  }

  return (
    <canvas
      ref={canvas}
      role="img"
      aria-label="Signature pad"
      style={FILL_PARENT}
      onPointerDown={begin}
      onPointerMove={draw}
      onLostPointerCapture={(event) => onSigned(event.currentTarget.toDataURL('image/png'))}
    />
  );
}
