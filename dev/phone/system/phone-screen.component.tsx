import { clockText } from '@landau/contract';
import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import { useEffect, useState, type ReactNode } from 'react';
import { signedInNavigationRef } from '../../../app/src/navigation/stack';
import type { Runtime } from '../../../app/src/runtime';
import { useObservable } from '../../../app/src/shared/hooks/use-observable.hook';
import type { StandInPhone } from '../stand-in-phone';
import { LockScreen } from './lock-screen.component';
import { OpenedLink } from './opened-link.component';
import './phone.css';

/** Turns the phone for a screen that asks for landscape, as the native navigator would. */
function useSideways(runtime: Runtime): boolean {
  const signedIn = useObservable(runtime.phase).name === 'signed-in';
  const [orientation, setOrientation] = useState<unknown>();
  useEffect(
    () =>
      signedInNavigationRef.addListener('options', ({ data: { options } }) =>
        setOrientation('orientation' in options && options.orientation),
      ),
    [signedIn],
  );
  const sideways = signedIn && orientation === 'landscape';
  useEffect(() => {
    window.frameElement?.toggleAttribute('data-sideways', sideways);
  }, [sideways]);
  return sideways;
}

function useClockText(uses24Hours: boolean): string {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), 10_000);
    return () => clearInterval(timer);
  }, []);
  return clockText(
    now.getTime(),
    -now.getTimezoneOffset(),
    uses24Hours,
  ).replace(/ [AP]M$/, '');
}

interface Props {
  phone: StandInPhone;
  runtime: Runtime;
  children: ReactNode;
}

/** What the operating system draws around and over the app. */
export function PhoneScreen({ phone, runtime, children }: Props): ReactNode {
  const { inFront, airplane, uses24Hours } = useObservable(phone.conditions);
  const tracking = useObservable(phone.gps.tracking);
  const sideways = useSideways(runtime);
  const time = useClockText(uses24Hours);
  return (
    <div className="phone" data-sideways={sideways || undefined}>
      <main className="app" inert={!inFront}>
        {children}
      </main>
      {!inFront && <LockScreen phone={phone} time={time} />}
      <OpenedLink phone={phone} />
      <div className="status-bar" aria-hidden>
        <span>{time}</span>
        {tracking && <Ionicons name="navigate" size={13} color="white" />}
        <i />
        <Ionicons
          name={airplane ? 'airplane' : 'cellular'}
          size={17}
          color="white"
        />
        <Ionicons name="battery-full" size={24} color="white" />
      </div>
      <button
        className="home-bar"
        aria-label="Home"
        title="Leave or open the app"
        onClick={() => phone.set({ inFront: !inFront })}
      />
    </div>
  );
}
