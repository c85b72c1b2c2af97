import {
  buildTree,
  getNextOrder,
  getNodePath,
  listMoveTargets,
  omitCollapsedDescendants,
  suggestParentId,
} from "./structure";
import { buildDuplicateWrite, buildSubtreeDeleteWrite } from "./structureWrites";
import { MAX_STRUCTURE_DEPTH } from "../constants/limits";
import { buildNode, SITE } from "../test/measuringFactories";

function buildNamedNode(label, kind, parentId, order = 0) {
  return buildNode({ id: label, label, kind, parentId, order });
}

const UPSTAIRS = buildNamedNode("Upstairs", "floor", "House", 1);
const NODES = [
  buildNamedNode("Study", "room", "Upstairs", 1),
  buildNamedNode("Bath", "room", "Upstairs"),
  UPSTAIRS,
  buildNamedNode("Hall", "room", "Ground"),
  buildNamedNode("Ground", "floor", "House"),
  buildNamedNode("House", "building", null),
];

function listLabels(nodes) {
  return nodes.map(({ label }) => label).join(" ");
}

it("orders each node before its descendants, and siblings by order", () => {
  expect(listLabels(buildTree(NODES))).toBe("House Ground Hall Upstairs Bath Study");
});

it("shows a node whose parent is missing at the top level", () => {
  expect(buildTree([UPSTAIRS])).toMatchObject([{ label: "Upstairs", depth: 0 }]);
});

it("leaves the only building out of a path", () => {
  expect(getNodePath(NODES, "Bath")).toBe("Upstairs › Bath");
});

it("names the building in a path when there are several", () => {
  const nodes = [...NODES, buildNamedNode("Garage", "building", null)];

  expect(getNodePath(nodes, "Bath")).toBe("House › Upstairs › Bath");
});

it("hides the descendants of a collapsed node", () => {
  expect(listLabels(omitCollapsedDescendants(buildTree(NODES), ["Ground"]))).toBe(
    "House Ground Upstairs Bath Study",
  );
});

it("offers no move into the node's own subtree", () => {
  expect(listLabels(listMoveTargets(NODES, UPSTAIRS))).toBe("House Ground Hall");
});

it("offers no move that exceeds the depth limit", () => {
  const chain = Array.from({ length: MAX_STRUCTURE_DEPTH }, (_, depth) =>
    buildNamedNode(`Level ${depth + 1}`, "other", `Level ${depth}`, 1),
  );

  expect(listMoveTargets([...NODES, ...chain], UPSTAIRS).pop().label).toBe("Level 8");
});

it("orders a new node after its siblings", () => {
  expect(getNextOrder(NODES, "Upstairs")).toBe(2);
});

it.each([
  ["room", "Upstairs"],
  ["floor", "House"],
  ["building", null],
])("suggests a parent for a new %s", (kind, expected) => {
  expect(suggestParentId(NODES, kind)).toBe(expected);
});

it("duplicates a floor with its rooms after the last floor", () => {
  const copies = buildDuplicateWrite(NODES, UPSTAIRS, "Attic").changes.map(({ fields }) => fields);

  const paths = buildTree([...NODES, ...copies]).map(({ path }) => path);

  expect(paths.slice(NODES.length)).toEqual(["Attic", "Attic › Bath", "Attic › Study"]);
});

it("deletes the measurements and survey entries of a subtree, and untags its media", () => {
  const [inside, outside] = ["Hall", "Bath"].map((nodeId) => ({
    id: `in ${nodeId}`,
    projectId: SITE.id,
    nodeId,
  }));
  const both = [inside, outside];
  const records = {
    structureNodes: NODES,
    measurements: both,
    surveyEntries: both,
    photos: both,
    sketches: both,
  };

  expect(buildSubtreeDeleteWrite(records, "Ground").changes).toMatchObject([
    { operation: "delete", recordId: "Ground" },
    { operation: "delete", recordId: "Hall" },
    { operation: "delete", recordId: inside.id, collection: "measurements" },
    { operation: "delete", recordId: inside.id, collection: "surveyEntries" },
    { fields: { nodeId: null }, recordId: inside.id, collection: "photos" },
    { fields: { nodeId: null }, recordId: inside.id, collection: "sketches" },
  ]);
});
