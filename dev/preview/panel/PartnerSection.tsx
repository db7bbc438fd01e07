import { useEffect, useState } from 'react';
import { PARTNER_MODES } from '../../simulators/partner/partnerModes';
import { controlApi } from './controlApi';

export default function PartnerSection() {
  const [mode, setMode] = useState('normal');

  useEffect(() => {
    void controlApi
      .get<{ mode: string }>('/partner-mode')
      .then(({ data }) => setMode(data.mode));
  }, []);

  function changeMode(newMode: string): void {
    setMode(newMode);
    void controlApi.post('/partner-mode', { mode: newMode });
  }

  return (
    <section>
      <h2>Reservation partner</h2>
      <label className="row">
        Partner
        <select value={mode} onChange={event => changeMode(event.target.value)}>
          {Object.entries(PARTNER_MODES).map(([value, label]) => (
            <option key={value} value={value}>
              {label}
            </option>
          ))}
        </select>
      </label>
      <p>Applies to bookings and cancellations.</p>
    </section>
  );
}
