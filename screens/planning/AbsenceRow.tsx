import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ABSENCE_ICONS } from "./icons";
import { ListRow } from "../../components";
import { useFormatter } from "../../hooks/useFormatter";
import type { Absence } from "../../types/records";

interface AbsenceRowProps {
  absence: Absence;
  onPress?(): void;
}

export function AbsenceRow({ absence, onPress }: AbsenceRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatter();
  return (
    <ListRow
      icon={ABSENCE_ICONS[absence.kind]}
      tone="neutral"
      title={t(`planning.absence.kinds.${absence.kind}`)}
      subtitle={formatDateRange(absence.start, absence.end)}
      onPress={onPress}
    />
  );
}
