import {monthBefore, monthUpTo, type Period} from '@draybook/domain';
import {useEffect, useRef, useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, DateField, RadioGroup, Sheet} from '../../components';
import {useToday} from '../../hooks/workspace';
import {useFormat} from '../../i18n/FormatContext';

type Choice = 'everything' | 'thisMonth' | 'lastMonth' | 'dates';

type Props = {
  title: string;
  /** The first is chosen at the start. */
  choices: [Choice, ...Choice[]];
  shareLabel: string;
  disabled?: boolean;
  /** Answers whether it is done. Closing the sheet before that aborts the signal. */
  onShare(period: Partial<Period>, signal: AbortSignal): Promise<boolean>;
  onClose(): void;
  children: ReactNode;
};

/** Asks which days a file should cover. */
export function SharePeriodSheet({
  title,
  choices,
  shareLabel,
  disabled,
  onShare,
  onClose,
  children,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {day, dayWithYear} = useFormat();
  const today = useToday();
  const [choice, setChoice] = useState(choices[0]);
  const [dates, setDates] = useState(monthUpTo(today));
  const sharing = useRef<AbortController>(null);
  useEffect(() => () => sharing.current?.abort(), []);

  const periods = {
    everything: {},
    thisMonth: monthUpTo(today),
    lastMonth: monthBefore(today),
    dates,
  };
  const textOf = ({from, to}: Period): string => `${day(from)} – ${dayWithYear(to)}`;
  const details: Partial<Record<Choice, string>> = {
    thisMonth: textOf(periods.thisMonth),
    lastMonth: textOf(periods.lastMonth),
  };
  const isBackwards = choice === 'dates' && dates.to < dates.from;

  async function share(): Promise<void> {
    sharing.current = new AbortController();
    const {signal} = sharing.current;
    if ((await onShare(periods[choice], signal)) && !signal.aborted) onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <Button
          icon="share-variant"
          label={shareLabel}
          disabled={disabled || isBackwards}
          onPress={share}
        />
      }>
      {children}
      <RadioGroup
        label={t('reports.period.title')}
        options={choices.map(value => ({
          value,
          title: t(`downloads.periods.${value}`),
          detail: details[value],
        }))}
        value={choice}
        onChange={setChoice}
      />
      {choice === 'dates' && (
        <>
          <DateField
            label={t('reports.period.from')}
            value={dates.from}
            onChange={(from: string) => setDates({...dates, from})}
          />
          <DateField
            label={t('reports.period.to')}
            value={dates.to}
            onChange={(to: string) => setDates({...dates, to})}
            error={isBackwards ? t('reports.period.endsBeforeStart') : null}
          />
        </>
      )}
    </Sheet>
  );
}
