import { useEffect, useRef, useState, type ReactNode } from 'react';

const URL_SYNC_INTERVAL_MS = 250;

/** An iframe confines the app's dialogs, sheets and window dimensions to the phone. */
export function PhoneFrame(): ReactNode {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [initialUrl] = useState(location.href);

  // Mirrors the app's route in the address bar, so that a reload returns to the same screen.
  useEffect(() => {
    const timer = setInterval(() => {
      const frameUrl = frameRef.current?.contentDocument?.URL;
      if (frameUrl?.startsWith(location.origin) && frameUrl !== location.href) {
        history.replaceState(null, '', frameUrl);
      }
    }, URL_SYNC_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return <iframe ref={frameRef} className="phone-frame" title="Shortroll" src={initialUrl} />;
}
