import type { StaticScreenProps } from "@react-navigation/native";

import { buildCompanyWrite } from "../../domain/companySettings";
import { useRecordEditor } from "../../hooks/useRecordEditor";
import { useCompany } from "../../hooks/useSession";
import { useToday } from "../../hooks/useToday";
import type { RecordEditorParams } from "../../types/navigation";
import type { Company, Schemas } from "../../types/records";

export type CompanyEditorProps = StaticScreenProps<RecordEditorParams | undefined>;

interface CompanyEditor {
  /** The values to show first, including rejected input. */
  company: Company;
  currentYear: number;
  saveFields(fields: Schemas["CompanyUpdate"]): Promise<void>;
}

export function useCompanyEditor(params: RecordEditorParams = {}): CompanyEditor {
  const company = useCompany();
  const currentYear = Number(useToday().slice(0, 4));
  const editor = useRecordEditor("companies", { ...params, recordId: company.id });
  return {
    company: editor.initialRecord ?? company,
    currentYear,
    saveFields: (fields) =>
      editor.saveWrite(buildCompanyWrite(editor.savedRecord ?? company, fields, currentYear)),
  };
}
