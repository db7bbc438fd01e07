import { useState } from 'react';
import type { NetworkConditions } from '../../networkCookie';
import { getNetworkConditions, setNetworkConditions } from '../switches';
import { controlApi } from './controlApi';
import { getSignedInUserId } from './signedInUser';

const DELAYS_MS = [0, 500, 2000, 8000];

export default function NetworkSection() {
  const [conditions, setConditions] = useState(getNetworkConditions);
  const [status, setStatus] = useState('');

  function updateConditions(changes: Partial<NetworkConditions>): void {
    setNetworkConditions({ ...conditions, ...changes });
    setConditions(getNetworkConditions());
  }

  async function expireCredential(
    credential: 'access-token' | 'session'
  ): Promise<void> {
    const userId = getSignedInUserId();
    if (userId) await controlApi.post(`/users/${userId}/expire-${credential}`);
    setStatus(userId ? "The app's next request gets a 401." : 'Sign in first.');
  }

  return (
    <section>
      <h2>Network</h2>
      <label className="row">
        Offline
        <input
          type="checkbox"
          checked={conditions.isOffline}
          onChange={event =>
            updateConditions({ isOffline: event.target.checked })
          }
        />
      </label>
      <label className="row">
        Delay
        <select
          value={conditions.delayMs}
          onChange={event =>
            updateConditions({ delayMs: Number(event.target.value) })
          }
        >
          {DELAYS_MS.map(delayMs => (
            <option key={delayMs} value={delayMs}>
              {delayMs} ms
            </option>
          ))}
        </select>
      </label>
      <div className="row">
        <button onClick={() => void expireCredential('access-token')}>
          Expire access token
        </button>
        <button onClick={() => void expireCredential('session')}>
          Expire sign-in
        </button>
      </div>
      {status && <p role="status">{status}</p>}
    </section>
  );
}
