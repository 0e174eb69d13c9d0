import {demoRoles} from '../../preview/phoneWindow';
import type {Shot} from '../Shot';

/** What each person sees on opening the app. */
export const shots: Shot[] = [
  {name: 'signed-out', role: null},
  ...demoRoles.map(role => ({name: role, role})),
];
