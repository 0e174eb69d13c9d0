import {useState, type FormEvent, type ReactElement} from 'react';
import type {CameraControls, PlacedCode} from '../../standIns/camera';
import {fetchBarcodes} from '../devApi';
import {useDevList} from './useDevList';

const ways = {
  alone: 'Show each code by itself',
  middle: 'Add codes to one frame, in sight',
  above: 'Add codes to one frame, out of sight',
};

export function Camera({camera}: {camera: CameraControls}): ReactElement {
  const [typed, setTyped] = useState('');
  const [way, setWay] = useState<keyof typeof ways>('alone');
  const [frame, setFrame] = useState<PlacedCode[]>([]);
  const barcodes = useDevList(fetchBarcodes, 10_000).rows;
  const matches = barcodes.filter(({label, text}) =>
    `${label} ${text}`.toLowerCase().includes(typed.toLowerCase()),
  );

  function pick(code: PlacedCode): void {
    if (way === 'alone') camera.showFrame([code]);
    else setFrame([...frame, {...code, at: way}]);
  }

  function pickTyped(event: FormEvent): void {
    event.preventDefault();
    pick({text: typed.trim()});
  }

  function showFrame(): void {
    camera.showFrame(frame);
    setFrame([]);
  }

  return (
    <section>
      <h2>Show a barcode to the camera</h2>
      <form className="row" onSubmit={pickTyped}>
        <input
          type="search"
          aria-label="Barcode"
          placeholder="Type a code, or search the demo's"
          value={typed}
          onChange={event => setTyped(event.target.value)}
        />
        <button disabled={!camera.isActive || !typed.trim()}>
          {way === 'alone' ? 'Show' : 'Add'}
        </button>
      </form>
      <div className="barcodes">
        {matches.map(({label, text, symbology}) => (
          <button
            key={label + text}
            disabled={!camera.isActive}
            onClick={() => pick({text, symbology})}>
            {label} <span className="quiet">{text}</span>
          </button>
        ))}
      </div>
      <div className="row">
        <select
          aria-label="How codes are shown"
          value={way}
          onChange={event => setWay(event.target.value as keyof typeof ways)}>
          {Object.entries(ways).map(([value, label]) => (
            <option key={value} value={value}>
              {label}
            </option>
          ))}
        </select>
        {frame.length > 0 && <button onClick={showFrame}>Show all {frame.length}</button>}
      </div>
      <p className="quiet">{statusOf(camera)}</p>
    </section>
  );
}

function statusOf(camera: CameraControls): string {
  if (!camera.isActive) return 'The camera is off. Open a screen that scans.';
  return camera.isTorchOn ? 'The camera and its torch are on.' : 'The camera is on.';
}
