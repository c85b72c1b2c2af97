import io
import json
from xml.sax.saxutils import escape
from zipfile import ZipFile

from tests.clients import read_success

SPREADSHEET_NAMESPACE = "http://schemas.openxmlformats.org/spreadsheetml/2006/main"
RELATIONSHIP_NAMESPACE = "http://schemas.openxmlformats.org/officeDocument/2006/relationships"
# What Excel makes of a phone number that it takes for a formula.
ERROR_CELL = "#NAME?"


def post_import(client, target, content, *, is_dry_run=False, options=None, **form):
    return client.post(
        f"/imports/{target}",
        params={"dryRun": is_dry_run},
        files={"file": content.encode() if isinstance(content, str) else content},
        data=form | ({"options": json.dumps(options)} if options else {}),
    )


def run_import(client, target, content, **arguments):
    return read_success(post_import(client, target, content, **arguments))


def build_zip(contents_by_name):
    buffer = io.BytesIO()
    with ZipFile(buffer, "w") as archive:
        for name, content in contents_by_name.items():
            archive.writestr(name, content)
    return buffer.getvalue()


def build_cell_xml(value):
    if value == ERROR_CELL:
        return f'<c t="e"><v>{value}</v></c>'
    if isinstance(value, str):
        return f'<c t="inlineStr"><is><t>{escape(value)}</t></is></c>'
    return f"<c><v>{value}</v></c>"


def build_relationships_xml(type_name, targets):
    entries = "".join(
        f'<Relationship Id="r{index}" Type="{RELATIONSHIP_NAMESPACE}/{type_name}"'
        f' Target="{target}"/>'
        for index, target in enumerate(targets)
    )
    return f"<Relationships>{entries}</Relationships>"


def build_rows_xml(rows):
    return "".join(f"<row>{''.join(map(build_cell_xml, row))}</row>" for row in rows)


def build_workbook(**rows_by_sheet):
    return build_workbook_from_xml(
        **{name: build_rows_xml(rows) for name, rows in rows_by_sheet.items()}
    )


def build_workbook_from_xml(*, declared_range=None, **rows_xml_by_sheet):
    dimension = f'<dimension ref="{declared_range}"/>' if declared_range else ""
    sheets = "".join(
        f'<sheet name="{name}" r:id="r{index}"/>' for index, name in enumerate(rows_xml_by_sheet)
    )
    targets = [f"worksheets/{name}.xml" for name in rows_xml_by_sheet]
    namespaces = f'xmlns="{SPREADSHEET_NAMESPACE}" xmlns:r="{RELATIONSHIP_NAMESPACE}"'
    files = {
        "_rels/.rels": build_relationships_xml("officeDocument", ["xl/workbook.xml"]),
        "xl/workbook.xml": f"<workbook {namespaces}><sheets>{sheets}</sheets></workbook>",
        "xl/_rels/workbook.xml.rels": build_relationships_xml("worksheet", targets),
    }
    for target, rows_xml in zip(targets, rows_xml_by_sheet.values(), strict=True):
        files[f"xl/{target}"] = (
            f"<worksheet {namespaces}>{dimension}<sheetData>{rows_xml}</sheetData></worksheet>"
        )
    return build_zip(files)
