from bisect import bisect_left
from collections.abc import Mapping, Sequence
from itertools import accumulate, chain

import numpy as np
from numpy.typing import NDArray

Rows = NDArray[np.int32]
_LAST_CHARACTER = chr(0x10FFFF)


class Postings:
    """An inverted index in one array. Words are sorted, so a prefix selects one slice."""

    def __init__(self, rows_by_word: Mapping[str, Sequence[int]]) -> None:
        self.words = tuple(sorted(rows_by_word))
        row_lists = [rows_by_word[word] for word in self.words]
        self._offsets = tuple(accumulate(map(len, row_lists), initial=0))
        self._rows: Rows = np.fromiter(chain.from_iterable(row_lists), dtype=np.int32)

    def get_rows(self, word: str) -> Rows:
        return self._get_rows_between(word, word + "\0")

    def get_prefix_rows(self, prefix: str) -> Rows:
        return self._get_rows_between(prefix, prefix + _LAST_CHARACTER)

    def _get_rows_between(self, first_word: str, end_word: str) -> Rows:
        start, end = bisect_left(self.words, first_word), bisect_left(self.words, end_word)
        return self._rows[self._offsets[start] : self._offsets[end]]
