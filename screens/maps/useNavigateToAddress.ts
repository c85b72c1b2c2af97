import type { Address } from "../../domain/address";
import type { Project } from "../../types/records";

type Destination = Address & Pick<Project, "lat" | "lng">;

export function useNavigateToAddress(): [(destination: Destination) => void, boolean] {
  return [(): void => undefined, false];
}
