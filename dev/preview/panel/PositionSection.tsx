import type { Coordinates } from '@voiela/shared';
import { useState } from 'react';
import {
  DEFAULT_POSITION,
  getPositionSwitch,
  setPositionSwitch,
  type PositionSwitch,
} from '../switches';

const PRESETS: Record<string, PositionSwitch> = {
  Lyon: DEFAULT_POSITION,
  Paris: { lat: 48.8566, lng: 2.3522 },
  Marseille: { lat: 43.2965, lng: 5.3698 },
  Bordeaux: { lat: 44.8378, lng: -0.5792 },
  Nantes: { lat: 47.2184, lng: -1.5536 },
  Lille: { lat: 50.6292, lng: 3.0573 },
  Bruxelles: { lat: 50.8467, lng: 4.3525 },
  'Aubrac (countryside)': { lat: 44.6213, lng: 2.9866 },
  'Permission denied': 'denied',
  'No GPS signal': 'unavailable',
};

const COORDINATES_PATTERN = /^\s*(-?\d+(?:\.\d+)?)[,\s]+(-?\d+(?:\.\d+)?)\s*$/;

function formatCoordinates(position: PositionSwitch): string {
  return typeof position === 'string' ? '' : `${position.lat}, ${position.lng}`;
}

function parseCoordinates(text: string): Coordinates | null {
  const match = COORDINATES_PATTERN.exec(text);
  const lat = Number(match?.[1]);
  const lng = Number(match?.[2]);
  return Math.abs(lat) <= 85 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}

export default function PositionSection() {
  const [position, setPosition] = useState(getPositionSwitch);
  const [text, setText] = useState(formatCoordinates(position));
  const presetName = Object.keys(PRESETS).find(
    name => JSON.stringify(PRESETS[name]) === JSON.stringify(position)
  );

  function applyPosition(newPosition: PositionSwitch): void {
    setPositionSwitch(newPosition);
    setPosition(newPosition);
  }

  function selectPreset(name: string): void {
    const preset = PRESETS[name] ?? DEFAULT_POSITION;
    applyPosition(preset);
    setText(formatCoordinates(preset));
  }

  function changeText(newText: string): void {
    setText(newText);
    const coordinates = parseCoordinates(newText);
    if (coordinates) applyPosition(coordinates);
  }

  return (
    <section>
      <h2>Location</h2>
      <label className="row">
        Position
        <select
          value={presetName ?? ''}
          onChange={event => selectPreset(event.target.value)}
        >
          <option value="" disabled>
            Typed coordinates
          </option>
          {Object.keys(PRESETS).map(name => (
            <option key={name}>{name}</option>
          ))}
        </select>
      </label>
      <label className="row">
        Latitude, longitude
        <input
          type="text"
          value={text}
          onChange={event => changeText(event.target.value)}
        />
      </label>
      {text !== '' && !parseCoordinates(text) && (
        <p role="alert">Expected two numbers, such as 45.764, 4.8357.</p>
      )}
    </section>
  );
}
