import type {VanDay, VanDifference, VanStanding, VanSums} from '@draybook/domain';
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
  /** "6 missing", or "Goods missing" where they are of several units and have no one sum. */
  missing(goods: {missing: number; byUnit: VanSums}): string;
  /** "6 missing", "Carried over" or "Still out". */
  status(day: Pick<VanDay, 'standing' | 'missing' | 'emptiesMissing' | 'byUnit'>): Status;
  /** Where a product's difference went: "2 missing · 3 stayed on the van". */
  causes(line: VanDifference, standing: VanStanding): string;
};

export function useVanWords(): VanWords {
  const {t} = useTranslation();
  const words: VanWords = {
    missing: ({missing, byUnit}) =>
      byUnit.filter(part => part.missing > 0).length > 1
        ? t('reports.vans.goodsMissing')
        : t('reports.vans.missing', {count: missing}),
    status(day) {
      const {standing, missing, emptiesMissing} = day;
      const tone = standingTones[standing];
      if (standing !== 'flagged') return {tone, label: t(`reports.vans.standings.${standing}`)};
      if (missing > 0) return {tone, label: words.missing(day)};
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
  return words;
}
