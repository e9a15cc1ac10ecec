import {
  useImperativeHandle,
  useRef,
  type PointerEvent,
  type ReactNode,
} from 'react';
import type { SignaturePadProps } from '../../../app/src/core/devices';

// A fixed bitmap, scaled by CSS, keeps its strokes when the pad is resized.
const BITMAP = { width: 720, height: 576 };

export function SignaturePad({
  ref,
  inkColor,
  onChange,
  onDrawing,
}: SignaturePadProps): ReactNode {
  const canvas = useRef<HTMLCanvasElement>(null);
  const pen = useRef<[number, number] | null>(null);

  useImperativeHandle(ref, () => ({
    clear() {
      canvas.current?.getContext('2d')?.reset();
      onChange(null);
    },
  }));

  function drawTo({
    currentTarget,
    clientX,
    clientY,
  }: PointerEvent<HTMLCanvasElement>): void {
    const ink = currentTarget.getContext('2d');
    if (!ink) return;
    const { left, top, width, height } = currentTarget.getBoundingClientRect();
    const to: [number, number] = [
      ((clientX - left) / width) * BITMAP.width,
      ((clientY - top) / height) * BITMAP.height,
    ];
    Object.assign(ink, {
      strokeStyle: inkColor,
      lineWidth: 5,
      lineCap: 'round',
    });
    ink.beginPath();
    ink.moveTo(...(pen.current ?? to));
    ink.lineTo(...to);
    ink.stroke();
    pen.current = to;
  }

  return (
    <canvas
      ref={canvas}
      {...BITMAP}
      style={{
        width: '100%',
        height: '100%',
        touchAction: 'none',
        cursor: 'crosshair',
      }}
      onPointerDown={event => {
        event.currentTarget.setPointerCapture(event.pointerId);
        onDrawing(true);
        drawTo(event);
      }}
      onPointerMove={event => pen.current && drawTo(event)}
      onLostPointerCapture={({ currentTarget }) => {
        pen.current = null;
        onDrawing(false);
        onChange(currentTarget.toDataURL().replace(/^.*,/, ''));
      }}
    />
  );
}
