import { useRef, type ReactNode } from 'react';
import { getFakeUrl } from '../../fakes/getFakeUrl';
import { isSwitchedOffline, switchOffline } from '../phoneControls';
import { address } from '../tab';
import { LastEmailControl } from './LastEmailControl';
import { LastSmsControl } from './LastSmsControl';
import { PaymentOutcomeControl } from './PaymentOutcomeControl';
import { TestLoginControl } from './TestLoginControl';

export function PreviewPage(): ReactNode {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const getPhoneWindow = (): Window => frameRef.current!.contentWindow!;

  return (
    <main>
      <iframe ref={frameRef} title="Phone" src="/phone.html" />
      <aside aria-label="Dev controls">
        <h1>Lamplight preview</h1>
        <TestLoginControl switchUser={userId => getPhoneWindow().switchUser(userId)} />
        <LastSmsControl />
        <LastEmailControl />
        <section>
          <h2>Device</h2>
          <label>
            <input
              type="checkbox"
              role="switch"
              defaultChecked={isSwitchedOffline()}
              onChange={event => switchOffline(event.target.checked, getPhoneWindow())}
            />
            Offline
          </label>
          <button onClick={() => getPhoneWindow().location.reload()}>Restart the app</button>
          <a href="/" target="_blank" rel="noopener">
            Open another device
          </a>
        </section>
        <PaymentOutcomeControl baseUrl={getFakeUrl(address, 'payments')} />
      </aside>
    </main>
  );
}
