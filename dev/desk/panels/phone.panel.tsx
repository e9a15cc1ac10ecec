import type { ReactNode } from 'react';
import { useObservable } from '../../../app/src/shared/hooks/use-observable.hook';
import type { Conditions } from '../../phone/conditions';
import { useDeskAction } from '../desk-api';
import { Choices } from '../parts/choices.component';
import { Failure } from '../parts/failure.component';

type Control = {
  [Name in keyof Conditions]: [
    Name,
    label: string,
    [Conditions[Name], string][],
  ];
}[keyof Conditions];

const either = (no: string, yes: string): [boolean, string][] => [
  [false, no],
  [true, yes],
];
const OFF_ON = either('Off', 'On');

const WORLD: Control[] = [
  ['airplane', 'Airplane mode', OFF_ON],
  ['inFront', 'Landau is in the', either('Background', 'Front')],
  ['driving', 'The car is', either('Parked', 'Driving')],
  [
    'gps',
    'GPS quality',
    [
      ['good', 'Good'],
      ['poor', 'Poor'],
      ['none', 'No fix'],
    ],
  ],
  ['canText', 'Calls and texts', OFF_ON],
];

const SETTINGS: Control[] = [
  [
    'grant',
    'Location',
    [
      ['askable', 'Not asked'],
      ['denied', 'Denied'],
      ['foreground', 'In use'],
      ['always', 'Always'],
    ],
  ],
  [
    'notifications',
    'Notifications',
    [
      ['askable', 'Not asked'],
      ['denied', 'Denied'],
      ['granted', 'Allowed'],
    ],
  ],
  ['exactAlarms', 'Alarms (Android)', either('Denied', 'Allowed')],
  ['photosAllowed', 'Camera and photos', either('Denied', 'Allowed')],
  ['servicesOn', 'Location services', OFF_ON],
  ['precise', 'Precise location', OFF_ON],
  ['batteryRestricted', 'Battery optimisation', OFF_ON],
  ['uses24Hours', 'Clock', either('12 hour', '24 hour')],
  ['usesMiles', 'Distances', either('Kilometres', 'Miles')],
];

const AT_LAUNCH: Control[] = [
  [
    'platform',
    'System',
    [
      ['ios', 'iOS'],
      ['android', 'Android'],
    ],
  ],
  ['pushChannel', 'Push channel', either('None, as released', 'Local')],
];

export function PhonePanel({
  phone,
  push,
  runtime,
  relaunch,
}: Window['landau'] & { relaunch(): void }): ReactNode {
  const conditions = useObservable(phone.conditions);
  const { run, failure } = useDeskAction();
  const controls = (
    list: Control[],
    apply: (changes: Partial<Conditions>) => void,
  ): ReactNode =>
    list.map(([name, label, options]) => (
      <Choices<unknown>
        key={name}
        label={label}
        options={options}
        value={conditions[name]}
        onChoose={value => apply({ [name]: value })}
      />
    ));

  return (
    <div className="columns">
      <div className="stack">
        <section className="card">
          <h2>Out in the world</h2>
          {controls(WORLD, changes => phone.set(changes))}
        </section>
        <section className="card">
          <h2>The app</h2>
          {controls(AT_LAUNCH, changes => {
            phone.set(changes);
            relaunch();
          })}
          <div className="buttons">
            <button onClick={relaunch}>Relaunch</button>
            <button onClick={runtime.catchUp}>Run background sync</button>
            <button onClick={() => run(() => push.sendTest())}>
              Send a test push
            </button>
          </div>
          <Failure text={failure} />
        </section>
      </div>
      <section className="card">
        <h2>In Settings</h2>
        {controls(SETTINGS, changes => phone.changeInSettings(changes))}
      </section>
    </div>
  );
}
