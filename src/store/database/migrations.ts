/**
 * Append only: entry N takes `user_version` from N to N + 1, and a released entry never changes.
 * Decimals are TEXT, because SQLite stores a DECIMAL column as a float. Timestamps are epoch milliseconds.
 */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE calculations (
    id TEXT PRIMARY KEY NOT NULL,
    tool TEXT NOT NULL,
    title TEXT NOT NULL,
    customer TEXT NOT NULL,
    unit TEXT NOT NULL,
    currency TEXT NOT NULL,
    format_version INTEGER NOT NULL,
    search_text TEXT NOT NULL,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    summary TEXT NOT NULL,
    quote_line TEXT,
    inputs TEXT NOT NULL,
    outputs TEXT NOT NULL
  );
  CREATE INDEX calculations_by_time ON calculations (updated_at, id, search_text);
  CREATE INDEX calculations_by_tool ON calculations (tool, updated_at, id, search_text);

  CREATE TABLE quotations (
    id TEXT PRIMARY KEY NOT NULL,
    sequence INTEGER NOT NULL UNIQUE,
    number TEXT NOT NULL UNIQUE,
    status TEXT NOT NULL,
    client_name TEXT NOT NULL,
    po_number TEXT NOT NULL,
    date TEXT NOT NULL,
    currency TEXT NOT NULL,
    subtotal TEXT NOT NULL,
    total TEXT NOT NULL,
    search_text TEXT NOT NULL,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    validity_days INTEGER NOT NULL,
    tax_pct TEXT NOT NULL,
    client_contact TEXT NOT NULL,
    client_address TEXT NOT NULL,
    payment_terms TEXT NOT NULL,
    delivery_terms TEXT NOT NULL,
    notes TEXT NOT NULL
  );
  CREATE INDEX quotations_by_time ON quotations (updated_at, id, search_text);
  CREATE INDEX quotations_by_status ON quotations (status, updated_at, id, search_text);

  CREATE TABLE quote_lines (
    id TEXT PRIMARY KEY NOT NULL,
    quotation_id TEXT NOT NULL REFERENCES quotations (id) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    calculation_id TEXT,
    description TEXT NOT NULL,
    quantity INTEGER NOT NULL,
    unit_price TEXT NOT NULL,
    line_total TEXT NOT NULL,
    UNIQUE (quotation_id, position)
  );

  CREATE TABLE quotation_sequence (id INTEGER PRIMARY KEY CHECK (id = 1), next_value INTEGER NOT NULL);
  INSERT INTO quotation_sequence (id, next_value) VALUES (1, 1);

  CREATE TABLE papers (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    gsm TEXT NOT NULL,
    burst_factor TEXT NOT NULL,
    rate_per_kg TEXT NOT NULL,
    updated_at INTEGER NOT NULL
  );

  CREATE TABLE board_presets (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    ply TEXT NOT NULL,
    layers TEXT NOT NULL
  )
  `,
];
