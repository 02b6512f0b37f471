import { z } from 'zod';
import { RANGES } from '../domain/limits';
import { adjustRate, type Paper, type RateAdjustment } from '../domain/paper';
import { createStoredNumberSchema, parseReadableRows } from '../domain/storedText';
import type { SqlConnection } from './connection';
import type { Database } from './database';

const rateSchema = createStoredNumberSchema(RANGES.money);

const paperRowSchema = z.object({
  id: z.string(),
  name: z.string(),
  gsm: createStoredNumberSchema(RANGES.gsm),
  burstFactor: z.string(),
  ratePerKg: rateSchema,
  updatedAt: z.number(),
});

async function selectPapers(connection: SqlConnection): Promise<Paper[]> {
  const rows = await connection.getAllAsync(
    `SELECT id, name, gsm, burst_factor AS burstFactor, rate_per_kg AS ratePerKg, updated_at AS updatedAt
     FROM papers ORDER BY name COLLATE NOCASE, CAST(gsm AS REAL)`,
    [],
  );
  return parseReadableRows(paperRowSchema, rows);
}

export function listPapers(database: Database): Promise<Paper[]> {
  return database.read(selectPapers);
}

export async function savePaper(database: Database, paper: Paper): Promise<void> {
  await database.write((connection) =>
    connection.runAsync(
      'REPLACE INTO papers (id, name, gsm, burst_factor, rate_per_kg, updated_at) VALUES (?, ?, ?, ?, ?, ?)',
      [paper.id, paper.name, paper.gsm, paper.burstFactor, paper.ratePerKg, paper.updatedAt],
    ),
  );
}

export async function deletePaper(database: Database, id: string): Promise<void> {
  await database.write((connection) => connection.runAsync('DELETE FROM papers WHERE id = ?', [id]));
}

/** Changes every rate, or none if one would leave its range. */
export function adjustPaperRates(
  database: Database,
  adjustment: RateAdjustment,
  now = Date.now(),
): Promise<void> {
  return database.write(async (connection) => {
    for (const paper of await selectPapers(connection)) {
      const ratePerKg = rateSchema.parse(adjustRate(paper.ratePerKg, adjustment).toFixed());
      await connection.runAsync('UPDATE papers SET rate_per_kg = ?, updated_at = ? WHERE id = ?', [
        ratePerKg,
        now,
        paper.id,
      ]);
    }
  });
}
