import { createRoot } from 'react-dom/client';
import { App } from '../../app/App';
import { version } from '../../app/package.json';
import { createRuntime } from '../../app/src/runtime';
import { browserPhone } from '../phone/browser-phone';
import { driveCar } from '../phone/car';
import { LocalPushChannel } from '../phone/devices/push-channel';
import { supportSheetInputs } from '../phone/sheet-inputs';
import { PhoneScreen } from '../phone/system/phone-screen.component';
import './fonts.css';

const SERVER_URL = '/api';
const BACKGROUND_FETCH_MS = 15 * 60_000;

supportSheetInputs();

const phone = browserPhone();
const push = new LocalPushChannel(phone, SERVER_URL);
const pushChannel = phone.conditions.get().pushChannel ? push : undefined;
const runtime = createRuntime(
  { ...phone.devices, pushChannel },
  { serverUrl: SERVER_URL, version },
);

driveCar(phone, runtime);
setInterval(runtime.catchUp, BACKGROUND_FETCH_MS);
window.landau = { phone, push, runtime };

createRoot(document.getElementById('root') as HTMLElement).render(
  <PhoneScreen phone={phone} runtime={runtime}>
    <App runtime={runtime} />
  </PhoneScreen>,
);
