import type {ReactElement} from 'react';
import {Activity} from './Activity';
import {Camera} from './Camera';
import {PhoneSettings} from './PhoneSettings';
import {Roles} from './Roles';
import {Texts} from './Texts';

type Props = {phone: Window; onChange(): void};

export function Panel({phone, onChange}: Props): ReactElement {
  return (
    <>
      <h1>Draybook preview</h1>
      <Roles signInAs={phone.signInAs} />
      <Camera camera={phone.standIns.camera} />
      <PhoneSettings standIns={phone.standIns} onChange={onChange} onRestart={phone.restartApp} />
      <Activity standIns={phone.standIns} />
      <Texts />
    </>
  );
}
