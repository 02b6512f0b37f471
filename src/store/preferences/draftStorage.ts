import { z } from 'zod';
import { CALCULATION_FORMAT_VERSION, type Tool } from '../domain/calculation';
import { readPreference, writePreference } from './preferenceStorage';

const draftSchema = z
  .object({ formatVersion: z.literal(CALCULATION_FORMAT_VERSION), inputs: z.unknown() })
  .transform((draft) => draft.inputs);

/** Returns the unsaved form values of `tool`, or null. The caller validates them against the tool's schema. */
export function readDraft(tool: Tool): Promise<unknown> {
  return readPreference(`draft.${tool}`, draftSchema, null);
}

/** Null `inputs` clear the draft. */
export function writeDraft(tool: Tool, inputs: unknown): Promise<void> {
  return writePreference(`draft.${tool}`, { formatVersion: CALCULATION_FORMAT_VERSION, inputs });
}
