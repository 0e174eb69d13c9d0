import type {DamageNote} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Card, Footer, KeyValue, Page, SectionTitle} from '../../components';
import {useGo} from '../../hooks/useGo';
import {useName} from '../../hooks/workspace';
import {ComparedLines} from '../shared/counting/ComparedLines';
import {PostedHead} from '../shared/PostedHead';
import {ScreenHeader} from '../shared/ScreenHeader';
import {WithRecord} from '../shared/WithRecord';

function DamageNotePage({note}: {note: DamageNote}): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  return (
    <Page
      header={<ScreenHeader title={t('stock.damage.title')} />}
      footer={
        <Footer>
          <Button label={t('kit.done')} onPress={go.back} />
        </Footer>
      }>
      <PostedHead document={note} place={useName('warehouses', note.warehouseId)} />
      <Card>
        <KeyValue label={t('kit.reason')} value={note.reason} />
        <KeyValue label={t('stock.damage.by')} value={useName('members', note.createdBy)} />
      </Card>
      <SectionTitle title={t(`stock.moveKinds.${note.action}`)} />
      <ComparedLines
        lines={note.lines.map(line => ({...line, qty: null, qtyExpected: line.qty}))}
      />
    </Page>
  );
}

export function DamageNoteScreen({id}: {id: string}): ReactElement {
  return (
    <WithRecord table="damageNotes" id={id}>
      {note => <DamageNotePage note={note} />}
    </WithRecord>
  );
}
