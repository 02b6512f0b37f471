import { z } from 'zod';
import { addPercentage, Decimal, roundDecimal } from './decimal';
import { checkRange } from './input/checkRange';
import { createFieldSchemas } from './input/fieldSchemas';
import { RANGES } from './limits';
import { localizeNumbers, type NumberFormat } from './numberFormat';

/** Numbers are canonical text; `burstFactor` is blank when unknown. */
export interface PaperValues {
  name: string;
  gsm: string;
  burstFactor: string;
  ratePerKg: string;
}

export interface Paper extends PaperValues {
  id: string;
  updatedAt: number;
}

export interface RateAdjustment<TAmount = Decimal> {
  direction: 'raise' | 'lower';
  mode: 'amount' | 'percentage';
  amount: TAmount;
}

export function createPaperSchema(numberFormat: NumberFormat): z.ZodType<PaperValues, PaperValues> {
  const fields = createFieldSchemas(numberFormat);

  return z.object({
    name: fields.lineText.min(1, 'Enter a name'),
    gsm: fields.decimalText(RANGES.gsm),
    burstFactor: fields.optionalDecimal(RANGES.burstFactor).transform((value) => value?.toFixed() ?? ''),
    ratePerKg: fields.decimalText(RANGES.money),
  });
}

export function describePaper({ gsm, burstFactor }: PaperValues): string {
  return burstFactor ? `${gsm} GSM · ${burstFactor} BF` : `${gsm} GSM`;
}

export function adjustRate(ratePerKg: string, { direction, mode, amount }: RateAdjustment): Decimal {
  const rate = new Decimal(ratePerKg);
  const change = direction === 'raise' ? amount : amount.neg();
  return roundDecimal(
    mode === 'amount' ? rate.plus(change) : addPercentage(rate, change),
    RANGES.money.maxDecimalPlaces,
  );
}

/** Rejects an adjustment that would take the rate of any of `papers` out of range. */
export function createRateAdjustmentSchema(
  numberFormat: NumberFormat,
  papers: readonly Paper[],
): z.ZodType<RateAdjustment, RateAdjustment<string>> {
  return z
    .object({
      direction: z.enum(['raise', 'lower']),
      mode: z.enum(['amount', 'percentage']),
      amount: createFieldSchemas(numberFormat).decimal({ ...RANGES.money, isMinimumExclusive: true }),
    })
    .superRefine((adjustment, context) => {
      for (const paper of papers) {
        const failure = checkRange(adjustRate(paper.ratePerKg, adjustment), RANGES.money);
        if (!failure) continue;
        const reason = localizeNumbers(failure.message.toLowerCase(), numberFormat);
        context.addIssue({
          code: 'custom',
          path: ['amount'],
          message: `The new rate of ${paper.name} ${reason}`,
        });
      }
    });
}
