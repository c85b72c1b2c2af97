/** Distributes blocks over pages, because iOS neither numbers pages nor repeats table headers. */
import type { Html } from "./html";
import { sumBy } from "../utils/collections";

/** A horizontal slice of a document that is never split. */
export interface Block {
  /** In CSS pixels. */
  height: number;
  /** Omitted for vertical space, which is dropped at the top of a page. */
  content?: Html;
  keepsWithNext?: boolean;
  /** Printed first when this block starts a page, such as the header of its table. */
  repeatedHeader?: readonly Block[];
}

/** A longer group is split rather than leaving most of a page empty. */
const MAX_KEPT_PAGE_FRACTION = 0.6;

function sumHeights(blocks: readonly Block[]): number {
  return sumBy(blocks, (block) => block.height);
}

/** Keeps `blocks` on one page, unless they would fill most of it. */
export function keepTogether(blocks: readonly Block[]): Block[] {
  return blocks.map((block, index) =>
    index < blocks.length - 1 ? { ...block, keepsWithNext: true } : block,
  );
}

/** Prints `header` at the top of each page that starts inside `blocks`. */
export function repeatHeader(header: readonly Block[], blocks: readonly Block[]): Block[] {
  return blocks.map((block) => ({
    ...block,
    repeatedHeader: [...header, ...(block.repeatedHeader ?? [])],
  }));
}

function groupBlocks(blocks: readonly Block[], maxHeight: number): Block[][] {
  const groups: Block[][] = [];
  for (const block of blocks) {
    const group = groups.at(-1);
    if (group?.at(-1)?.keepsWithNext && sumHeights(group) + block.height <= maxHeight) {
      group.push(block);
    } else {
      groups.push([block]);
    }
  }
  return groups;
}

function startPage(group: readonly Block[]): Block[] {
  const firstBlock = group.find((block) => block.content);
  return firstBlock
    ? [...(firstBlock.repeatedHeader ?? []), ...group.slice(group.indexOf(firstBlock))]
    : [];
}

export function paginateBlocks(blocks: readonly Block[], pageHeight: number): Block[][] {
  const pages: Block[][] = [];
  for (const group of groupBlocks(blocks, pageHeight * MAX_KEPT_PAGE_FRACTION)) {
    const page = pages.at(-1) ?? [];
    if (page.length > 0 && sumHeights(page) + sumHeights(group) <= pageHeight) {
      page.push(...group);
    } else {
      pages.push(startPage(group));
    }
  }
  return pages.filter((page) => page.length > 0);
}
