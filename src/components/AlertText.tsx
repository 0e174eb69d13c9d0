import type {ComponentProps, ReactElement} from 'react';
import {Text} from './Text';
import {useAnnouncement} from './useAnnouncement';

type Props = Omit<ComponentProps<typeof Text>, 'children' | 'role'> & {children: string};

/** Text that a screen reader says at once. On a phone, the role alone doesn't do that. */
export function AlertText(props: Props): ReactElement {
  useAnnouncement(props.children);
  return <Text role="alert" {...props} />;
}
