import { z } from 'zod';
import { IMPORT_FIELDS, MAX_IMPORT_COLUMNS } from '../import/columns.js';
import * as f from './fields.js';

const COLUMNS_MESSAGE = 'Give columns like phone:1,name:0,source:none';
const PAIR = `(?:${Object.keys(IMPORT_FIELDS).join('|')}):(?:none|\\d{1,${String(MAX_IMPORT_COLUMNS).length}})`;

export const importQuery = z.object({
  dryRun: z.enum(['true', 'false'], 'Use true or false').optional(),
  columns: f.optional(z.string(COLUMNS_MESSAGE).regex(new RegExp(`^${PAIR}(?:,${PAIR})*$`), COLUMNS_MESSAGE)),
  receivedDate: f.optional(f.day),
  source: f.text(40),
  dateOrder: f.optional(z.enum(['day', 'month'], 'Use day or month')),
  limit: z.coerce.number('Enter a whole number').pipe(f.count(1, 1000)).optional(),
});

const text = z.string().nullable();

export const importResult = z.object({
  created: z.int(),
  skipped: z.int(),
  repeated: z.int(),
  headings: z.array(z.string()),
  columns: z.record(z.string(), z.int()),
  rows: z.array(
    z.object({
      line: z.int(),
      name: text,
      phone: text,
      fromCity: text,
      toCity: text,
      moveDate: text,
      source: text,
      problem: text,
    }),
  ),
});
