import pytest

from identification.ocr.recognizer_graph import load_recognizer_graph


@pytest.fixture(scope="module")
def characters():
    return set(load_recognizer_graph()[1])


@pytest.mark.parametrize(
    "text",
    ["Càrn Mòr 46.3% 70°", "Maker’s", "山崎 響 宮城峡 啓蟄", "シングルモルト の", "噶瑪蘭 噶玛兰"],
)
def test_characters_of_whisky_names_are_kept(characters, text):
    assert set(text) <= characters


def test_symbols_that_ornaments_resemble_are_removed(characters):
    assert characters.isdisjoint("≡≈★■→Ω")
