// The price of a course, with the instructor's share of a sale as it is typed.
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../../components/TextField';
import { calculateShareUgx } from '../../../utils/earnings';
import {
  type CourseFormValues,
  type CourseInput,
  courseSchema,
  describePriceRange,
} from '../../../utils/instructorSchemas';
import { formatUgx } from '../../../utils/numbers';

export function PriceField({ control }: { control: Control<CourseFormValues, unknown, CourseInput> }) {
  const { t } = useTranslation('instructor');
  const priceUgx = courseSchema.shape.priceUgx.safeParse(useWatch({ control, name: 'priceUgx' })).data;
  const hint = priceUgx
    ? t('details.share', { amount: formatUgx(calculateShareUgx(priceUgx)) })
    : describePriceRange();
  return (
    <TextField
      control={control}
      name="priceUgx"
      label={t('details.price')}
      prefix="UGX"
      inputMode="numeric"
      hint={hint}
    />
  );
}
