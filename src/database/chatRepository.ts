import type { Exchange, StoredExchange } from '../domain/ask/chatTypes';
import type { SqlExecutor } from './types';

type ExchangeRow = Omit<StoredExchange, 'reply'> & { reply: string };

/** Returns at most `limit` exchanges with an id below `beforeId`, newest first. */
export async function listExchanges(
  sql: SqlExecutor,
  beforeId: number,
  limit: number,
): Promise<StoredExchange[]> {
  const rows = await sql.execute<ExchangeRow>(
    `SELECT id, asked_at AS askedAt, question, reply,
       reading_notice AS readingNotice
     FROM chat_exchanges WHERE id < ? ORDER BY id DESC LIMIT ?`,
    [beforeId, limit],
  );
  return rows.map(row => ({ ...row, reply: JSON.parse(row.reply) }));
}

export async function insertExchange(
  sql: SqlExecutor,
  { askedAt, question, reply, readingNotice }: Exchange,
): Promise<void> {
  await sql.execute(
    'INSERT INTO chat_exchanges (asked_at, question, reply, reading_notice) VALUES (?, ?, ?, ?)',
    [askedAt, question, JSON.stringify(reply), readingNotice],
  );
}

export async function deleteExchanges(sql: SqlExecutor): Promise<void> {
  await sql.execute('DELETE FROM chat_exchanges');
}
