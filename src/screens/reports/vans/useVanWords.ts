import type {VanDay, VanDifference, VanStanding} from '@draybook/domain';
import {useTranslation} from 'react-i18next';
import type {Tone} from '../../../theme';

export const standingTones: Record<VanStanding, Tone> = {
  flagged: 'bad',
  unloading: 'warning',
  out: 'accent',
  balanced: 'good',
};

type Status = {label: string; tone: Tone};

type VanWords = {
  /** "6 missing", "Carried over" or "Still out". */
  status(day: Pick<VanDay, 'standing' | 'missing' | 'emptiesMissing'>): Status;
  /** Where a product's difference went: "2 missing · 3 stayed on the van". */
  causes(line: VanDifference, standing: VanStanding): string;
};

export function useVanWords(): VanWords {
  const {t} = useTranslation();
  return {
    status({standing, missing, emptiesMissing}) {
      const tone = standingTones[standing];
      if (standing !== 'flagged') return {tone, label: t(`reports.vans.standings.${standing}`)};
      if (missing > 0) return {tone, label: t('reports.vans.missing', {count: missing})};
      if (emptiesMissing > 0)
        return {tone, label: t('vans.report.emptiesMissing', {count: emptiesMissing})};
      return {tone: 'quiet', label: t('vans.report.carriedOver')};
    },
    causes({missing, stayed}, standing) {
      const isOpen = standing === 'out' || standing === 'unloading';
      const parts = [
        missing > 0 && t('reports.vans.missing', {count: missing}),
        missing < 0 && t('reports.vans.found', {units: -missing}),
        stayed > 0 && t(isOpen ? 'reports.vans.onBoard' : 'reports.vans.stayed', {count: stayed}),
        stayed < 0 && t('reports.vans.fromEarlier', {units: -stayed}),
      ];
      return parts.filter(Boolean).join(' · ');
    },
  };
}
