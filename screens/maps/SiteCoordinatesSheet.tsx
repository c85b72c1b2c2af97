import { t as translate } from "i18next";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { AppText, Button, FormSheet, FormTextField } from "../../components";
import { type Coordinates, formatCoordinates, parseCoordinates } from "../../domain/maps";
import { useAction } from "../../hooks/useAction";
import { useAppDispatch } from "../../hooks/useStore";
import { useValidatedForm } from "../../hooks/useValidatedForm";
import { updateRecord } from "../../store/thunks/writeThunks";
import type { Project } from "../../types/records";

/** Long enough for a maps link. */
const MAX_INPUT_LENGTH = 1_000;

const schema = z.object({
  text: z.string().refine(parseCoordinates, { error: () => translate("maps.coordinates.invalid") }),
});

interface SiteCoordinatesSheetProps {
  project: Project;
  onClose(): void;
}

export function SiteCoordinatesSheet({
  project,
  onClose,
}: SiteCoordinatesSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { lat, lng } = project;
  const savedText = lat === null || lng === null ? "" : formatCoordinates({ lat, lng });
  const form = useValidatedForm(schema, { text: savedText });
  const enteredCoordinates = parseCoordinates(useWatch({ control: form.control, name: "text" }));

  function saveCoordinates(coordinates: Coordinates | null): Promise<void> {
    return dispatch(updateRecord("projects", project, coordinates ?? { lat: null, lng: null }));
  }
  const [removeCoordinates] = useAction(() => saveCoordinates(null).then(onClose));

  const hint = enteredCoordinates
    ? t("maps.coordinates.recognized", { coordinates: formatCoordinates(enteredCoordinates) })
    : t("maps.coordinates.example");
  const removeButton = savedText !== "" && (
    <Button
      variant="destructive"
      label={t("maps.coordinates.remove")}
      onPress={removeCoordinates}
    />
  );
  return (
    <FormSheet
      form={form}
      title={t("maps.coordinates.title")}
      footer={removeButton}
      onSubmit={() => saveCoordinates(enteredCoordinates)}
      onClose={onClose}
    >
      <AppText variant="small" color="textSecondary">
        {t("maps.coordinates.explanation")}
      </AppText>
      <FormTextField
        control={form.control}
        name="text"
        label={t("maps.coordinates.label")}
        hint={hint}
        kind="verbatim"
        maxLength={MAX_INPUT_LENGTH}
        autoFocus
        selectTextOnFocus
      />
    </FormSheet>
  );
}
