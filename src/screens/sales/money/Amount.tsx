import type {ComponentProps, ReactElement} from 'react';
import {Badge, Column, Text} from '../../../components';
import {useFormat} from '../../../i18n/FormatContext';
import {space} from '../../../theme';

type Props = ComponentProps<typeof Badge> & {cents: number};

/** The end of a row: a sum of money over its status. */
export function Amount({cents, ...badge}: Props): ReactElement {
  return (
    <Column gap={space.xs} align="flex-end">
      <Text variant="strong">{useFormat().money(cents)}</Text>
      <Badge {...badge} />
    </Column>
  );
}
