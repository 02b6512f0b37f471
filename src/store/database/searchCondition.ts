import { listSearchForms } from '../domain/searchText';

/** Matches `searchText` against `search_text`. `instr` has no wildcards, so `%` and `_` are literal. */
export function createSearchCondition(searchText: string): { sql: string; parameters: string[] } {
  const parameters = listSearchForms(searchText);
  return { sql: `(${parameters.map(() => 'instr(search_text, ?)').join(' OR ') || 'TRUE'})`, parameters };
}
