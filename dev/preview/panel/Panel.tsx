// The app in a phone frame, beside the development controls.

import { useState } from 'react';
import BarrierSection from './BarrierSection';
import LoginsSection from './LoginsSection';
import MailSection from './MailSection';
import NetworkSection from './NetworkSection';
import './panel.css';
import PartnerSection from './PartnerSection';
import PositionSection from './PositionSection';

export default function Panel() {
  // A new key makes PositionSection read a position that another section has set.
  const [positionKey, setPositionKey] = useState(0);
  return (
    <main className="workspace">
      <iframe className="phone" title="Voielà" src="/" />
      <aside className="panel" lang="en">
        <header>
          <h1>Voielà preview</h1>
          <p>
            The app's own screens against the real server. Accounts, places,
            roads and prices are demo data.
          </p>
        </header>
        <LoginsSection />
        <NetworkSection />
        <PositionSection key={positionKey} />
        <BarrierSection
          onPositionChange={() => setPositionKey(key => key + 1)}
        />
        <PartnerSection />
        <MailSection />
      </aside>
    </main>
  );
}
