import {printedForm, type Pack, type Product} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Column, IconButton, Row, Text} from '../../../components';
import {withoutStray, withStrayCounted, type Count} from '../../../features/count';
import {useDraftValue, type Draft} from '../../../hooks/useDraft';
import {useName} from '../../../hooks/workspace';
import {makeStyles, space} from '../../../theme';
import {MatchSheet} from './MatchSheet';

type Props<Value> = {
  draft: Draft<Value>;
  mayAdd: boolean;
  /** The products that an unknown code can be matched to. */
  candidates(): Product[];
  expectedOf(productId: string): number;
  isMatching: boolean;
  onMatching(isMatching: boolean): void;
  onSettled(): void;
};

/** The oldest scan that wasn't counted. It stays in sight until the user deals with it. */
export function Strays<Value extends Count>({draft, ...props}: Props<Value>): ReactElement | null {
  const {t} = useTranslation();
  const styles = useStyles();
  const strays = useDraftValue(draft, count => count.strays);
  const [stray] = strays;
  const name = useName('products', stray?.kind === 'known' ? stray.productId : null);
  if (!stray) return null;

  const {key} = stray;
  const times = strays.filter(each => each.key === key).length;

  function settle(pack: Pack | null): void {
    draft.update(count =>
      pack
        ? withStrayCounted(count, key, pack, props.expectedOf(pack.productId))
        : withoutStray(count, key),
    );
    props.onSettled();
  }

  return (
    <Row gap={space.xs} style={styles.notice}>
      <Column grow gap={0}>
        <Text role="alert" variant="strong" numberOfLines={2}>
          {stray.kind === 'known' ? name : printedForm(key)}
        </Text>
        <Text variant="detail">{t(`counting.stray.${stray.kind}`, {count: times})}</Text>
      </Column>
      {stray.kind === 'unknown' && (
        <Button compact label={t('counting.match')} onPress={() => props.onMatching(true)} />
      )}
      {stray.kind === 'known' && props.mayAdd && (
        <Button
          compact
          label={t('counting.addExtra')}
          onPress={() => settle({productId: stray.productId, units: stray.units})}
        />
      )}
      <IconButton
        icon="close"
        tone="quiet"
        label={t('counting.leaveOut')}
        onPress={() => settle(null)}
      />
      {props.isMatching && (
        <MatchSheet
          barcode={printedForm(key)}
          products={props.candidates()}
          onMatch={settle}
          onClose={() => props.onMatching(false)}
        />
      )}
    </Row>
  );
}

const useStyles = makeStyles(({colors}) => ({
  notice: {
    paddingVertical: space.sm,
    paddingLeft: space.page,
    paddingRight: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.edge.warning,
    backgroundColor: colors.tint.warning,
  },
}));
