from hypothesis import given, settings
from hypothesis import strategies as st
from sqlmodel import Session

from nadeuri.core.enums import Language
from nadeuri.search.place_search import search_places

WORDS = [
    *("near", "not", "or", "in", "Busan", "Seoul", "cafe", "beach", "free", "airport", "Monday"),
    *("Hongdae", "Haeundae", "Goblin", "whale", "qzx", "근처", "말고", "산", "附近", "ใกล้", "без"),
]
QUESTIONS = st.lists(st.sampled_from(WORDS), max_size=8).map(" ".join)


@settings(max_examples=500)
@given(query=st.text(max_size=200) | QUESTIONS, language=st.sampled_from(Language))
def test_any_text_returns_distinct_places_and_chips(shipped_engine, query, language):
    with Session(shipped_engine) as session:
        result = search_places(session, query, language, ())

    assert len(set(result.place_ids)) == len(result.place_ids)
    assert len({chip.id for chip in result.chips}) == len(result.chips)


@given(query=QUESTIONS)
def test_ignored_chips_do_not_return(shipped_engine, query):
    with Session(shipped_engine) as session:
        chip_ids = {chip.id for chip in search_places(session, query, Language.EN, ()).chips}
        result = search_places(session, query, Language.EN, chip_ids)

    assert chip_ids.isdisjoint(chip.id for chip in result.chips)
