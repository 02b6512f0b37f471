import { z } from 'zod';
import { PLIES } from '../domain/board';
import type { BoardPreset } from '../domain/boardPreset';
import { FLUTES } from '../domain/flute';
import { jsonTextSchema, parseReadableRows } from '../domain/storedText';
import type { Database } from './database';

const layerSchema = z.object({
  flute: z.enum(FLUTES).nullable(),
  gsm: z.string(),
  ratePerKg: z.string(),
  paperId: z.string().nullable(),
});

const presetRowSchema = z.object({
  id: z.string(),
  name: z.string(),
  ply: z.enum(PLIES),
  layers: jsonTextSchema.pipe(z.array(layerSchema)),
});

export async function listBoardPresets(database: Database): Promise<BoardPreset[]> {
  const rows = await database.read((connection) =>
    connection.getAllAsync(
      'SELECT id, name, ply, layers FROM board_presets ORDER BY name COLLATE NOCASE',
      [],
    ),
  );
  return parseReadableRows(presetRowSchema, rows);
}

export async function saveBoardPreset(
  database: Database,
  { id, name, ply, layers }: BoardPreset,
): Promise<void> {
  await database.write((connection) =>
    connection.runAsync('REPLACE INTO board_presets (id, name, ply, layers) VALUES (?, ?, ?, ?)', [
      id,
      name,
      ply,
      JSON.stringify(layers),
    ]),
  );
}

export async function deleteBoardPreset(database: Database, id: string): Promise<void> {
  await database.write((connection) => connection.runAsync('DELETE FROM board_presets WHERE id = ?', [id]));
}
