import {limits, type Visit} from '@draybook/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Footer,
  ListRow,
  Notice,
  Page,
  RowGroup,
  showDone,
  TextField,
  Tile,
} from '../../components';
import {useDraft, useDraftValue, type Draft} from '../../hooks/useDraft';
import {useGo} from '../../hooks/useGo';
import {useIsForgotten} from '../../hooks/useOpenVisit';
import {useRow, useWorkspace} from '../../hooks/workspace';
import {useFormat} from '../../i18n/FormatContext';
import {Photo} from '../shared/photos/Photo';
import {PhotoSheet} from '../shared/photos/PhotoSheet';
import {ScreenHeader} from '../shared/ScreenHeader';
import {NoLocationNotice} from './NoLocationNotice';
import {StoreTiles} from './StoreTiles';
import {noNotes, useCheckOut, type VisitNotes} from './useCheckOut';
import {useDebtText} from './useDebtText';
import {VisitWork} from './VisitWork';

function NoteField({draft}: {draft: Draft<VisitNotes>}): ReactElement {
  const {t} = useTranslation();
  return (
    <TextField
      multiline
      label={t('customers.notes')}
      placeholder={t('customers.notesHint')}
      maxLength={limits.noteLength}
      value={useDraftValue(draft, notes => notes.note)}
      onChange={note => draft.update(notes => ({...notes, note}))}
    />
  );
}

/** The visit that this person is on. */
export function OpenVisit({visit}: {visit: Visit}): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const checkOut = useCheckOut();
  const isForgotten = useIsForgotten(visit);
  const format = useFormat();
  const {photos} = useWorkspace();
  const customer = useRow('customers', visit.customerId);
  const debt = useDebtText(visit.customerId);
  const draft = useDraft(`visit/${visit.id}`, noNotes);
  const photoId = useDraftValue(draft, notes => notes.photoId);
  const [isCameraOpen, setCameraOpen] = useState(false);

  async function changePhoto(nextId: string | null): Promise<void> {
    draft.update(notes => ({...notes, photoId: nextId}));
    if (photoId) await photos.remove(photoId);
  }

  async function leave(): Promise<void> {
    if (!(await checkOut(visit.id))) return;
    showDone(t('customers.checkedOut'));
    go.back();
  }

  return (
    <Page
      header={
        <ScreenHeader
          title={t('customers.visit')}
          subtitle={t('customers.checkedInAt', {time: format.dateTime(visit.checkInAt)})}
        />
      }
      footer={
        <Footer>
          <Button icon="exit-run" label={t('customers.endVisit')} onPress={leave} />
        </Footer>
      }>
      {isForgotten && (
        <Notice
          tone="warning"
          title={t('customers.noCheckOut')}
          detail={t('customers.forgottenText')}
        />
      )}
      {visit.checkInLat === null && <NoLocationNotice />}
      {customer && (
        <>
          <RowGroup>
            <ListRow
              icon="store"
              title={customer.name}
              detail={debt}
              onPress={() => go.to('Customer', {id: customer.id})}
            />
          </RowGroup>
          <StoreTiles customer={customer}>
            <Tile
              icon="camera"
              tone="good"
              label={t(photoId ? 'photos.retake' : 'photos.photo')}
              onPress={() => setCameraOpen(true)}
            />
          </StoreTiles>
        </>
      )}
      <VisitWork visit={visit} />
      <NoteField draft={draft} />
      {photoId && (
        <>
          <Photo id={photoId} label={t('customers.visitPhoto')} />
          <Button
            variant="plain"
            icon="delete-outline"
            label={t('customers.removePhoto')}
            onPress={() => changePhoto(null)}
          />
        </>
      )}
      {isCameraOpen && (
        <PhotoSheet
          title={t('customers.visitPhoto')}
          onTaken={changePhoto}
          onClose={() => setCameraOpen(false)}
        />
      )}
    </Page>
  );
}
