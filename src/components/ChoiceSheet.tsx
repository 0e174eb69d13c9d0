import {useCallback, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {radius, space} from '../theme';
import {Button, type Action} from './Button';
import {Card} from './Card';
import {Icon} from './Icon';
import {List} from './List';
import {ListRow} from './ListRow';
import {NoMatch} from './NoMatch';
import {SearchField} from './SearchField';
import {SheetFrame} from './SheetFrame';
import {Text} from './Text';
import {useSearch} from './useSearch';

export type Choice = {
  id: string;
  title: string;
  detail?: string | null; /** Found by the search but not shown, such as a barcode. */
  keywords?: string | null;
};

export type ChoiceSheetProps = {
  title: string;
  options: readonly Choice[];
  value?: string | null;
  /** Called just after `onClose`, unless the sheet stays open. */
  onPick(id: string): void;
  onClose(): void;
  searchPlaceholder?: string;
  /** What to say when there are no options at all. */
  emptyText?: string;
  /** A way to add the option that is missing. The sheet closes first. */
  create?: Action;
  /** For picking several in a row, until Done. */
  staysOpen?: boolean;
};

export function ChoiceSheet({
  title,
  options,
  value,
  onPick,
  onClose,
  searchPlaceholder,
  emptyText,
  create,
  staysOpen,
}: ChoiceSheetProps): ReactElement {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  const matches = useSearch(options, query, wordsOf);

  const renderOption = useCallback(
    ({id, title: name, detail}: Choice): ReactElement => {
      const isChosen = id === value;
      return (
        <Card
          tone={isChosen ? 'accent' : undefined}
          style={styles.option}
          onPress={() => {
            if (staysOpen) setQuery('');
            else onClose();
            onPick(id);
          }}>
          <ListRow
            title={name}
            detail={detail}
            trailing={isChosen && <Icon name="check" tone="accent" />}
          />
        </Card>
      );
    },
    [value, staysOpen, onClose, onPick],
  );

  function footer(): ReactElement | undefined {
    if (staysOpen) return <Button label={t('kit.done')} onPress={onClose} />;
    return (
      create && (
        <Button
          variant="soft"
          icon={create.icon ?? 'plus'}
          label={create.label}
          onPress={() => {
            onClose();
            create.onPress();
          }}
        />
      )
    );
  }

  return (
    <SheetFrame tall title={title} onClose={onClose} footer={footer()}>
      {options.length > 0 && (
        <View style={styles.search}>
          <SearchField
            value={query}
            onChange={setQuery}
            placeholder={searchPlaceholder ?? t('kit.search')}
          />
        </View>
      )}
      <List
        data={matches}
        keyExtractor={idOf}
        renderItem={renderOption}
        empty={
          options.length > 0 ? (
            <NoMatch />
          ) : (
            <Text tone="quiet" align="center" style={styles.empty}>
              {emptyText ?? t('kit.noOptions')}
            </Text>
          )
        }
      />
    </SheetFrame>
  );
}

function idOf(choice: Choice): string {
  return choice.id;
}

function wordsOf({title, detail, keywords}: Choice): string {
  return [title, detail, keywords].join(' ');
}

const styles = StyleSheet.create({
  search: {paddingHorizontal: space.page, paddingTop: space.xs},
  option: {paddingVertical: space.sm, borderRadius: radius.button},
  empty: {padding: space.lg},
});
