import { z } from 'zod';
import { createFieldSchemas } from './input/fieldSchemas';
import type { NumberFormat } from './numberFormat';

export const MAX_IMAGE_MEGABYTES = 25;
export const MAX_IMAGE_BYTES = MAX_IMAGE_MEGABYTES * 1024 * 1024;
const MAX_IMAGE_SIDE_PX = 600;

/** Images are stored by file name, because iOS moves the document directory on an app update. */
export interface CompanyProfile {
  name: string;
  address: string;
  phone: string;
  taxNumbers: string;
  quotePrefix: string;
  logoFileName: string | null;
  stampFileName: string | null;
}

export const DEFAULT_COMPANY_PROFILE: CompanyProfile = {
  name: '',
  address: '',
  phone: '',
  taxNumbers: '',
  quotePrefix: 'Q-',
  logoFileName: null,
  stampFileName: null,
};

export function createCompanyProfileSchema(
  numberFormat: NumberFormat,
): z.ZodType<CompanyProfile, CompanyProfile> {
  const { lineText, multilineText } = createFieldSchemas(numberFormat);
  return z.object({
    name: lineText,
    address: multilineText,
    phone: lineText,
    taxNumbers: multilineText,
    quotePrefix: lineText,
    logoFileName: z.string().nullable(),
    stampFileName: z.string().nullable(),
  });
}

interface ImageSize {
  width: number;
  height: number;
}

/** Returns the size at which a picked image is stored. It never enlarges. */
export function calculateStoredImageSize({ width, height }: ImageSize): ImageSize {
  const scale = Math.min(1, MAX_IMAGE_SIDE_PX / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
