import type {ReactElement} from 'react';
import {Column, Text} from '../../../components';
import {useFormat} from '../../../i18n/FormatContext';
import type {Tone} from '../../../theme';

type Props = {cents: number; note?: {label: string; tone: Tone}};

/** The money at the end of a row, with a word under it. */
export function Amount({cents, note}: Props): ReactElement {
  const format = useFormat();
  return (
    <Column gap={0} align="flex-end">
      <Text variant="strong">{format.money(cents)}</Text>
      {note && (
        <Text variant="detail" tone={note.tone}>
          {note.label}
        </Text>
      )}
    </Column>
  );
}
