import axios from 'axios';
import type { Observable } from '../../app/src/core/observable';
import { wallClock } from './devices/clock';
import { filePhotos } from './devices/photos';
import { RouteMap } from './devices/route-map.component';
import { SignaturePad } from './devices/signature-pad.component';
import { StandInPhone } from './stand-in-phone';

const keyFor = (name: string): string => `stand-in/${name}`;

const recall = <Value>(name: string): Value | undefined =>
  (JSON.parse(localStorage.getItem(keyFor(name)) ?? 'null') as Value | null) ??
  undefined;

function remember<Value>(name: string, state: Observable<Value>): void {
  state.subscribe(() =>
    localStorage.setItem(keyFor(name), JSON.stringify(state.get())),
  );
}

/** Reloading the page relaunches the app on the same phone. */
export function browserPhone(): StandInPhone {
  const phone = new StandInPhone({
    clock: wallClock,
    disk: localStorage,
    network: axios.getAdapter('xhr'),
    conditions: recall('conditions'),
    photos: filePhotos,
    SignaturePad,
    RouteMap,
  });
  phone.tray.shown.set(recall('tray') ?? []);
  phone.gps.car = recall('car') ?? phone.gps.car;
  remember('conditions', phone.conditions);
  remember('tray', phone.tray.shown);
  phone.gps.onFix(() =>
    localStorage.setItem(keyFor('car'), JSON.stringify(phone.gps.car)),
  );
  return phone;
}
