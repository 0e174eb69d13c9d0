import {dayOf, field, monthUpTo, paperTables, type Period} from '@draybook/domain';
import {z} from 'zod';
import {companyOf} from '../accounts/companies';
import {asFile, openPeriod} from '../http/download';
import type {Routes} from '../http/Routes';
import {languageOf, languages} from '../languages';
import {inScope} from '../reports/scope';
import {pdfOf} from './template/pdfOf';
import {wordingFor} from './wording';
import {writePaper} from './writePaper';

const schema = {
  summary: "A record's paper as a PDF. A store's is its statement, by default for this month",
  params: z.object({table: z.enum(paperTables), id: field.id}),
  querystring: openPeriod.safeExtend({
    language: z.enum(languages).optional().describe('By default the first of Accept-Language'),
  }),
};

function periodOf({from, to}: Partial<Period>, today: string): Period {
  if (!from) return monthUpTo(to ?? today);
  return {from, to: to ?? (from > today ? from : today)};
}

export const paperRoutes: Routes = async (server, services) => {
  server.get('/papers/:table/:id', {schema}, async ({caller, params, query, headers}, reply) => {
    const language = query.language ?? languageOf(headers['accept-language']);
    const wording = wordingFor(caller, language);
    const period = periodOf(query, dayOf(services.clock(), caller.timeZone));
    const paper = await inScope(services, caller, period, scope =>
      writePaper(scope, caller, params, wording),
    );
    const pdf = await pdfOf(paper, await companyOf(services.db, caller.orgId), wording.words);
    return asFile(reply, `${paper.title} ${paper.reference}`, 'pdf').send(pdf);
  });
};
