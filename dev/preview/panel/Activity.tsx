import type {ReactElement} from 'react';
import type {StandInControls} from '../../standIns';
import type {Shared} from '../../standIns/share';

function save({name, mimeType, bytes}: Extract<Shared, {kind: 'download'}>): void {
  const href = URL.createObjectURL(new Blob([bytes], {type: mimeType}));
  Object.assign(document.createElement('a'), {href, download: name}).click();
}

export function Activity({standIns}: {standIns: StandInControls}): ReactElement {
  const buzz = standIns.buzzes.at(-1);
  const url = standIns.openedUrls.at(-1);
  const share = standIns.shared.at(-1);
  return (
    <section>
      <h2>Last buzz, link and share</h2>
      {!buzz && !url && !share && <p className="quiet">None yet.</p>}
      {buzz && (
        <p>
          Buzz {standIns.buzzes.length}: {buzz}
        </p>
      )}
      {url && <p>Opened {url}</p>}
      {share?.kind === 'download' && <button onClick={() => save(share)}>Save {share.name}</button>}
      {share && share.kind !== 'download' && (
        <details open>
          <summary>{share.kind === 'text' ? share.title : share.name}</summary>
          <pre>{share.kind === 'text' ? share.message : share.content}</pre>
        </details>
      )}
    </section>
  );
}
