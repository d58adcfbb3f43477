"""An immutable in-memory copy of the catalog, in columns, with inverted indexes."""

from array import array
from collections import Counter, defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from sys import intern

import numpy as np
from numpy.typing import NDArray

from catalog.attributes.bottler import BOTTLER_COLUMNS
from catalog.data_files import DATA_DIRECTORY, read_data_rows
from catalog.models import IMPORTED_PRIOR, Bottling, Brand
from identification.matching.index.entry import BottlerEntry, BrandEntry, Entry
from identification.matching.index.lexicon import Lexicon
from identification.matching.index.postings import Postings
from identification.matching.words import split_name

_TEXT_FIELDS = ("id", "expression", "aliases", "bottler", "edition", "cask", "subtitle")
_NUMBER_FIELDS = ("brand_id", "age_years", "vintage", "abv", "volume_ml", "prior")
_COUNT_RATIO_PER_PRIOR = 4.0

Texts = tuple[str, str, tuple[str, ...], str, str, str, str]


@dataclass(frozen=True)
class CatalogIndex:
    """Row i of every column is one bottling. A number that the catalog lacks is 0."""

    version: int
    lexicon: Lexicon
    brands: Sequence[BrandEntry]
    bottlers: Sequence[BottlerEntry]
    brand_postings: Postings
    brand_name_postings: Postings
    """Like `brand_postings`, without the aliases."""
    bottler_postings: Postings
    bottling_postings: Postings
    """Rows by each word of the expression, aliases, subtitle, edition and bottler."""
    texts: Sequence[Texts]
    brand_indexes: NDArray[np.int32]
    ages: NDArray[np.int16]
    vintages: NDArray[np.int16]
    abvs: NDArray[np.float64]
    volumes: NDArray[np.int16]
    priors: NDArray[np.int8]
    shares_of_brand: NDArray[np.float32]
    word_counts: NDArray[np.int16]

    def __len__(self) -> int:
        return len(self.texts)

    def get_entry(self, row: int) -> Entry:
        return Entry(
            self.brands[self.brand_indexes[row]],
            *self.texts[row],
            age_years=int(self.ages[row]) or None,
            vintage=int(self.vintages[row]) or None,
            abv=float(self.abvs[row]) or None,
            volume_ml=int(self.volumes[row]),
            prior=int(self.priors[row]),
            share_of_brand=float(self.shares_of_brand[row]),
        )


def build_index(version: int) -> CatalogIndex:
    texts, numbers = _read_bottlings()
    # Brands are read last, so that each bottling's brand is present despite a concurrent import.
    brand_ids, brands = _read_brands()
    bottlers = _read_bottlers()
    brand_indexes = np.searchsorted(brand_ids, numbers["brand_id"]).astype(np.int32)
    priors = numbers["prior"].astype(np.int8)
    rows_by_word, word_counts = _collect_rows_by_word(texts)

    # Statistics ignore the rarest bottlings, so that an import does not shift rankings.
    brand_counts = {}
    for word, word_rows in rows_by_word.items():
        rows = np.asarray(word_rows)
        brand_counts[word] = len(set(brand_indexes[rows[priors[rows] > IMPORTED_PRIOR]].tolist()))
    spellings = [entry.spellings for entry in brands] + [entry.spellings for entry in bottlers]

    return CatalogIndex(
        version=version,
        lexicon=Lexicon(
            brand_counts,
            (split_name(name) for names in spellings for name in names),
            _find_shared_expressions(texts, brand_indexes, priors),
        ),
        brands=brands,
        bottlers=bottlers,
        brand_postings=_index_names(brand.spellings for brand in brands),
        brand_name_postings=_index_names([brand.name] for brand in brands),
        bottler_postings=_index_names(bottler.spellings for bottler in bottlers),
        bottling_postings=Postings(rows_by_word),
        texts=texts,
        brand_indexes=brand_indexes,
        ages=numbers["age_years"].astype(np.int16),
        vintages=numbers["vintage"].astype(np.int16),
        abvs=numbers["abv"].copy(),
        volumes=numbers["volume_ml"].astype(np.int16),
        priors=priors,
        shares_of_brand=_compute_shares_of_brand(brand_indexes, priors),
        word_counts=word_counts,
    )


def _find_shared_expressions(
    texts: Sequence[Texts], brand_indexes: NDArray[np.int32], priors: NDArray[np.int8]
) -> list[tuple[str, ...]]:
    uses = {
        (split_name(texts[row][1]), brand_indexes[row])
        for row in np.flatnonzero(priors > IMPORTED_PRIOR).tolist()
    }
    brand_counts = Counter(words for words, _ in uses if words)
    return [words for words, brand_count in brand_counts.items() if brand_count > 1]


def _compute_shares_of_brand(
    brand_indexes: NDArray[np.int32], priors: NDArray[np.int8]
) -> NDArray[np.float32]:
    counts = np.power(_COUNT_RATIO_PER_PRIOR, priors)
    totals = np.bincount(brand_indexes, counts * (priors > IMPORTED_PRIOR))
    return (counts / np.maximum(totals[brand_indexes], counts)).astype(np.float32)


def _read_bottlings() -> tuple[tuple[Texts, ...], dict[str, NDArray[np.float64]]]:
    """Return the text fields by row and the number fields by column, common bottlings first."""
    texts: list[Texts] = []
    numbers = array("d")
    rows = Bottling.objects.order_by("-prior", "id").values_list(*_TEXT_FIELDS, *_NUMBER_FIELDS)
    for (
        catalog_id,
        expression,
        aliases,
        bottler,
        edition,
        cask,
        subtitle,
        *values,
    ) in rows.iterator():
        names = (intern(expression), tuple(aliases), intern(bottler), intern(edition), intern(cask))
        texts.append((catalog_id, *names, subtitle))
        numbers.extend([value or 0 for value in values])
    columns = np.asarray(numbers).reshape(-1, len(_NUMBER_FIELDS)).T
    return tuple(texts), dict(zip(_NUMBER_FIELDS, columns, strict=True))


def _read_brands() -> tuple[list[int], list[BrandEntry]]:
    brands = list(Brand.objects.order_by("id"))
    return [brand.pk for brand in brands], [
        BrandEntry(
            brand.name,
            tuple(brand.aliases),
            brand.distillery,
            brand.region,
            brand.country,
            tuple(brand.phrases),
        )
        for brand in brands
    ]


def _read_bottlers() -> list[BottlerEntry]:
    return [
        BottlerEntry(
            row.cells["name"],
            tuple(row.get_list("aliases")),
            tuple(row.get_list("series")),
            bool(row.cells["is_retailer"]),
        )
        for row in read_data_rows(DATA_DIRECTORY, "bottlers.csv", BOTTLER_COLUMNS)
    ]


def _collect_rows_by_word(
    texts: Sequence[Texts],
) -> tuple[dict[str, "array[int]"], NDArray[np.int16]]:
    """Return the rows that use each word, and each row's word count without its aliases."""
    rows_by_word: dict[str, array[int]] = defaultdict(lambda: array("i"))
    word_counts = np.zeros(len(texts), dtype=np.int16)
    for row, (_, expression, aliases, bottler, edition, _, subtitle) in enumerate(texts):
        words = split_name(expression) + split_name(bottler) + split_name(edition)
        word_counts[row] = len(words)
        for word in set(words).union(*map(split_name, (*aliases, subtitle))):
            rows_by_word[word].append(row)
    return rows_by_word, word_counts


def _index_names(spellings_by_entry: Iterable[Sequence[str]]) -> Postings:
    """Index each entry by the words of its spellings, and by each spelling without spaces."""
    indexes_by_word = defaultdict(list)
    for index, spellings in enumerate(spellings_by_entry):
        names = [split_name(spelling) for spelling in spellings]
        for word in {"".join(words) for words in names}.union(*names):
            indexes_by_word[word].append(index)
    return Postings(indexes_by_word)
