import type { IconName, SheetOption } from "../../components";
import type { NodeKind, TreeNode } from "../../domain/structure";

export const NODE_ICONS: Record<NodeKind, IconName> = {
  building: "home-outline",
  floor: "layers-outline",
  room: "door",
  other: "shape-outline",
};

export function toNodeOption(node: TreeNode): SheetOption {
  return { value: node.id, label: node.path, icon: NODE_ICONS[node.kind] };
}
