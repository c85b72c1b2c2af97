import { lightFormat } from "date-fns/lightFormat";
import { parse } from "date-fns/parse";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { BottomSheet, Button, SheetBody } from "../../components";
import { useTheme } from "../../hooks/useTheme";
import type { DatePickerProps } from "../../types/device";

const INPUT_PATTERNS = { date: "yyyy-MM-dd", time: "HH:mm" };

export function DatePicker({
  mode,
  label,
  value,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactElement {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const [text, setText] = useState(lightFormat(value, INPUT_PATTERNS[mode]));
  return (
    <BottomSheet title={label} onClose={onCancel}>
      <SheetBody>
        <input
          type={mode}
          aria-label={label}
          value={text}
          onChange={(event) => setText(event.target.value)}
          style={{ padding: 12, fontSize: 18, colorScheme: isDark ? "dark" : "light" }}
        />
        <Button
          label={t("common.done")}
          isDisabled={text === ""}
          onPress={() => onConfirm(parse(text, INPUT_PATTERNS[mode], value))}
        />
      </SheetBody>
    </BottomSheet>
  );
}
