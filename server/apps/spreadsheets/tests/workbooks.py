import io

import openpyxl


def build_workbook(rows_by_sheet_name):
    """Return an XLSX file as a spreadsheet program would save it, without any escaping."""
    workbook = openpyxl.Workbook()
    workbook.remove(workbook.active)
    for sheet_name, rows in rows_by_sheet_name.items():
        worksheet = workbook.create_sheet(sheet_name)
        for row in rows:
            worksheet.append(row)
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()
