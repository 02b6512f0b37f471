import { z } from 'zod';
import { DEFAULT_COMPANY_PROFILE, type CompanyProfile } from '../domain/companyProfile';
import { createTextId } from '../services/identifiers';
import { readPreference, writePreference } from './preferenceStorage';

const PROFILE_KEY = 'companyProfile';

const textSchema = z.string().catch('');
const fileNameSchema = z
  .string()
  .regex(/^[\w-]+\.\w+$/)
  .nullable()
  .catch(null);

/** One invalid member falls back alone, and leaves the others as stored. */
const profileSchema = z.object({
  name: textSchema,
  address: textSchema,
  phone: textSchema,
  taxNumbers: textSchema,
  quotePrefix: z.string().catch(DEFAULT_COMPANY_PROFILE.quotePrefix),
  logoFileName: fileNameSchema,
  stampFileName: fileNameSchema,
});

export function readCompanyProfile(): Promise<CompanyProfile> {
  return readPreference(PROFILE_KEY, profileSchema, DEFAULT_COMPANY_PROFILE);
}

export async function writeCompanyProfile(profile: CompanyProfile): Promise<void> {
  const { id } = await readPreference(PROFILE_KEY, z.object({ id: z.string() }), { id: createTextId() });
  await writePreference(PROFILE_KEY, { ...profile, id, updatedAt: Date.now() });
}
