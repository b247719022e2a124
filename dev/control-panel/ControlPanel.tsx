import { useRef, useState, type ReactElement } from 'react';

import { FAKE_GOOGLE_URL } from '../addresses';
import type { PhoneControls } from '../phone-controls';
import { updatePhoneState } from '../phone-state';
import { CaptureSection } from './CaptureSection';
import { ContactsSection } from './ContactsSection';
import { Checkbox, Section, Select, usePhoneState } from './fields';
import { MessagesSection } from './MessagesSection';
import { PermissionsSection } from './PermissionsSection';
import { SystemSection } from './SystemSection';

const SCREEN_SIZES = {
  '320 × 568': { width: 320, height: 568 },
  '390 × 844': { width: 390, height: 844 },
  '430 × 932': { width: 430, height: 932 },
};

type ScreenSizeName = keyof typeof SCREEN_SIZES;

export function ControlPanel(): ReactElement {
  const { platform, fontScale, hasNotch } = usePhoneState();
  const [screenSizeName, setScreenSizeName] = useState<ScreenSizeName>('390 × 844');
  const [colorScheme, setColorScheme] = useState<'light' | 'dark'>('light');
  const frame = useRef<HTMLIFrameElement>(null);

  function getControls(): PhoneControls {
    const controls = frame.current?.contentWindow?.phoneControls;
    if (!controls) throw new Error('The phone has not started yet.');
    return controls;
  }

  return (
    <main>
      <link rel="stylesheet" href="/control-panel.css" precedence="default" />
      <iframe
        // The app reads the platform once, so a change restarts it.
        key={platform}
        ref={frame}
        title="Phone"
        src={location.href}
        style={{ ...SCREEN_SIZES[screenSizeName], colorScheme }}
      />
      <aside aria-label="Control panel">
        <header>
          <h1>Simulated phone</h1>
          <a href={`${FAKE_GOOGLE_URL}/spreadsheets`} target="_blank" rel="noreferrer">
            Open the spreadsheet
          </a>
        </header>
        <div className="sections">
          <Section title="Phone">
            <Select
              label="Platform"
              value={platform}
              options={['android', 'ios']}
              onChange={(value) => updatePhoneState({ platform: value })}
            />
            <Select
              label="Screen"
              value={screenSizeName}
              options={Object.keys(SCREEN_SIZES) as ScreenSizeName[]}
              onChange={setScreenSizeName}
            />
            <Select
              label="Appearance"
              value={colorScheme}
              options={['light', 'dark']}
              onChange={setColorScheme}
            />
            <Select
              label="Font scale"
              value={String(fontScale)}
              options={['1', '1.3', '2']}
              onChange={(value) => updatePhoneState({ fontScale: Number(value) })}
            />
            <Checkbox
              label="Notch and home bar"
              value={hasNotch}
              onChange={(value) => updatePhoneState({ hasNotch: value })}
            />
          </Section>
          <CaptureSection getControls={getControls} />
          <PermissionsSection getControls={getControls} />
          <SystemSection getControls={getControls} />
          <MessagesSection getControls={getControls} />
          <ContactsSection getControls={getControls} />
        </div>
      </aside>
    </main>
  );
}
