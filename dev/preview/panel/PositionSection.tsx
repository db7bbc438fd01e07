import {
  DEFAULT_POSITION,
  getPositionSwitch,
  setPositionSwitch,
  type PositionSwitch,
} from '../switches';

const POSITIONS: Record<string, PositionSwitch> = {
  Lyon: DEFAULT_POSITION,
  Paris: { lat: 48.8566, lng: 2.3522 },
  'Permission denied': 'denied',
  'No GPS signal': 'unavailable',
};

export default function PositionSection() {
  return (
    <section>
      <h2>Location</h2>
      <label className="row">
        Position
        <select
          defaultValue={JSON.stringify(getPositionSwitch())}
          onChange={event =>
            setPositionSwitch(JSON.parse(event.target.value) as PositionSwitch)
          }
        >
          {Object.entries(POSITIONS).map(([label, position]) => (
            <option key={label} value={JSON.stringify(position)}>
              {label}
            </option>
          ))}
        </select>
      </label>
    </section>
  );
}
