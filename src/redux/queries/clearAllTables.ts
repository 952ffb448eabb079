import type { Tables } from '../../services/Repository';

export async function clearAllTables({ categories, ...otherTables }: Tables): Promise<void> {
  for (const table of Object.values(otherTables)) await table.clear();
  // Last, because expenses refer to categories.
  await categories.clear();
}
