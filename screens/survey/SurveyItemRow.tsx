import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ConditionChip } from "./ConditionChip";
import { ListRow } from "../../components";
import type { SurveyItem } from "../../domain/survey";
import { useFormatter } from "../../hooks/useFormatter";
import { useProjectTable } from "../../hooks/useRecords";
import type { SurveyEntry } from "../../types/records";

const MAX_EXCERPT_LENGTH = 64;

/** Ends after a whole word where there is one. */
function getExcerpt(notes: string): string {
  const characters = [...notes.replace(/\s+/g, " ")];
  const excerpt = characters.slice(0, MAX_EXCERPT_LENGTH).join("");
  return characters.length > MAX_EXCERPT_LENGTH ? `${excerpt.replace(/ \S*$/, "")} …` : excerpt;
}

interface SurveyItemRowProps {
  item: SurveyItem;
  onPress?(): void;
}

export function SurveyItemRow({ item, onPress }: SurveyItemRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const photos = useProjectTable("photos", item.projectId);

  function describeEntry({ notes, photoIds, estimate }: SurveyEntry): string {
    const count = photoIds.filter((photoId) => photoId in photos).length;
    const facts = [
      count > 0 && t("survey.photoCount", { count }),
      estimate && formatMoney(estimate),
    ];
    return [getExcerpt(notes), facts.filter(Boolean).join(" · ")].filter(Boolean).join("\n");
  }

  return (
    <ListRow
      title={item.label}
      subtitle={item.entry ? describeEntry(item.entry) : t("survey.notAssessed")}
      aside={item.entry && <ConditionChip condition={item.entry.condition} />}
      onPress={onPress}
    />
  );
}
