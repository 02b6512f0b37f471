import { saveCalculation } from '../src/store/database/calculationRepository';
import type { Database } from '../src/store/database/database';
import {
  saveQuotation,
  setQuotationStatus,
  type QuotationWrite,
} from '../src/store/database/quotationRepository';
import type { CalculationContent } from '../src/store/domain/calculation';
import { createCalculationContent } from '../src/store/domain/calculators/calculationContent';
import type { Calculator, CommonValues } from '../src/store/domain/calculators/calculator';
import { cartonCalculator } from '../src/store/domain/calculators/carton/carton';
import type { CartonValues } from '../src/store/domain/calculators/carton/cartonSchema';
import { DEFAULT_FLUTE_FACTORS } from '../src/store/domain/flute';
import type { RecordKind } from '../src/store/domain/history';
import { getLocalDate } from '../src/store/domain/localDate';
import { CANONICAL_FORMAT } from '../src/store/domain/numberFormat';
import { QUOTATION_STATUSES, type QuotationValues } from '../src/store/domain/quotation';
import type { Settings } from '../src/store/domain/settings';

export const SAMPLE_SETTINGS: Settings = {
  defaultUnit: 'mm',
  currency: '$',
  numberFormat: CANONICAL_FORMAT,
  defaultWastagePct: '5',
  defaultMarginPct: '15',
  fluteFactors: DEFAULT_FLUTE_FACTORS,
  theme: 'system',
};
const RECORD_INTERVAL_MS = 2 * 60 * 60 * 1000;

/** Builds the record that Save writes for `values`. */
function createSampleCalculation<TValues extends CommonValues>(
  calculator: Calculator<TValues, CommonValues, unknown>,
  { id, currency, values }: { id: string; currency: string; values: TValues },
): CalculationContent {
  const input = calculator.createSchema(CANONICAL_FORMAT).parse(values);
  return { ...createCalculationContent(calculator, values, input), id, currency };
}

export function createSampleCarton(id: string, overrides: Partial<CartonValues> = {}): CalculationContent {
  const defaults = cartonCalculator.createDefaultValues(SAMPLE_SETTINGS);
  const layers = defaults.layers.map((layer) => ({ ...layer, ratePerKg: layer.flute ? '35' : '40' }));
  const values = { ...defaults, layers, conversionCostPerKg: '10', ...overrides };
  return createSampleCalculation(cartonCalculator, { id, currency: SAMPLE_SETTINGS.currency, values });
}

export function createSampleQuotation(id: string, overrides: Partial<QuotationValues> = {}): QuotationWrite {
  const values = {
    clientName: 'Sample client',
    clientContact: '',
    clientAddress: '',
    poNumber: '',
    date: '2026-03-10',
    validityDays: '30',
    paymentTerms: '30 days from invoice',
    deliveryTerms: 'Ex works',
    notes: '',
    taxPct: '17',
    lines: [
      { id: `${id}-1`, calculationId: null, description: 'Carton', quantity: '1000', unitPrice: '21.03' },
      { id: `${id}-2`, calculationId: null, description: 'Pad', quantity: '2000', unitPrice: '0.4275' },
    ],
    ...overrides,
  };
  return { id, values, currency: SAMPLE_SETTINGS.currency, numberPrefix: 'Q-' };
}

/** Saves records of `kinds` in turn, two hours apart, the last at `endTime`. Record N has the id `sample-N`. */
export async function saveSampleRecords(
  database: Database,
  recordCount: number,
  {
    endTime = Date.now(),
    kinds = ['calculation', 'quotation'],
  }: { endTime?: number; kinds?: RecordKind[] } = {},
): Promise<void> {
  for (let index = 1; index <= recordCount; index++) {
    const id = `sample-${index}`;
    const timestamp = endTime - (recordCount - index) * RECORD_INTERVAL_MS;
    const customer = `Sample Packaging Customer ${index}`;
    if (kinds[(index - 1) % kinds.length] === 'calculation') {
      const length = { text: String(300 + (index % 500)), unit: 'mm' } as const;
      await saveCalculation(database, createSampleCarton(id, { customer, length }), timestamp);
    } else {
      const values = { clientName: customer, poNumber: `PO-${index}`, date: getLocalDate(timestamp) };
      const status = QUOTATION_STATUSES[Math.floor(index / 2) % QUOTATION_STATUSES.length] ?? 'draft';
      await saveQuotation(database, createSampleQuotation(id, values), timestamp);
      await setQuotationStatus(database, { id, status }, timestamp);
    }
  }
}
