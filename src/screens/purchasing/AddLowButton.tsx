import type {Suggestions} from '@draybook/domain';
import {useEffect, useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Notice, showProblem} from '../../components';
import {useShowProblem} from '../../hooks/useSend';
import {onlineApi} from '../../services/onlineApi';
import type {Problem} from '../../services/problems';

type Parties = {supplierId: string; warehouseId: string};

const {useLazySuggestionsQuery} = onlineApi.injectEndpoints({
  endpoints: build => ({
    suggestions: build.query<Suggestions, Parties>({
      query: ({supplierId, warehouseId}) => ({
        url: `/suppliers/${supplierId}/suggestions`,
        params: {warehouseId},
      }),
    }),
  }),
});

type Props = Partial<Parties> & {
  /** Returns how many lines it added. */
  onSuggested(suggestions: Suggestions): number;
};

export function AddLowButton(props: Props): ReactElement {
  const {supplierId, warehouseId} = props;
  const {t} = useTranslation();
  const toast = useShowProblem();
  const [ask] = useLazySuggestionsQuery();
  const [whyNothing, setWhyNothing] = useState<string | null>(null);
  // The form can change while the server answers.
  const latest = useRef(props);
  latest.current = props;

  useEffect(() => setWhyNothing(null), [supplierId, warehouseId]);

  function reasonOf({productCount, lines, coverDays}: Suggestions): string {
    if (productCount === 0) return t('buying.noUsualProducts');
    return lines.length > 0
      ? t('buying.allLowAdded')
      : t('buying.nothingLowText', {count: coverDays});
  }

  async function add(): Promise<void> {
    if (!supplierId || !warehouseId) return showProblem(t('purchasing.chooseParties'));
    const {data, error} = await ask({supplierId, warehouseId});
    if (error || !data) return toast(error as Problem);
    const now = latest.current;
    if (now.supplierId === supplierId && now.warehouseId === warehouseId)
      setWhyNothing(now.onSuggested(data) > 0 ? null : reasonOf(data));
  }

  return (
    <>
      <Button
        compact
        variant="soft"
        icon="playlist-plus"
        label={t('buying.addLow')}
        onPress={add}
      />
      {!!whyNothing && <Notice tone="quiet" title={t('buying.nothingLow')} detail={whyNothing} />}
    </>
  );
}
