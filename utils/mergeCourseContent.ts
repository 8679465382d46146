// The three-way merge of a course that was edited on two phones. Where both changed the same value, the
// local one wins. An item that one side deleted and the other changed is kept.
import type { CourseContent } from './courseContent';
import { isDeepEqual } from './isDeepEqual';

interface Versions<Value> {
  base: Value;
  local: Value;
  remote: Value;
}

interface Identified {
  id: string;
}

function mapVersions<Input, Output>(
  versions: Versions<Input>,
  select: (input: Input) => Output,
): Versions<Output> {
  return { base: select(versions.base), local: select(versions.local), remote: select(versions.remote) };
}

function mergeProperties<Value extends object>({ base, local, remote }: Versions<Value>): Value {
  const merged = { ...remote };
  for (const key in { ...base, ...local }) {
    if (local[key] !== base[key]) merged[key] = local[key];
  }
  return merged;
}

function mergeItem<Item extends Identified>({
  base,
  local,
  remote,
}: Versions<Item | undefined>): Item | undefined {
  if (base && local && remote) return mergeProperties({ base, local, remote });
  const remainingItem = local ?? remote;
  return isDeepEqual(remainingItem, base) ? undefined : remainingItem;
}

function mergeOrder({ base, local, remote }: Versions<string[]>): string[] {
  const isReorderedLocally = !isDeepEqual(
    local.filter((id) => base.includes(id)),
    base.filter((id) => local.includes(id)),
  );
  const [leadingOrder, otherOrder] = isReorderedLocally ? [local, remote] : [remote, local];

  // An ID that only the other side has goes after the ID that precedes it there.
  const order = [...leadingOrder];
  let insertionIndex = 0;
  for (const id of otherOrder) {
    if (!order.includes(id)) order.splice(insertionIndex, 0, id);
    insertionIndex = order.indexOf(id) + 1;
  }
  return order;
}

function mergeLists<Item extends Identified>(
  lists: Versions<Item[]>,
  isRequired: (id: string) => boolean = () => false,
): Item[] {
  return mergeOrder(mapVersions(lists, (items) => items.map((item) => item.id))).flatMap((id) => {
    const versions = mapVersions(lists, (items) => items.find((item) => item.id === id));
    const requiredItem = isRequired(id) ? (versions.local ?? versions.remote) : undefined;
    return mergeItem(versions) ?? requiredItem ?? [];
  });
}

export function mergeCourseContent(versions: Versions<CourseContent>): CourseContent {
  // Lessons merge as one list, so that a lesson that moved to another module stays one lesson.
  const lessons = mergeLists(
    mapVersions(versions, ({ modules }) =>
      modules.flatMap((module) => module.lessons.map((lesson) => ({ ...lesson, moduleId: module.id }))),
    ),
  );
  const modules = mergeLists(
    mapVersions(versions, (content) => content.modules.map(({ id, title }) => ({ id, title }))),
    (moduleId) => lessons.some((lesson) => lesson.moduleId === moduleId),
  );

  return {
    details: mergeProperties(mapVersions(versions, (content) => content.details)),
    modules: modules.map((module) => ({
      ...module,
      lessons: lessons
        .filter((lesson) => lesson.moduleId === module.id)
        .map(({ id, title, videoId }) => ({ id, title, videoId })),
    })),
  };
}
