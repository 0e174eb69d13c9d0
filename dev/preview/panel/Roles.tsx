import {useState, type ReactElement} from 'react';
import {demoRoles, type DemoRole} from '../phoneWindow';

export function Roles({signInAs}: Pick<Window, 'signInAs'>): ReactElement {
  const [problem, setProblem] = useState('');

  function choose(role: DemoRole): void {
    setProblem('');
    signInAs(role).catch((error: Error) => setProblem(`Could not sign in: ${error.message}`));
  }

  return (
    <section>
      <h2>Sign in as</h2>
      <div className="row">
        {demoRoles.map(role => (
          <button key={role} className="role" onClick={() => choose(role)}>
            {role}
          </button>
        ))}
      </div>
      <p className="quiet">The newcomer manages an empty company.</p>
      {problem && <p role="alert">{problem}</p>}
    </section>
  );
}
