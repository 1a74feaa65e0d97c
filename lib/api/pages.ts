import { LIMITS } from "@shared/limits";
import type { Page } from "@shared/schemas/fields";
import type { PageRequest } from "./api";

/** For the lists that are short, and only make sense whole. */
export async function allPages<Item>(list: (page: PageRequest) => Promise<Page<Item>>): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await list({ cursor, limit: LIMITS.pageSize });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}
