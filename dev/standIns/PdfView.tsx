import type { ReactElement } from "react";

import type { PdfViewProps } from "../../types/device";

export function PdfView(_props: PdfViewProps): ReactElement | null {
  return null;
}
