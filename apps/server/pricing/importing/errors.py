class ImportFileError(Exception):
    """The file as a whole cannot be imported; nothing is stored."""


class InvalidRowError(Exception):
    """One row cannot be imported; the other rows still are."""


class InvalidCellError(InvalidRowError):
    def __init__(self, column: str, value: str, problem: str) -> None:
        super().__init__(f"{column} {value[:80]!r} {problem}" if value else f"{column} is empty")
