import { deleteExchanges } from '../../database/chatRepository';
import type { ServiceContext } from '../context';

export async function clearChat({
  database,
  events,
}: ServiceContext): Promise<void> {
  await database.write(deleteExchanges);
  events.emit('change', ['chat']);
}
