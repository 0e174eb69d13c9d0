import type {ReactElement} from 'react';
import {fetchTexts} from '../devApi';
import {useDevList} from './useDevList';

export function Texts(): ReactElement {
  const {rows, hasFailed} = useDevList(fetchTexts, 2000);
  const latest = rows.toSorted((a, b) => b.at.localeCompare(a.at)).slice(0, 5);
  return (
    <section>
      <h2>Texts sent</h2>
      {hasFailed && <p role="alert">The dev server at {DEV_SERVER_URL} doesn't answer.</p>}
      {latest.length === 0 && <p className="quiet">None yet.</p>}
      {latest.map(({to, body, at}, index) => (
        <div key={index}>
          <p className="quiet">
            {to} · {new Date(at).toLocaleTimeString()}
          </p>
          <p>{body}</p>
        </div>
      ))}
    </section>
  );
}
