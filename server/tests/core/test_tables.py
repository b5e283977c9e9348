import csv
from datetime import date

import pytest
from hypothesis import given
from hypothesis import strategies as st
from openpyxl import Workbook

from nadeuri.core.errors import InputFileError
from nadeuri.core.tables import CSV_DELIMITERS, read_table

COLUMNS = ["stop_id", "name"]
cell_values = st.text(alphabet='a가,;|\t"\n ', min_size=1).map(str.strip).filter(bool)


@pytest.fixture
def read_csv(tmp_path):
    def write_and_read(text, file_encoding="utf-8", **options):
        path = tmp_path / "table.csv"
        path.write_bytes(text.encode(file_encoding))
        return list(read_table(path, COLUMNS, **options))

    return write_and_read


@pytest.mark.parametrize(
    "text",
    [
        "stop_id,name\n1,시청\n",
        "\ufeffstop_id,name\r\n1,시청\r\n",
        '"stop_id";"name"\n"1";"시청"',
        "stop_id\tname\n1\t시청\n",
        "Stops, January\n\nstop_id;name\n\n1;시청\n;\n",
        "Name, Stop ID ,note\n 시청 ,1,ignored\n",
        "stop_id,name\n1,시청,,\n",
    ],
)
def test_csv_variant_reads_like_a_clean_file(read_csv, text):
    assert [row.cells for row in read_csv(text)] == [{"stop_id": "1", "name": "시청"}]


@given(st.lists(st.tuples(cell_values, cell_values)), st.sampled_from(CSV_DELIMITERS))
def test_written_rows_are_read_back(tmp_path_factory, rows, delimiter):
    path = tmp_path_factory.getbasetemp() / "round-trip.csv"
    with path.open("w", encoding="utf-8", newline="") as file:
        csv.writer(file, delimiter=delimiter).writerows([COLUMNS, *rows])

    assert [(row["stop_id"], row["name"]) for row in read_table(path, COLUMNS)] == rows


def test_row_numbers_count_title_and_empty_rows(read_csv):
    assert read_csv("Stops\nstop_id,name\n\n1,a\n")[0].number == 4


def test_absent_optional_column_reads_as_empty(read_csv):
    assert read_csv("stop_id,name\n1,a\n", optional_columns=["note"])[0]["note"] == ""


def test_caller_selects_the_encoding(read_csv):
    assert read_csv("stop_id,name\n1,시청\n", "cp949", encoding="cp949")[0]["name"] == "시청"


def test_other_encoding_is_refused(read_csv):
    with pytest.raises(InputFileError, match="not valid utf-8"):
        read_csv("stop_id,name\n1,시청\n", "cp949")


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        ("", "lacks the columns: stop_id, name"),
        ("stop_id;title\n1;a\n", "lacks the columns: name"),
        ("stop_id,name,Name\n1,a,b\n", "repeats the column name"),
        ("stop_id,name\n1,City Hall, exit 2\n", "row 2 has 3 cells"),
        ('stop_id,name\n1,"a\n2,b\n', "invalid CSV quoting"),
    ],
)
def test_ambiguous_file_names_the_cause(read_csv, text, expected_message):
    with pytest.raises(InputFileError, match=expected_message):
        read_csv(text)


def test_xlsx_is_read_from_the_worksheet_that_has_the_header(tmp_path):
    workbook = Workbook()
    workbook.active.append(["Instructions"])
    sheet = workbook.create_sheet()
    for row in (["Stops"], COLUMNS, [], [1, date(2027, 3, 10)]):
        sheet.append(row)
    workbook.save(tmp_path / "table.xlsx")

    [row] = read_table(tmp_path / "table.xlsx", COLUMNS)

    assert row.cells == {"stop_id": "1", "name": "2027-03-10"}


def test_corrupt_xlsx_is_refused(tmp_path):
    (tmp_path / "table.xlsx").write_text("stop_id,name")

    with pytest.raises(InputFileError, match="not a valid XLSX"):
        read_table(tmp_path / "table.xlsx", COLUMNS)


def test_absent_file_is_refused(tmp_path):
    with pytest.raises(InputFileError, match="No such file"):
        read_table(tmp_path / "absent.csv", COLUMNS)
