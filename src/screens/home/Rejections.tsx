import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../components';
import {selectRejections} from '../../features/rejections';
import {useGo} from '../../hooks/useGo';
import {useAppSelector, useWorkspace} from '../../hooks/workspace';

const screens = {
  customers: 'Customer',
  ious: 'Iou',
  recoveries: 'Recovery',
  vanLoads: 'VanLoad',
} as const;

export function Rejections(): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const {userId} = useWorkspace();
  const rejections = useAppSelector(state => selectRejections(state, userId));
  return (
    <>
      {rejections.map(({kind, id, name, reason}) => (
        <Notice
          key={id}
          tone="bad"
          icon="close-circle"
          title={t(`home.rejected.${kind}`, {name})}
          detail={reason}
          onPress={() => go.to(screens[kind], {id})}
        />
      ))}
    </>
  );
}
