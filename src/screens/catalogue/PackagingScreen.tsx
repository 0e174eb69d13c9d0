import type {CapType, PackagingType} from '@draybook/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge, Chips, ListRow, RowGroup} from '../../components';
import {useGo} from '../../hooks/useGo';
import {useByName} from '../../hooks/workspace';
import {useFormat} from '../../i18n/FormatContext';
import {ListHeader} from '../shared/ListHeader';
import {ListPage} from '../shared/ListPage';

const kinds = {
  packagingTypes: {
    icon: 'package-variant',
    form: 'PackagingTypeForm',
    create: 'catalogue.newPackagingType',
  },
  capTypes: {icon: 'circle-slice-8', form: 'CapTypeForm', create: 'catalogue.newCapType'},
} as const;

const tables = ['packagingTypes', 'capTypes'] as const;

function isArchived(type: PackagingType | CapType): boolean {
  return 'archived' in type && type.archived;
}

export function PackagingScreen(): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const format = useFormat();
  const [table, setTable] = useState<(typeof tables)[number]>('packagingTypes');
  const types: (PackagingType | CapType)[] = useByName(table);
  const {icon, form, create} = kinds[table];

  return (
    <ListPage
      header={<ListHeader title={t('catalogue.packagingAndCaps')} />}
      above={
        <Chips
          options={tables.map(value => ({value, label: t(`catalogue.${value}.title`)}))}
          value={table}
          onChange={setTable}
        />
      }
      data={types.filter(type => !isArchived(type)).concat(types.filter(isArchived))}
      renderItem={type => (
        <RowGroup>
          <ListRow
            icon={icon}
            title={type.name}
            detail={
              'depositCents' in type
                ? t('catalogue.depositOf', {amount: format.money(type.depositCents)})
                : null
            }
            tone={isArchived(type) ? 'quiet' : undefined}
            trailing={
              isArchived(type) ? <Badge tone="quiet" label={t('catalogue.archived')} /> : undefined
            }
            onPress={() => go.to(form, {initial: {id: type.id}})}
          />
        </RowGroup>
      )}
      empty={{icon, title: t(`catalogue.${table}.none`), text: t(`catalogue.${table}.noneText`)}}
      create={{label: t(create), onPress: () => go.to(form, {})}}
    />
  );
}
