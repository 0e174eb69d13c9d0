import type {ReactElement} from 'react';
import type {PermissionName, PermissionStatus} from '../../../src/device/Device';
import type {StandInControls} from '../../standIns';

type Props = {standIns: StandInControls; onChange(): void; onRestart(): void};

const permissionLabels: [PermissionName, string][] = [
  ['camera', 'Camera'],
  ['location', 'Location'],
  ['backgroundLocation', 'Background location'],
];
const statuses: PermissionStatus[] = ['granted', 'denied', 'blocked'];

export function PhoneSettings({standIns, onChange, onRestart}: Props): ReactElement {
  const {network, permissions} = standIns;
  return (
    <section onChange={onChange}>
      <h2>Phone</h2>
      <div className="row">
        <label className="wide">
          <input
            type="checkbox"
            checked={!network.isConnected}
            onChange={event => network.setConnected(!event.target.checked)}
          />
          Airplane mode
        </label>
        <button onClick={onRestart}>Restart the app</button>
      </div>
      {permissionLabels.map(([name, label]) => (
        <div key={name} className="row" role="radiogroup" aria-label={label}>
          <span className="wide">{label}</span>
          {statuses.map(status => (
            <label key={status}>
              <input
                type="radio"
                name={name}
                checked={permissions.statusOf(name) === status}
                onChange={() => permissions.set(name, status)}
              />
              {status}
            </label>
          ))}
        </div>
      ))}
    </section>
  );
}
