import {field} from '@draybook/domain';
import {getCountries} from 'libphonenumber-js';
import {z} from 'zod';

export const password = z.string('required').min(1, 'required').max(500, 'tooLong');

export const credentials = z.object({
  email: field.name.toLowerCase().pipe(z.email('email')),
  password,
});

export const country = z.enum(getCountries(), 'required').optional();

export const inCompany = z.object({orgId: field.id});
