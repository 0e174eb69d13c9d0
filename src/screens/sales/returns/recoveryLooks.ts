import type {Recovery, RecoveryKind} from '@draybook/domain';
import type {IconName} from '../../../components';
import type {Tone} from '../../../theme';

export const recoveryIcons: Record<RecoveryKind, IconName> = {
  packaging: 'package-variant',
  cap: 'circle-slice-8',
};

export const recoveryTones: Record<Recovery['status'], Tone> = {
  recorded: 'warning',
  confirmed: 'good',
  rejected: 'bad',
  voided: 'quiet',
};
