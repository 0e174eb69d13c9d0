import type {ComponentProps, ReactElement} from 'react';
import {BadgedFigure, type Badge} from '../../../components';
import {useFormat} from '../../../i18n/FormatContext';

type Props = ComponentProps<typeof Badge> & {cents: number};

/** The end of a row: a sum of money with its status. */
export function Amount({cents, ...badge}: Props): ReactElement {
  return <BadgedFigure figure={useFormat().money(cents)} badge={badge} />;
}
