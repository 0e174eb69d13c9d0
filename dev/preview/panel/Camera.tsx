import {useState, type FormEvent, type ReactElement} from 'react';
import type {CameraControls} from '../../standIns/camera';
import {fetchBarcodes} from '../devApi';
import {useDevList} from './useDevList';

export function Camera({camera}: {camera: CameraControls}): ReactElement {
  const [typed, setTyped] = useState('');
  const barcodes = useDevList(fetchBarcodes, 10_000).rows;
  const matches = barcodes.filter(({label, text}) =>
    `${label} ${text}`.toLowerCase().includes(typed.toLowerCase()),
  );

  function showTyped(event: FormEvent): void {
    event.preventDefault();
    camera.show(typed.trim());
  }

  return (
    <section>
      <h2>Show a barcode to the camera</h2>
      <form className="row" onSubmit={showTyped}>
        <input
          type="search"
          aria-label="Barcode"
          placeholder="Type a code, or search the demo's"
          value={typed}
          onChange={event => setTyped(event.target.value)}
        />
        <button disabled={!camera.isActive || !typed.trim()}>Show</button>
      </form>
      <div className="barcodes">
        {matches.map(({label, text, symbology}) => (
          <button
            key={label + text}
            disabled={!camera.isActive}
            onClick={() => camera.show(text, symbology)}>
            {label} <span className="quiet">{text}</span>
          </button>
        ))}
      </div>
      <p className="quiet">{statusOf(camera)}</p>
    </section>
  );
}

function statusOf(camera: CameraControls): string {
  if (!camera.isActive) return 'The camera is off. Open a screen that scans.';
  return camera.isTorchOn ? 'The camera and its torch are on.' : 'The camera is on.';
}
