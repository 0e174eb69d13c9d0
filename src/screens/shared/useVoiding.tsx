import {stands, type Entity, type Payloads, type Voiding} from '@draybook/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as newId} from 'uuid';
import {ReasonSheet, type MenuAction} from '../../components';
import {useSend} from '../../hooks/useSend';
import {useMay} from '../../hooks/workspace';

type VoidCommand = Extract<Entity, `${string}Void`>;

/** A record's menu action that voids it, for those who may, and the sheet that asks why. */
export function useVoiding<Name extends VoidCommand>(
  entity: Name,
  document: Voiding,
  target: Omit<Payloads[Name], 'id' | 'reason'>,
): {action: MenuAction | false; sheet: ReactElement | false} {
  const {t} = useTranslation();
  const send = useSend();
  const [isAsking, setAsking] = useState(false);
  const mayVoid = useMay(entity) && stands(document);
  const words = `corrections.${entity as VoidCommand}` as const;

  async function makeVoid(reason: string): Promise<void> {
    if (await send(entity, {...target, id: newId(), reason} as Payloads[Name])) setAsking(false);
  }

  return {
    action: mayVoid && {
      icon: 'cancel',
      danger: true,
      label: t(`${words}.title`),
      onPress: () => setAsking(true),
    },
    sheet: isAsking && (
      <ReasonSheet
        danger
        title={t(`${words}.title`)}
        text={t(`${words}.text`)}
        confirmLabel={t(`${words}.confirm`)}
        onConfirm={makeVoid}
        onClose={() => setAsking(false)}
      />
    ),
  };
}
