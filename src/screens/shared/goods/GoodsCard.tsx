import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge, Card, Column, Divider, ListRow, Row, Text, type IconName} from '../../../components';
import {useToday} from '../../../hooks/workspace';
import {useFormat} from '../../../i18n/FormatContext';
import type {Tone} from '../../../theme';
import {useGoodsSummary} from './useGoodsSummary';
import {useWayText} from './useWayText';

type Props = {
  icon: IconName;
  title: string;
  number: string | null;
  createdAt: string;
  standing: string;
  tone: Tone;
  fromId: string;
  toId: string;
  lines: readonly {productId: string; qty: number}[];
  onPress?(): void;
  children?: ReactNode;
};

/** Goods that go from one place to another: a transfer, a van load or an unload. */
export function GoodsCard({icon, title, standing, tone, ...props}: Props): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const day = format.dayOf(props.createdAt);
  const when = day === useToday() ? format.time(props.createdAt) : format.day(day);
  return (
    <Card onPress={props.onPress}>
      <ListRow
        icon={icon}
        tone={tone}
        title={title}
        detail={`${props.number ?? t('sync.waitingToSend')} · ${when}`}
        trailing={<Badge tone={tone} label={standing} />}
      />
      <Divider />
      <Row align="flex-start">
        <Column grow>
          <Text variant="detail">{useWayText(props.fromId, props.toId)}</Text>
        </Column>
        <Text variant="detailStrong" tone="text">
          {useGoodsSummary(props.lines).title}
        </Text>
      </Row>
      {props.children}
    </Card>
  );
}
