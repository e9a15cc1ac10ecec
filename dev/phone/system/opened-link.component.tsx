import { useState, type ReactNode } from 'react';
import { useObservable } from '../../../app/src/shared/hooks/use-observable.hook';
import type { StandInPhone } from '../stand-in-phone';

const APPS: [RegExp, app: string, summary: string][] = [
  [/^sms:([^?&]*).body=(.*)/, 'Messages', 'To $1\n$2'],
  [/^tel:(.*),(.*)/, 'Phone', 'Calling $1, then extension $2'],
  [/^tel:(.*)/, 'Phone', 'Calling $1'],
  [
    /^https:\/\/www\.google\.com\/maps.*destination=([^&]*).*/,
    'Google Maps',
    'Driving to $1',
  ],
  [
    /^https:\/\/maps\.apple\.com.*daddr=([^&]*).*/,
    'Apple Maps',
    'Driving to $1',
  ],
  [/^https:\/\/waze\.com.*ll=([^&]*).*/, 'Waze', 'Driving to $1'],
  [
    /^settings:(.*)/,
    'Settings',
    "The $1 page. On this phone, the desk's Phone tab changes them.",
  ],
];

/** Shows what the last link would have opened on a real phone. */
export function OpenedLink({ phone }: { phone: StandInPhone }): ReactNode {
  const opened = useObservable(phone.opened);
  const [seen, setSeen] = useState(0);
  const url = opened.slice(seen).at(-1);
  if (!url) return null;
  const [pattern, app, summary] = APPS.find(([known]) => known.test(url)) ?? [
    /.*/,
    'Browser',
    '',
  ];
  return (
    <section className="other-app" role="dialog" aria-label={app}>
      <small>A real phone would now open</small>
      <h2>{app}</h2>
      <p>{decodeURIComponent(url.replace(pattern, summary))}</p>
      <code>{url}</code>
      <button onClick={() => setSeen(opened.length)}>Return to Landau</button>
    </section>
  );
}
