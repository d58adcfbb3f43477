import csv

import pytest
from django.core.management import call_command

from tests.pricing.factories import LOT_HEADER, create_exchange_rates


@pytest.fixture
def exchange_rates(db):
    create_exchange_rates()


@pytest.fixture
def run_import(exchange_rates, tmp_path):
    """Run an import command on a file with `content`, and return the rows of its report."""

    def run_command(command, content, *arguments, file_name="input.csv"):
        path, report_path = tmp_path / file_name, tmp_path / "report.csv"
        path.write_text(content, encoding="utf-8")
        call_command(command, path, "--report", report_path, *arguments)
        with report_path.open(encoding="utf-8", newline="") as report:
            return list(csv.DictReader(report))

    return run_command


@pytest.fixture
def import_lots(run_import):
    def import_rows(*rows, arguments=()):
        content = "\n".join([LOT_HEADER, *rows])
        return run_import("import_auction_results", content, *arguments)

    return import_rows
