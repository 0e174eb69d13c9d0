import {approvables, type ApprovalKind, type Rows} from '@draybook/domain';
import type {ComponentProps, ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Card,
  Divider,
  Footer,
  ListRow,
  Page,
  Row,
  Text,
  type Action,
  type MenuAction,
} from '../../../components';
import {sendingOf} from '../../../features/approvals';
import {useGo} from '../../../hooks/useGo';
import {useSyncNow} from '../../../hooks/useSyncNow';
import {useName, useRole} from '../../../hooks/workspace';
import {useFormat} from '../../../i18n/FormatContext';
import {ScreenHeader} from '../ScreenHeader';
import {DecisionFooter} from './DecisionFooter';
import {DecisionNotice} from './DecisionNotice';

type Props<Kind extends ApprovalKind> = Pick<
  ComponentProps<typeof DecisionFooter>,
  'approval' | 'approveLabel' | 'obstacle'
> & {
  kind: Kind;
  row: Rows[Kind];
  customerId: string;
  title: string;
  subtitle?: string;
  /** Stands beside the customer's name, such as a Badge. */
  status?: ReactNode;
  /** What the sender can do after the decision. */
  nextStep?: Action | false;
  menu?: (MenuAction | false)[];
  children: ReactNode;
};

/** The frame of a record that needs a decision: its customer, its sender and the decision. */
export function DecisionPage<Kind extends ApprovalKind>({
  kind,
  row,
  customerId,
  title,
  subtitle,
  status,
  nextStep,
  menu,
  children,
  ...deciding
}: Props<Kind>): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const format = useFormat();
  const {roles, isWaiting} = approvables[kind];
  const mayDecide = roles.includes(useRole()) && isWaiting(row);
  const {senderId, sentAt} = sendingOf(row);

  return (
    <Page
      {...useSyncNow()}
      header={<ScreenHeader title={title} subtitle={subtitle} menu={menu} />}
      footer={
        mayDecide ? (
          <DecisionFooter kind={kind} id={row.id} onDecided={go.back} {...deciding} />
        ) : (
          <Footer>
            {nextStep && <Button variant="soft" {...nextStep} />}
            <Button label={t('kit.done')} onPress={go.back} />
          </Footer>
        )
      }>
      <Card>
        <ListRow
          icon="store"
          title={useName('customers', customerId)}
          trailing={status}
          onPress={() => go.to('Customer', {id: customerId})}
        />
        <Divider />
        <Row justify="space-between" wrap>
          <Text variant="detail">{useName('members', senderId)}</Text>
          <Text variant="detail">{format.dateTime(sentAt)}</Text>
        </Row>
      </Card>
      <DecisionNotice decision={row} />
      {children}
    </Page>
  );
}
