import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { AssignmentInput } from "./assignmentSchema";
import { DaysField } from "./DaysField";
import { ReservationFields } from "./ReservationFields";
import { FormMultiSelectField, FormSelectField, FormTextField } from "../../components";
import { useMemberOptions } from "../../hooks/useMemberOptions";
import { toSheetOption, useSiteOptions } from "../time/useSiteOptions";

/** The fields of a form with `assignmentSchema`. */
export function PlacementFields({ initialDate }: { initialDate?: string }): ReactElement {
  const { t } = useTranslation();
  const memberOptions = useMemberOptions();
  const projectOptions = useSiteOptions().map(toSheetOption);
  const kind = useWatch<AssignmentInput, "kind">({ name: "kind" });
  return (
    <>
      <FormSelectField name="projectId" label={t("common.project")} options={projectOptions} />
      {kind === "member" ? (
        <FormMultiSelectField
          name="memberIds"
          label={t("planning.form.staff")}
          hint={t("planning.form.staffHint")}
          options={memberOptions}
        />
      ) : (
        <ReservationFields />
      )}
      <DaysField initialDate={initialDate} />
      <FormTextField name="note" label={t("common.note")} multiline />
    </>
  );
}
