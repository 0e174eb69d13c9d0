import {NativeModules, Platform} from 'react-native';

// The native side of react-native-permissions. Names are the last part of the system's.

export const access = {
  statuses: {},
  /** What the user says when asked. By default, no. */
  answers: {},
  asked: [],
};

beforeEach(() => {
  Object.assign(access, {statuses: {}, answers: {}, asked: []});
  setAndroidVersion(34);
});

export function setAndroidVersion(apiLevel) {
  if (Platform.OS === 'android') jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

const nameOf = permission => permission.split('.').at(-1);
const statusOf = permission => access.statuses[nameOf(permission)] ?? 'denied';

/** Android tells that a permission is blocked only when it is asked for. */
function check(permission) {
  const status = statusOf(permission);
  return Platform.OS === 'android' && status === 'blocked' ? 'denied' : status;
}

/** iOS asks only once. */
function request(permission) {
  if (statusOf(permission) === 'denied') {
    const name = nameOf(permission);
    access.asked.push(name);
    access.statuses[name] = access.answers[name] ?? (Platform.OS === 'ios' ? 'blocked' : 'denied');
  }
  return statusOf(permission);
}

const forEach = answer => async permissions =>
  Object.fromEntries(permissions.map(permission => [permission, answer(permission)]));

NativeModules.RNPermissions = {
  check: async permission => check(permission),
  request: async permission => request(permission),
  checkMultiple: forEach(check),
  requestMultiple: forEach(request),
};
