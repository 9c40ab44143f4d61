import { useEffect, useRef, useState, type ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import { phoneReadyMessage, type PhoneControls } from '../phoneControls';
import './desktop.css';
import { DisplayControls, screenSizes } from './DisplayControls';
import { OutputLog } from './OutputLog';
import { SignInCodes } from './SignInCodes';
import { SwitchList } from './SwitchList';

function Desktop(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [controls, setControls] = useState<PhoneControls>();
  const [sizeIndex, setSizeIndex] = useState(0);

  useEffect(() => {
    function handleMessage({ data }: MessageEvent): void {
      if (data === phoneReadyMessage) {
        setControls(frameRef.current?.contentWindow?.phoneControls);
      }
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, []);

  return (
    <main className="desktop">
      <iframe
        ref={frameRef}
        title="Phone"
        src="/"
        style={screenSizes[sizeIndex]}
      />
      <aside>
        <h1>Pehchaan preview</h1>
        <DisplayControls
          sizeIndex={sizeIndex}
          onSizeChange={setSizeIndex}
          onBack={() => controls?.pressBack()}
          onRestart={() => frameRef.current?.contentWindow?.location.reload()}
        />
        {controls && <SwitchList controls={controls} />}
        <SignInCodes />
        {controls && <OutputLog controls={controls} />}
      </aside>
    </main>
  );
}

export function mountDesktop(container: HTMLElement): void {
  document.getElementById('splash')?.remove();
  createRoot(container).render(<Desktop />);
}
