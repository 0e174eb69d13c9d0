import {clientsOf} from '../../dev/client';

const started = [];

const control = (method, path) => fetch(`${process.env.TEST_RELEASES_URL}/${path}`, {method});

afterEach(() => Promise.all(started.splice(0).map(id => control('DELETE', id))));

/**
 * Today's server on the database of a release, with a client for each role. `storage` is what each
 * role's phone held, and `ids` names the records. See `tests/releases/`.
 */
export async function upgradedFrom(release) {
  const answer = await control('POST', release);
  const {id, url, logins, message, ...rest} = JSON.parse(await answer.text());
  if (!answer.ok) throw new Error(message);
  started.push(id);
  return {...clientsOf(url, logins), ...rest};
}

/** For `openPhone`: the app opens on this storage, with no signal. */
export function updatedInACellar(stored) {
  return ({storage, line, network}) => {
    for (const [key, text] of Object.entries(stored)) storage.entries.set(key, text);
    line.isCut = true;
    network.setConnected(false);
  };
}
