import type {ManagerNotice} from '@draybook/domain';
import {sql} from 'kysely';
import {companyOf} from '../../accounts/companies';
import {wireRow} from '../../database/wireRow';
import {documentTables} from '../../outbox/documentNumbers';
import {during} from '../../reports/scope';
import {sharing} from '../../sync/access';
import {time} from '../csv';
import {csvFile, type FilesOf} from '../CsvFile';
import {allOf, numberIn, queried, type Source} from '../sources';
import {customerColumns} from './columns';

const company: Source<Awaited<ReturnType<typeof companyOf>>> = async function* ({db, orgId}) {
  yield [await companyOf(db, orgId)];
};

const notices = queried<{notice: ManagerNotice; number: string}>(scope => {
  const cases = documentTables.map(
    table => sql`when ${table} then ${numberIn(table, 'own.documentId')}`,
  );
  // A delivery has its order's id, and goes by its number.
  const number = sql`case document_table ${sql.join(cases, sql` `)} else ${numberIn('orders', 'own.documentId')} end`;
  return sql`
    select json_build_object('notice', ${wireRow(sharing.notices.fields)}, 'number', ${number}) as row
    from notices as own where ${during(scope, 'createdAt')} order by created_at, id`;
});

export const companyFiles: FilesOf<'members' | 'receivingSettings' | 'notices'> = {
  members: [
    csvFile('company', company, () => ({
      Name: row => row.name,
      Address: row => row.address,
      Country: row => row.country,
      'Tax number': row => row.taxNumber,
      Currency: row => row.currency,
      'Time zone': row => row.timeZone,
    })),
    csvFile('people', allOf('members', 'name'), () => ({
      Name: row => row.name,
      Role: row => row.role,
      Administrator: row => row.isAdmin,
      Active: row => row.active,
    })),
  ],
  receivingSettings: [
    csvFile('settings', allOf('receivingSettings', 'id'), () => ({
      'Least days of shelf life': row => row.shelfLifeDays,
    })),
  ],
  notices: [
    csvFile('notices', notices, names => ({
      Time: ({notice}) => time(notice.createdAt),
      Matter: ({notice}) => notice.matter.kind,
      Document: ({number}) => number,
      'Caused by': ({notice}) => names.person(notice.createdBy),
      ...customerColumns(names, ({notice}) => notice.customerId),
      Warehouse: ({notice}) => names.warehouse(notice.warehouseId),
      'Seen by': ({notice}) => names.person(notice.seenBy),
    })),
  ],
};
