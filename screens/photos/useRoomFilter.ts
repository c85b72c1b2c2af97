import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import type { SingleChoiceProps } from "../../components";
import { sortNewestFirst } from "../../domain/photos";
import { buildTree } from "../../domain/structure";
import { useProjectRecords } from "../../hooks/useRecords";
import type { Photo } from "../../types/records";

const ALL_ROOMS = "all";

interface RoomFilter {
  /** The matching photos, the newest first. */
  photos: Photo[];
  /** Undefined unless the filter is one room. */
  nodeId: string | undefined;
  /** A value is `ALL_ROOMS`, a node id, or null for the photos without a room. */
  choice: SingleChoiceProps<string | null>;
}

/** Offers only the rooms that have photos. */
export function useRoomFilter(projectId: string): RoomFilter {
  const { t } = useTranslation();
  const allPhotos = useProjectRecords("photos", projectId);
  const allNodes = useProjectRecords("structureNodes", projectId);
  const [chosenValue, setChosenValue] = useState<string | null>(ALL_ROOMS);

  const nodeIds = new Set(allPhotos.map((photo) => photo.nodeId));
  const value = nodeIds.has(chosenValue) ? chosenValue : ALL_ROOMS;
  const photos = useMemo(
    () =>
      sortNewestFirst(allPhotos.filter(({ nodeId }) => value === ALL_ROOMS || nodeId === value)),
    [allPhotos, value],
  );

  const nodes = buildTree(allNodes).filter((node) => nodeIds.has(node.id));
  const roomOptions = nodes.map((node) => {
    const isAmbiguous = nodes.some((other) => other !== node && other.label === node.label);
    return { value: node.id, label: isAmbiguous ? node.path : node.label };
  });
  const options = [
    { value: ALL_ROOMS, label: t("photos.allRooms") },
    ...roomOptions,
    ...(nodeIds.has(null) && nodes.length > 0
      ? [{ value: null, label: t("structure.noRoom") }]
      : []),
  ];
  return {
    photos,
    nodeId: nodes.find(({ id }) => id === value)?.id,
    choice: { label: t("structure.kinds.room"), options, value, onChange: setChosenValue },
  };
}
