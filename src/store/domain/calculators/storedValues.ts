import attempt from 'lodash/attempt';
import type { z } from 'zod';

/** Issue codes that typed text can cause. Any other code means that the stored structure is wrong. */
const FIELD_TEXT_ISSUE_CODES: readonly string[] = ['custom', 'too_big'];

function listIssues(schema: z.ZodType, storedValues: unknown): readonly z.core.$ZodIssue[] | null {
  // A schema's first step assumes the structure of form values and throws on any other.
  const result = attempt(() => schema.safeParse(storedValues));
  return result instanceof Error ? null : (result.error?.issues ?? []);
}

/** A saved calculation passed its schema when it was saved, so it must pass again. */
export function isValidValues<TValues>(
  schema: z.ZodType<unknown, TValues>,
  storedValues: unknown,
): storedValues is TValues {
  return listIssues(schema, storedValues)?.length === 0;
}

/** A draft needs the structure of form values, but can hold invalid text. */
export function isDraftValues<TValues>(
  schema: z.ZodType<unknown, TValues>,
  storedValues: unknown,
): storedValues is TValues {
  return (
    listIssues(schema, storedValues)?.every((issue) => FIELD_TEXT_ISSUE_CODES.includes(issue.code)) ?? false
  );
}
