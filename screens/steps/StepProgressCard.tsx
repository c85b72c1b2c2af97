import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { StepProgress } from "./StepProgress";
import { useProjectRecords } from "../../hooks/useRecords";
import type { ProjectProps } from "../../types/navigation";

export function StepProgressCard({ projectId }: ProjectProps): ReactElement {
  const navigation = useNavigation();
  const steps = useProjectRecords("steps", projectId);
  return (
    <StepProgress
      steps={steps}
      onPress={() => navigation.navigate("ProjectDetail", { projectId, tab: "steps" })}
    />
  );
}
