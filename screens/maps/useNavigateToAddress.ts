import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { useConfirm } from "../../components";
import { type Address, formatAddress } from "../../domain/address";
import { buildMapsUrl, type MapsTarget } from "../../domain/maps";
import { useAction } from "../../hooks/useAction";
import { useOpenLink } from "../../hooks/useOpenLink";
import { useServices } from "../../hooks/useStore";
import { hasErrorCode } from "../../services/apiErrors";
import { geocodeAddress } from "../../services/geocodingService";
import type { Project } from "../../types/records";

type Destination = Address & Pick<Project, "lat" | "lng">;

/** Returns a function that opens the maps app, and whether it is looking up an address. */
export function useNavigateToAddress(): [(destination: Destination) => void, boolean] {
  const { t } = useTranslation();
  const { api } = useServices();
  const confirm = useConfirm();
  const openLink = useOpenLink();

  function confirmSearch(error: unknown, addressText: string): Promise<boolean> {
    const reason = hasErrorCode(error, "address_not_found") ? "notFound" : "unreachable";
    return confirm({
      title: t(reason === "notFound" ? "errors.codes.address_not_found" : "errors.unreachable"),
      message: t(`maps.${reason}`, { address: addressText }),
      confirmLabel: t("maps.searchAnyway"),
    });
  }

  async function findTarget({ lat, lng, ...address }: Destination): Promise<MapsTarget | null> {
    if (lat !== null && lng !== null) {
      return { kind: "position", coordinates: { lat, lng } };
    }
    const addressText = formatAddress(address);
    try {
      return { kind: "search", addressText, vicinity: await geocodeAddress(api, address) };
    } catch (error) {
      return (await confirmSearch(error, addressText)) ? { kind: "search", addressText } : null;
    }
  }

  return useAction(async (destination: Destination) => {
    const target = await findTarget(destination);
    if (target) {
      openLink(buildMapsUrl(target, Platform.OS));
    }
  });
}
