import type { ReactElement } from "react";

import { ReportContentRows } from "./ReportContentRows";
import { ReportPhotoGrid } from "./ReportPhotoGrid";
import { SectionHeader } from "../../components";
import type { ReportContent } from "../../domain/dailyReports/content";
import type { ProjectProps } from "../../types/navigation";

interface StoredContentSectionProps extends ProjectProps {
  title: string;
  content: ReportContent;
}

/** Content that no longer follows the day's records, because it was signed or submitted. */
export function StoredContentSection({
  title,
  projectId,
  content,
}: StoredContentSectionProps): ReactElement {
  return (
    <>
      <SectionHeader title={title} />
      <ReportContentRows content={content} />
      {content.photos.length > 0 && (
        <ReportPhotoGrid projectId={projectId} photos={content.photos} />
      )}
    </>
  );
}
