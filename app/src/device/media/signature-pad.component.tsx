import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import SignatureCanvas, {
  type SignatureViewRef,
} from 'react-native-signature-canvas';
import type { SignaturePadProps } from '../../core/devices';

/** Strips the library's frame and buttons: the screen draws its own. */
const bareCanvas = (paperColor: string): string => `
  .m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas {
    border: none; border-radius: 0; box-shadow: none; background: ${paperColor};
  }
  .m-signature-pad--footer { display: none; }
`;

export function SignaturePad({
  ref,
  inkColor,
  paperColor,
  onChange,
  onDrawing,
}: SignaturePadProps): ReactElement {
  const canvas = useRef<SignatureViewRef>(null);
  // The web view answers in order, so an image that comes before it confirms a clear is stale.
  const unconfirmedClears = useRef(0);

  useImperativeHandle(ref, () => ({
    clear() {
      unconfirmedClears.current += 1;
      canvas.current?.clearSignature();
      onChange(null);
    },
  }));

  function confirmClear(): void {
    unconfirmedClears.current = Math.max(0, unconfirmedClears.current - 1);
  }

  function endStroke(): void {
    onDrawing(false);
    canvas.current?.readSignature();
  }

  function reportImage(dataUrl: string): void {
    if (unconfirmedClears.current > 0) return;
    onChange(dataUrl.slice(dataUrl.indexOf(',') + 1));
  }

  // iOS may end a web view behind our back, and it comes back blank.
  function startBlank(): void {
    unconfirmedClears.current = 0;
    onChange(null);
  }

  return (
    // The library misses the end of a stroke that a call or a system gesture cuts short.
    <View style={styles.pad} onTouchCancel={endStroke}>
      <SignatureCanvas
        ref={canvas}
        penColor={inkColor}
        webStyle={bareCanvas(paperColor)}
        imageType="image/png"
        minWidth={1}
        maxWidth={3}
        minDistance={2}
        nestedScrollEnabled
        showsVerticalScrollIndicator={false}
        onLoadEnd={startBlank}
        onBegin={() => onDrawing(true)}
        onEnd={endStroke}
        onOK={reportImage}
        onClear={confirmClear}
      />
    </View>
  );
}

const styles = StyleSheet.create({ pad: { flex: 1 } });
