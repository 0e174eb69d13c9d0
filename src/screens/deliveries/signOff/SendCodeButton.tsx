import {useState, type ComponentProps, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ConfirmSheet} from '../../../components';
import {useSettings} from '../../../context/SettingsProvider';
import {useOutcome} from '../../../hooks/useOutcome';
import {useProblemText} from '../../../hooks/useProblemText';
import {useRow, useWorkspace} from '../../../hooks/workspace';
import {useSendCodeMutation} from '../../../services/deliveryApi';
import type {Problem} from '../../../services/problems';
import {PhotoSignOffSheet} from './PhotoSignOffSheet';
import {useNotTaken} from './useNotTaken';

type Props = Omit<ComponentProps<typeof Button>, 'onPress'> & {deliveryId: string; onSent(): void};

/** When no code goes out, it says why and offers the photo. */
export function SendCodeButton({deliveryId, onSent, ...button}: Props): ReactElement {
  const {t} = useTranslation();
  const textOf = useProblemText();
  const {sync} = useWorkspace();
  const sentBefore = useRow('deliveries', deliveryId)?.codeSentAt;
  const outcomeOf = useOutcome('deliveries', deliveryId);
  const {language} = useSettings();
  const [sendCode] = useSendCodeMutation();
  const {draft, notTaken} = useNotTaken(deliveryId);
  const [problem, setProblem] = useState<Problem | null>(null);
  const [isTakingPhoto, setTakingPhoto] = useState(false);

  async function send(): Promise<void> {
    // A van sale may still be in the outbox, and the server can't text about what it doesn't know.
    if (!(await sync.now())) return setProblem({code: 'unreachable'});
    const {error} = await sendCode({id: deliveryId, language, notTaken});
    const outcome = await outcomeOf(
      error,
      row => row.status === 'code_sent' && row.codeSentAt !== sentBefore,
    );
    setProblem(outcome.problem);
    if (outcome.problem || !outcome.isSynced) return;
    draft.discard();
    onSent();
  }

  return (
    <>
      <Button {...button} onPress={send} />
      {problem && (
        <ConfirmSheet
          title={t('deliveries.code.notSent')}
          text={textOf(problem).title}
          confirmLabel={t('deliveries.photo.signOff')}
          cancelLabel={t('kit.close')}
          onConfirm={() => {
            setProblem(null);
            setTakingPhoto(true);
          }}
          onClose={() => setProblem(null)}
        />
      )}
      {isTakingPhoto && (
        <PhotoSignOffSheet deliveryId={deliveryId} onClose={() => setTakingPhoto(false)} />
      )}
    </>
  );
}
