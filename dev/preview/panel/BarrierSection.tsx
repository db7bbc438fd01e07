import type { Coordinates } from '@voiela/shared';
import { useEffect, useState } from 'react';
import { BARRIER_MODES } from '../../simulators/barrier/barrierModes';
import { setPositionSwitch } from '../switches';
import { controlApi } from './controlApi';
import { useSignedInUserId } from './signedInUser';

interface Gate extends Coordinates {
  id: string;
  name: string;
}

interface BarrierSectionProps {
  onPositionChange: () => void;
}

export default function BarrierSection({
  onPositionChange,
}: BarrierSectionProps) {
  const userId = useSignedInUserId();
  const [gates, setGates] = useState<Gate[]>([]);
  const [mode, setMode] = useState('normal');
  const [status, setStatus] = useState('');

  useEffect(() => {
    void controlApi.get<Gate[]>('/gates').then(({ data }) => setGates(data));
  }, []);

  useEffect(() => {
    if (!userId) return;
    void controlApi
      .get<{ mode: string }>(`/users/${userId}/barrier-mode`)
      .then(({ data }) => setMode(data.mode));
  }, [userId]);

  function moveToGate(gateId: string): void {
    const gate = gates.find(({ id }) => id === gateId);
    if (!gate) return;
    setPositionSwitch({ lat: gate.lat, lng: gate.lng });
    setStatus(`The phone is at the gate of ${gate.name}.`);
    onPositionChange();
  }

  function changeMode(newMode: string): void {
    setMode(newMode);
    void controlApi.post(`/users/${userId}/barrier-mode`, { mode: newMode });
  }

  async function exitByTagLane(): Promise<void> {
    await controlApi.post(`/users/${userId}/tag-lane-exit`);
    setStatus('The settling job closes any open stay within two minutes.');
  }

  return (
    <section>
      <h2>Car park barrier</h2>
      <label className="row">
        Drive to a gate
        <select value="" onChange={event => moveToGate(event.target.value)}>
          <option value="">Choose a car park</option>
          {gates.map(({ id, name }) => (
            <option key={id} value={id}>
              {name}
            </option>
          ))}
        </select>
      </label>
      <label className="row">
        Barrier
        <select
          value={mode}
          disabled={!userId}
          onChange={event => changeMode(event.target.value)}
        >
          {Object.entries(BARRIER_MODES).map(([value, label]) => (
            <option key={value} value={value}>
              {label}
            </option>
          ))}
        </select>
      </label>
      <div className="row">
        <button disabled={!userId} onClick={() => void exitByTagLane()}>
          Leave by the tag lane
        </button>
      </div>
      {!userId && <p>Sign in to control the barrier for your tags.</p>}
      {status && <p role="status">{status}</p>}
    </section>
  );
}
