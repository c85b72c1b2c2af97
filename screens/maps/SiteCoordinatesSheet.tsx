import { t as translate } from "i18next";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { AppText, BottomSheet, Button, FormTextField, SheetBody } from "../../components";
import { type Coordinates, formatCoordinates, parseCoordinates } from "../../domain/maps";
import { useAction } from "../../hooks/useAction";
import { useDiscardConfirmation } from "../../hooks/useDiscardGuard";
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
  const confirmDiscard = useDiscardConfirmation();
  const { lat, lng } = project;
  const savedText = lat === null || lng === null ? "" : formatCoordinates({ lat, lng });
  const form = useValidatedForm(schema, { text: savedText });
  const enteredCoordinates = parseCoordinates(useWatch({ control: form.control, name: "text" }));

  const [saveCoordinates] = useAction(async (coordinates: Coordinates | null) => {
    await dispatch(updateRecord("projects", project, coordinates ?? { lat: null, lng: null }));
    onClose();
  });
  const submitForm = (): void =>
    void form.handleSubmit(() => saveCoordinates(enteredCoordinates))();
  const closeSheet = form.formState.isDirty ? (): void => confirmDiscard(onClose) : onClose;
  const hint = enteredCoordinates
    ? t("maps.coordinates.recognized", { coordinates: formatCoordinates(enteredCoordinates) })
    : t("maps.coordinates.example");

  return (
    <BottomSheet title={t("maps.coordinates.title")} onClose={closeSheet}>
      <SheetBody>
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
          onSubmitEditing={submitForm}
        />
        <Button label={t("common.save")} onPress={submitForm} />
        {savedText !== "" && (
          <Button
            variant="destructive"
            label={t("maps.coordinates.remove")}
            onPress={() => saveCoordinates(null)}
          />
        )}
      </SheetBody>
    </BottomSheet>
  );
}
