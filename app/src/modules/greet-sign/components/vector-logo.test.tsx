import { render, screen } from '@testing-library/react-native';
import { processColor } from 'react-native';
import { VectorLogo } from './vector-logo.component';

const EXPORTED = `<?xml version="1.0" encoding="utf-8"?>
<!-- Generator: a design tool -->
<svg xmlns="http://www.w3.org/2000/svg" x="0px" width="300px" height="100px">
  <defs><style type="text/css"><![CDATA[
    /* Brand colours */
    .st0, .st1 { fill: #C00000; }
    .st2{fill:#14406B}
  ]]></style></defs>
  <title>Northgate</title>
  <path class="st1" d="M0 0h9v9z"/>
  <g><path class="st0 st2" d="M0 0h9v9z"/></g>
  <path class="st0" style="fill:#1F6F5C" d="M0 0h9v9z"/>
</svg>`;

const native = type =>
  screen.root.findAll(node => node.type === type).map(node => node.props);

test("a design tool's export reaches the native views scaled and in its colours", () => {
  render(<VectorLogo label="Northgate logo" height={60} xml={EXPORTED} />);
  expect(native('RNSVGPath').map(({ fill }) => fill.payload)).toEqual(
    ['#C00000', '#14406B', '#1F6F5C'].map(processColor),
  );
  expect([
    ...native('RNSVGSvgView'),
    ...native('RNSVGSvgViewAndroid'),
  ]).toMatchObject([{ vbWidth: 300, vbHeight: 100, bbWidth: '100%' }]);
});
