import type { Db } from '../db/database';

export async function stockNewShop(_tx: Db, _studioId: string): Promise<void> {}
