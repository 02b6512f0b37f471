export const FLUTES = ['A', 'B', 'C', 'E'] as const;
export type Flute = (typeof FLUTES)[number];

/** Take-up factors as canonical text. */
export type FluteFactors = Record<Flute, string>;

export const DEFAULT_FLUTE_FACTORS: FluteFactors = { A: '1.50', B: '1.35', C: '1.45', E: '1.25' };

export function mapFlutes<TValue>(getValue: (flute: Flute) => TValue): Record<Flute, TValue> {
  return { A: getValue('A'), B: getValue('B'), C: getValue('C'), E: getValue('E') };
}
