import type {Approval, ApprovalKind} from '@draybook/domain';
import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Footer, ReasonSheet, showDone} from '../../../components';
import {useIsOnline} from '../../../hooks/workspace';
import type {Problem} from '../../../services/problems';
import {useDecide} from './useDecide';

type Props = {
  kind: ApprovalKind;
  id: string;
  /** What the approver set on the screen, such as a limit or the scanned counts. */
  approval?: Approval;
  approveLabel?: string;
  /** Why it can't be approved yet. It can still be rejected. */
  obstacle?: string | null;
  /** Shows why approving failed in its place on the screen. Without it, a toast does. */
  onProblem?(problem: Problem): void;
  onDecided(isApproved: boolean): void;
};

export function DecisionFooter({
  kind,
  id,
  approval,
  approveLabel,
  obstacle,
  onProblem,
  onDecided,
}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const decide = useDecide(kind, id);
  const [isRejecting, setRejecting] = useState(false);
  const hindrance = isOnline ? obstacle : t('approvals.connectionNeeded');

  function finish(isApproved: boolean): void {
    setRejecting(false);
    showDone(isApproved ? t('approvals.approved', {context: kind}) : t('approvals.rejected'));
    // On a slow line the approver may have moved on, and going back would close another screen.
    if (navigation.isFocused()) onDecided(isApproved);
  }

  async function approve(): Promise<void> {
    if (await decide.approve(approval, onProblem)) finish(true);
  }

  async function reject(reason: string): Promise<void> {
    if (await decide.reject(reason)) finish(false);
  }

  return (
    <>
      <Footer reason={hindrance}>
        <Button
          variant="soft"
          label={t('approvals.reject')}
          disabled={!isOnline}
          onPress={() => setRejecting(true)}
        />
        <Button
          icon="check"
          label={approveLabel ?? t('approvals.approve')}
          disabled={!!hindrance}
          onPress={approve}
        />
      </Footer>
      {isRejecting && (
        <ReasonSheet
          danger
          title={t('approvals.rejectQuestion')}
          text={t('approvals.rejectText')}
          confirmLabel={t('approvals.reject')}
          onConfirm={reject}
          onClose={() => setRejecting(false)}
        />
      )}
    </>
  );
}
