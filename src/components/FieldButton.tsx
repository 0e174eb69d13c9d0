import type {ReactElement} from 'react';
import {Keyboard} from 'react-native';
import {FieldFace, type FieldFaceProps} from './FieldFace';
import {Touchable} from './Touchable';

type Props = FieldFaceProps & {label: string; onPress(): void};

/** A field that opens a sheet or a calendar. */
export function FieldButton({label, onPress, ...face}: Props): ReactElement {
  function open(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Touchable
      label={label}
      aria-valuetext={face.text ?? face.placeholder}
      disabled={face.disabled}
      onPress={open}>
      <FieldFace {...face} />
    </Touchable>
  );
}
