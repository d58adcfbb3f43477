import os
import subprocess
import sys

PRINT_VARIABLE_AT_IMPORT = """
import os, sys

def print_variable(event, arguments):
    if event == "import" and arguments[0] == "onnxruntime":
        print(os.environ["ORT_DISABLE_TELEMETRY"])

sys.addaudithook(print_variable)
import identification.ocr.label_reader
"""


def test_telemetry_is_disabled_before_onnxruntime_is_imported(settings):
    output = subprocess.check_output(
        [sys.executable, "-c", PRINT_VARIABLE_AT_IMPORT],
        cwd=settings.BASE_DIR,
        env={**os.environ, "ORT_DISABLE_TELEMETRY": "0"},
        text=True,
    )

    assert output == "1\n"
