import sqlite3


class LotRegistry:
    """Remembers the first row of each lot in a file.

    A temporary SQLite database spills to disk, so memory does not grow with the file.
    """

    def __init__(self) -> None:
        self._database = sqlite3.connect("")
        self._database.execute(
            "CREATE TABLE lot (house_id, lot_id, row_number, PRIMARY KEY (house_id, lot_id))"
            " WITHOUT ROWID"
        )

    def add_lot(self, house_id: int, lot_id: str, row_number: int) -> None:
        self._database.execute("INSERT INTO lot VALUES (?, ?, ?)", (house_id, lot_id, row_number))

    def find_row_number(self, house_id: int, lot_id: str) -> int | None:
        record = self._database.execute(
            "SELECT row_number FROM lot WHERE house_id = ? AND lot_id = ?", (house_id, lot_id)
        ).fetchone()
        return int(record[0]) if record else None

    def close(self) -> None:
        self._database.close()
