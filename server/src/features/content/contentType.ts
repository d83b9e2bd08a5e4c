import type { ParentType, TargetType } from './schemas.js';

/** Connects a table to ownership checks, reports, notifications, Saved and My posts. */
export interface ContentType {
  type: TargetType;
  /** Has `id uuid`, and `hidden boolean` if the type can be reported. */
  table: string;
  /**
   * A SELECT over every row, which may use `$1` (the viewer's id) and `$2` (the current time). Its
   * columns are `id`, `"authorId"`, `title`, `body`, `status` (a `ContentStatus`), `"createdAt"`
   * and `"isVisible"` (whether the viewer may open the row), and `"parentId"` with `parentType`.
   */
  summarySql: string;
  /** Set when the row is shown on another resource's screen, as a reply is on its thread's. */
  parentType?: ParentType;
  /** Set when deleting a row of another table deletes this one, through the foreign key `column`. */
  container?: { table: string; column: string };
  /** Set when the attached images have the purpose `chat` and need signed URLs. */
  hasPrivateImages?: boolean;
}
