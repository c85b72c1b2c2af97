import { useTranslation } from "react-i18next";

import { useConfirm } from "../../components";
import { listEntryPhotos, type SurveyItem } from "../../domain/survey";
import { useAction } from "../../hooks/useAction";
import { useFormatter } from "../../hooks/useFormatter";
import { useProjectRecords } from "../../hooks/useRecords";
import { useCurrentMember } from "../../hooks/useSession";
import { useSiteDocumentHeader } from "../../hooks/useSiteDocumentHeader";
import { useAppDispatch } from "../../hooks/useStore";
import { useToday } from "../../hooks/useToday";
import { loadImageDataUri } from "../../store/thunks/fileThunks";
import type { PrintedImage } from "../../templates/blocks";
import { renderSurveyProtocol } from "../../templates/surveyProtocol";
import type { Photo } from "../../types/records";
import { useSavePrintedDocument } from "../documents/useSavePrintedDocument";

/** Returns a function that adds the protocol to Documents, and whether it is running. */
export function useCreateProtocol(
  projectId: string,
  items: readonly SurveyItem[],
): [(options: { includesEstimates: boolean }) => void, boolean] {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const formatter = useFormatter();
  const date = useToday();
  const authorName = useCurrentMember().name;
  const photos = useProjectRecords("photos", projectId);
  const loadHeader = useSiteDocumentHeader(projectId);
  const savePrintedDocument = useSavePrintedDocument();

  async function loadImage({ fileRef, note }: Photo): Promise<PrintedImage> {
    const file = { scopeId: projectId, fileRef, variant: "thumbnail" } as const;
    return { dataUri: await dispatch(loadImageDataUri(file)).catch(() => null), caption: note };
  }

  async function loadImages(): Promise<Map<string, PrintedImage[]>> {
    const images = new Map<string, PrintedImage[]>();
    for (const { id, entry } of items) {
      const entryImages: PrintedImage[] = [];
      // One at a time, because a photo from this phone is decoded at its full size.
      for (const photo of entry ? listEntryPhotos(photos, entry) : []) {
        entryImages.push(await loadImage(photo));
      }
      images.set(id, entryImages);
    }
    return images;
  }

  async function confirmMissingImages(images: readonly PrintedImage[]): Promise<boolean> {
    const count = images.filter(({ dataUri }) => dataUri === null).length;
    return (
      count === 0 ||
      confirm({
        title: t("survey.protocol.missingPhotos", { count }),
        message: t("survey.protocol.missingPhotosMessage"),
        confirmLabel: t("survey.protocol.createAnyway"),
      })
    );
  }

  return useAction(async ({ includesEstimates }) => {
    const images = await loadImages();
    if (!(await confirmMissingImages([...images.values()].flat()))) {
      return;
    }
    const protocol = { items, images, includesEstimates, date, authorName, formatter };
    const nameKey = includesEstimates ? "fileNameWithEstimates" : "fileName";
    await savePrintedDocument({
      projectId,
      name: t(`survey.protocol.${nameKey}`, { date: formatter.formatDate(date) }),
      html: renderSurveyProtocol({ ...protocol, header: await loadHeader() }),
      isOfficeOnly: includesEstimates,
    });
  });
}
