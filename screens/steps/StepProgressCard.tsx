import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { StepProgress } from "./StepProgress";
import { useIsProjectWritable, useProjectRecords } from "../../hooks/useRecords";
import type { ProjectProps } from "../../types/navigation";

export function StepProgressCard({ projectId }: ProjectProps): ReactElement {
  const navigation = useNavigation();
  const steps = useProjectRecords("steps", projectId);
  const isWritable = useIsProjectWritable(projectId);
  return (
    <StepProgress
      steps={steps}
      isProjectClosed={!isWritable}
      onPress={() => navigation.navigate("ProjectDetail", { projectId, tab: "steps" })}
    />
  );
}
