import os

import pytest

from pricing.importing.errors import ImportFileError, InvalidRowError
from pricing.importing.table import MAX_LINE_LENGTH, Table


@pytest.fixture
def read_rows(tmp_path):
    def read_content(content, **options):
        path = tmp_path / "table.csv"
        path.write_bytes(content if isinstance(content, bytes) else content.encode())
        return list(Table(path, ["lot_id", "title"], **options))

    return read_content


@pytest.mark.parametrize(
    "content",
    [
        "lot_id,title\n7,Ardbeg 10\n",
        "lot_id;title\r\n7;Ardbeg 10\r\n",
        "lot_id\ttitle\r7\tArdbeg 10",
        "\ufefflot_id,title\n7,Ardbeg 10\n",
        "Title, LOT ID \nArdbeg\xa0 10 , 7\n",
        'sep=;\nResults, "April\n;\n\nlot_id;title\n\n;\n7;Ardbeg 10\n;\n',
        '"lot_id","title"\n"7","Ardbeg\n10"\n',
    ],
)
def test_spreadsheet_variants_give_the_same_row(read_rows, content):
    assert [row.cells for row in read_rows(content)] == [{"lot_id": "7", "title": "Ardbeg 10"}]


def test_row_numbers_count_title_and_blank_rows(read_rows):
    assert [row.number for row in read_rows("Results\nlot_id,title\n\n7,Ardbeg\n")] == [4]


def test_encoding_option_reads_a_windows_file(read_rows):
    rows = read_rows("lot_id,title\n7,Tùsail\n".encode("cp1252"), encoding="cp1252")

    assert rows[0].cells["title"] == "Tùsail"


def test_unquoted_delimiter_invalidates_the_row(read_rows):
    (row,) = read_rows("title,lot_id\nArdbeg, boxed,7\n")

    with pytest.raises(InvalidRowError, match="beyond the last column"):
        row.validate_cell_count()


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        ("", "empty"),
        ("lot_id,name\n7,Ardbeg\n", "Missing column title"),
        ("lot_id,title,Title\n7,a,b\n", "repeats column title"),
        ('lot_id,title\n7,"Ardbeg\n8,Bowmore\n', "Row 2 is not valid CSV"),
        ("lot_id,title\n7,Tùsail\n".encode("cp1252"), "--encoding"),
        ("x" * (MAX_LINE_LENGTH + 1), "Line 1 exceeds"),
    ],
    ids=["empty", "missing-column", "repeated-column", "open-quote", "encoding", "long-line"],
)
def test_unreadable_file_is_refused_with_its_cause(read_rows, content, expected_message):
    with pytest.raises(ImportFileError, match=expected_message):
        read_rows(content)


def test_missing_file_is_refused(tmp_path):
    with pytest.raises(ImportFileError, match="No such file"):
        Table(tmp_path / "absent.csv", ["lot_id"])


def test_pipe_is_refused(tmp_path):
    os.mkfifo(tmp_path / "pipe")

    with pytest.raises(ImportFileError, match="not a regular file"):
        Table(tmp_path / "pipe", ["lot_id"])
