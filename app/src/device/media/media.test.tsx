import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';
import CropPicker from 'react-native-image-crop-picker';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import { NIGHT, NightContext } from '../../shared/theme';
import { photos } from './photos.adapter';
import { RouteMap } from './route-map.component';
import { SignaturePad } from './signature-pad.component';

const mockInjectScript = jest.fn();

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-image-crop-picker', () => ({ openCropper: jest.fn() }));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Polyline: 'Polyline',
}));
// The signature library runs for real, on top of this.
jest.mock('react-native-webview', () => {
  const React = require('react');
  return {
    WebView({ ref, ...props }) {
      React.useImperativeHandle(ref, () => ({
        injectJavaScript: mockInjectScript,
      }));
      return React.createElement('WebView', props);
    },
  };
});

const part = type => screen.UNSAFE_getByType(type);

beforeEach(() => jest.clearAllMocks());

describe('photos', () => {
  const picked = { assets: [{ uri: 'file:///photo.jpg' }] };

  it('crops what was picked to a square JPEG', async () => {
    launchCamera.mockResolvedValue(picked);
    CropPicker.openCropper.mockResolvedValue({ data: 'SlBFRw==' });
    expect(await photos.pickSquare('camera', 512)).toEqual({
      outcome: 'picked',
      jpegBase64: 'SlBFRw==',
    });
    expect(CropPicker.openCropper.mock.lastCall).toMatchObject([
      { path: 'file:///photo.jpg', width: 512, height: 512, forceJpg: true },
    ]);
  });

  it.each([
    [{ didCancel: true }, 'cancelled'],
    [{ errorCode: 'permission' }, 'denied'],
    [{ errorCode: 'others' }, 'unavailable'],
  ])("reads the picker's %j as %s", async (response, outcome) => {
    launchImageLibrary.mockResolvedValue(response);
    expect(await photos.pickSquare('library', 512)).toEqual({ outcome });
    expect(CropPicker.openCropper).not.toHaveBeenCalled();
  });

  it.each([
    ['E_PICKER_CANCELLED', 'cancelled'],
    ['E_NO_LIBRARY_PERMISSION', 'denied'],
    ['E_CROPPER_IMAGE_NOT_FOUND', 'unavailable'],
  ])("reads the cropper's %s as %s", async (code, outcome) => {
    launchImageLibrary.mockResolvedValue(picked);
    CropPicker.openCropper.mockRejectedValue({ code });
    expect(await photos.pickSquare('library', 512)).toEqual({ outcome });
  });

  it('needs the camera permission on iOS alone', async () => {
    request.mockResolvedValueOnce('blocked');
    launchCamera.mockResolvedValue({ didCancel: true });
    expect(await photos.pickSquare('camera', 512)).toEqual({
      outcome: Platform.select({ ios: 'denied', android: 'cancelled' }),
    });
  });
});

describe('the signature pad', () => {
  const pad = createRef();
  const onChange = jest.fn();
  const onDrawing = jest.fn();
  const image = base64 => `data:image/png;base64,${base64}`;
  const pageSays = (...messages) =>
    messages.forEach(data =>
      fireEvent(part('WebView'), 'message', { nativeEvent: { data } }),
    );
  const element = () => (
    <SignaturePad
      ref={pad}
      inkColor="#111827"
      paperColor="#FFFFFF"
      onChange={png => onChange(png)}
      onDrawing={onDrawing}
    />
  );

  beforeEach(() => render(element()));

  it('reports the drawing after each stroke', () => {
    pageSays('BEGIN', 'END');
    expect(mockInjectScript.mock.lastCall[0]).toContain('readSignature');
    pageSays(image('ONE'), 'BEGIN', 'END', image('TWO'));
    expect(onChange.mock.calls.flat()).toEqual(['ONE', 'TWO']);
    expect(onDrawing.mock.calls.flat()).toEqual([true, false, true, false]);
  });

  it('drops an image that was on its way when cleared', () => {
    pageSays('BEGIN', 'END');
    pad.current.clear();
    pageSays(image('STALE'), 'CLEAR', 'BEGIN', 'END', image('FRESH'));
    expect(onChange.mock.calls.flat()).toEqual([null, 'FRESH']);
  });

  it('is blank after a reload, and works though a clear was lost with the page', () => {
    pad.current.clear();
    fireEvent(part('WebView'), 'loadEnd');
    pageSays('BEGIN', 'END', image('ONE'));
    fireEvent(part('WebView'), 'loadEnd');
    expect(onChange.mock.calls.flat()).toEqual([null, null, 'ONE', null]);
  });

  it('ends a stroke that the system cuts short', () => {
    pageSays('BEGIN');
    fireEvent(part('WebView'), 'touchCancel');
    expect(onDrawing).toHaveBeenLastCalledWith(false);
    expect(mockInjectScript.mock.lastCall[0]).toContain('readSignature');
  });

  it('keeps its page, and so its strokes, when the screen renders again', () => {
    const { source } = part('WebView').props;
    screen.rerender(element());
    expect(part('WebView').props.source).toBe(source);
  });
});

describe('the route map', () => {
  const car = { lat: 41.88, lng: -87.63 };
  const detour = { lat: 41.95, lng: -87.7 };
  const target = { lat: 41.79, lng: -87.74 };

  it('frames the car, the target and the whole path', () => {
    render(<RouteMap car={car} target={target} path={[car, detour, target]} />);
    const { region } = part('MapView').props;
    for (const { lat, lng } of [car, detour, target]) {
      expect(Math.abs(lat - region.latitude) * 2).toBeLessThan(
        region.latitudeDelta,
      );
      expect(Math.abs(lng - region.longitude) * 2).toBeLessThan(
        region.longitudeDelta,
      );
    }
    expect(screen.UNSAFE_getAllByType('Marker')).toHaveLength(2);
  });

  it('shows the streets around the target when there is no fix', () => {
    render(<RouteMap car={null} target={target} path={[]} />);
    expect(part('MapView').props.region.latitudeDelta).toBeGreaterThan(0.001);
    expect(part('Marker').props.coordinate.latitude).toBe(target.lat);
    expect(screen.UNSAFE_queryByType('Polyline')).toBeNull();
  });

  it('follows the night theme', () => {
    render(
      <NightContext value>
        <RouteMap car={car} target={target} path={[car, target]} />
      </NightContext>,
    );
    const [land] = part('MapView').props.customMapStyle;
    expect(land.stylers).toEqual([{ color: NIGHT.ground }]);
    expect(part('Polyline').props.strokeColor).toBe(NIGHT.primary);
  });
});
