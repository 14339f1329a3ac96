import { useState } from 'react';
import { CallsSection } from './CallsSection.js';
import { ChecksSection } from './ChecksSection.js';
import { LoginsSection } from './LoginsSection.js';
import { MailSection } from './MailSection.js';
import { OutboxSection } from './OutboxSection.js';
import { PhoneSection } from './PhoneSection.js';
import { PolicySection } from './PolicySection.js';
import './workbench.css';

const SECTIONS = [LoginsSection, PolicySection, PhoneSection, CallsSection, OutboxSection, MailSection];

/** The app in a phone frame, beside its controls. Each section gets the frame's `appWindow` and its `phone`. */
export function Workbench() {
  const [app, setApp] = useState(null);
  const connect = ({ target: { contentWindow } }) => setApp({ appWindow: contentWindow, phone: contentWindow.phone });
  return (
    <div className="workbench">
      <iframe title="Inro" src={window.location.href} onLoad={connect} />
      <main>
        <h1>Inro preview</h1>
        <ChecksSection />
        <div className="sections">
          {app && SECTIONS.map((Section, position) => <Section key={position} {...app} />)}
        </div>
      </main>
    </div>
  );
}
