import { useMemo, type ReactNode } from 'react';
import { parse, SvgAst, type JsxAST } from 'react-native-svg';
import { isDrawnInWhite } from '../logo-file';
import { applyStyleSheet } from '../svg-style-sheet';
import { LogoPlate, type PlateProps } from './logo-plate.component';

function readDrawing(xml: string): JsxAST | null {
  try {
    return parse(xml, applyStyleSheet);
  } catch {
    return null;
  }
}

/** A drawing with no view box would be cropped and not scaled, so its size stands in for one. */
function viewBoxOf({ props }: JsxAST): string {
  const [width, height] = [props.width, props.height].map(length =>
    parseFloat(String(length)),
  );
  return String(props.viewBox ?? `0 0 ${width} ${height}`).trim();
}

export function VectorLogo({
  xml,
  ...plate
}: PlateProps & { xml: string }): ReactNode {
  const drawing = useMemo(() => readDrawing(xml), [xml]);
  const dark = useMemo(() => isDrawnInWhite(xml), [xml]);
  if (!drawing) return null;
  const viewBox = viewBoxOf(drawing);
  const [, , width = 0, height = 0] = viewBox.split(/[\s,]+/).map(Number);
  return (
    <LogoPlate {...plate} picture={{ width, height }} dark={dark}>
      <SvgAst
        ast={drawing}
        override={{ viewBox, width: '100%', height: '100%' }}
      />
    </LogoPlate>
  );
}
