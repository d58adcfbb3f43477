import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from catalog.phrase_index import PhraseIndex
from catalog.text import compact_text, fold_text, normalize_text, tokenize_text


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Jack Daniel’s Old No.7", ["jack", "daniels", "old", "no", "7"]),
        ("Càirdeas & Mòr", ["cairdeas", "and", "mor"]),
        ("Octomore 10.1", ["octomore", "10.1"]),
        ("山崎１２年", ["山崎", "12", "年"]),
        ("イチローズ 하쿠슈", ["イチローズ", "하쿠슈"]),
        ("King\u200b Cole™", ["king", "cole"]),
    ],
)
def test_tokenize_text_unifies_spelling(text, expected):
    assert tokenize_text(text) == expected


def test_compact_text_ignores_word_breaks():
    assert compact_text("Glen Dronach") == compact_text("GlenDronach")


@settings(derandomize=True, max_examples=200, deadline=None)
@given(st.text())
def test_fold_text_keeps_every_index(text):
    assert len(fold_text(text)) == len(text)


@settings(derandomize=True, max_examples=200, deadline=None)
@given(st.text(st.characters(max_codepoint=0x17F)))
def test_normalize_text_is_idempotent(text):
    assert normalize_text(normalize_text(text)) == normalize_text(text)


def test_phrase_index_prefers_the_longest_phrase():
    index = PhraseIndex()
    index.add_phrase("Van Winkle", "short")
    index.add_phrase("Pappy Van Winkle", "long")

    matches = index.find_phrases(tokenize_text("The Pappy VanWinkle 15"))

    assert [(match.value, match.start, match.end) for match in matches] == [("long", 1, 3)]
