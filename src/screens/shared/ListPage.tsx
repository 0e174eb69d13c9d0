import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Column,
  EmptyState,
  Fab,
  List,
  NoMatch,
  Notice,
  Page,
  SearchField,
  Skeleton,
  type Action,
  type IconName,
  type ListProps,
} from '../../components';
import type {Paging} from '../../hooks/useHistory';
import {useSyncNow} from '../../hooks/useSyncNow';

type Props<Item> = Pick<ListProps<Item>, 'data' | 'renderItem' | 'sectionOf' | 'columns'> & {
  /** A `ListHeader` or a `ScreenHeader`. */
  header: ReactNode;
  search?: {
    value: string;
    onChange(value: string): void;
    placeholder: string;
    trailing?: Required<Action>;
  };
  /** Stands between the search and the rows, such as Chips. */
  above?: ReactNode;
  /** Where the user can't create a record, the text says who can. */
  empty: {icon: IconName; title: string; text: string; action?: Action};
  /** The floating button and, while the list is empty, its call to action. */
  create?: Action | false;
  paging?: Paging;
  /** A `Footer` with the page's main action. */
  footer?: ReactNode;
};

function idOf(item: {id: string | number}): string {
  return String(item.id);
}

/** A whole list screen, with its loading, empty, no-match and offline states. */
export function ListPage<Item extends {id: string | number}>({
  header,
  search,
  above,
  empty,
  create,
  paging,
  footer,
  ...list
}: Props<Item>): ReactElement {
  const {t} = useTranslation();
  const refresh = useSyncNow();
  const hasRows = list.data.length > 0;

  function nothing(): ReactElement | undefined {
    // Without the server, there is no telling whether the list is empty.
    if (paging?.hasFailed) return undefined;
    if (paging?.isLoading) return <Skeleton />;
    if (search?.value.trim()) return <NoMatch />;
    return <EmptyState {...empty} action={create ? {icon: 'plus', ...create} : empty.action} />;
  }

  return (
    <Page
      scroll={false}
      header={header}
      footer={footer}
      fab={(hasRows || paging?.hasFailed) && create && <Fab {...create} />}>
      <List
        {...list}
        {...refresh}
        keyExtractor={idOf}
        header={
          (search || above) && (
            <Column>
              {search && <SearchField {...search} />}
              {above}
            </Column>
          )
        }
        footer={
          paging?.hasFailed && (
            <Notice
              tone="quiet"
              icon="cloud-off-outline"
              title={t('sync.olderNeedConnection')}
              detail={t('sync.tapToRetry')}
              onPress={paging.retry}
            />
          )
        }
        empty={nothing()}
        roomForFab={hasRows && !!create}
        loadingMore={hasRows && paging?.isLoading}
        onEndReached={paging?.loadMore}
      />
    </Page>
  );
}
