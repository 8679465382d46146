// The rules of the instructor's forms.
import { z } from 'zod/v3';

import { Category, District, Network, SpokenLanguage } from '../api/generated';
import { MAX_DESCRIPTION_LENGTH, MAX_PRICE_UGX, MAX_TITLE_LENGTH, MIN_PRICE_UGX } from '../constants/limits';
import { i18n } from '../locales/i18n';
import { codeSchema, createChoiceSchema, createTextSchema, phoneSchema } from './formSchemas';
import { formatUgx, parseUgx } from './numbers';

const MAX_YEARS_FARMING = 80;

/** A photo that waits on the phone has `file`; one that is on the server has `url`. */
const photoSchema = z.object({
  id: z.string(),
  file: z.object({ name: z.string(), sizeBytes: z.number() }).optional(),
  url: z.string().optional(),
});

const yearsFarmingSchema = z
  .string()
  .trim()
  .refine(
    (text) => /^\d+$/.test(text) && Number(text) <= MAX_YEARS_FARMING,
    () => ({ message: i18n.t('instructor:application.yearsError', { max: MAX_YEARS_FARMING }) }),
  )
  .transform(Number);

export function describePriceRange(): string {
  return i18n.t('instructor:details.priceRange', {
    min: formatUgx(MIN_PRICE_UGX),
    max: formatUgx(MAX_PRICE_UGX),
  });
}

const priceSchema = z
  .string()
  .transform((text) => parseUgx(text) ?? 0)
  .refine(
    (priceUgx) => priceUgx >= MIN_PRICE_UGX && priceUgx <= MAX_PRICE_UGX,
    () => ({ message: describePriceRange() }),
  );

export const titleSchema = z.object({ title: createTextSchema(MAX_TITLE_LENGTH) });

export const payoutAccountSchema = z.object({
  momoNumber: phoneSchema,
  momoNetwork: createChoiceSchema(Network),
});

export const payoutCodeSchema = z.object({ code: codeSchema });

export const applicationSchema = payoutAccountSchema.extend({
  bio: createTextSchema(MAX_DESCRIPTION_LENGTH),
  enterprises: z.array(z.nativeEnum(Category)).refine(
    (enterprises) => enterprises.length > 0,
    () => ({ message: i18n.t('errors:fields.too_few', { limit: '1' }) }),
  ),
  yearsFarming: yearsFarmingSchema,
  district: createChoiceSchema(District),
  photos: z.array(photoSchema),
});

export const courseSchema = titleSchema.extend({
  category: createChoiceSchema(Category),
  spokenLanguage: createChoiceSchema(SpokenLanguage),
  description: createTextSchema(MAX_DESCRIPTION_LENGTH),
  priceUgx: priceSchema,
  /** Empty, or the one thumbnail. */
  photos: z.array(photoSchema),
});

export const shortSchema = titleSchema.extend({ category: createChoiceSchema(Category) });

export type FormPhoto = z.infer<typeof photoSchema>;
export type PayoutAccountFormValues = z.input<typeof payoutAccountSchema>;
export type PayoutAccount = z.output<typeof payoutAccountSchema>;
export type ApplicationFormValues = z.input<typeof applicationSchema>;
export type ApplicationInput = z.output<typeof applicationSchema>;
export type CourseFormValues = z.input<typeof courseSchema>;
export type CourseInput = z.output<typeof courseSchema>;
